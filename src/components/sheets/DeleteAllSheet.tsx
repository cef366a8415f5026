import type { ReactNode } from 'react';

import { BottomSheet } from './BottomSheet';
import { formatCount } from '../../domain/text/formatNumbers';
import { AppText } from '../common/AppText';

interface DeleteAllSheetProps {
  recordCount: number;
  hasInvalidData: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function DeleteAllSheet({
  recordCount,
  hasInvalidData,
  onConfirm,
  onClose,
}: DeleteAllSheetProps): ReactNode {
  return (
    <BottomSheet
      title={`Delete ${recordCount > 0 ? formatCount(recordCount, 'calculation') : 'saved data'}?`}
      action={{ label: 'Delete all', variant: 'destructive', onPress: onConfirm }}
      onClose={onClose}
    >
      <AppText color="textMuted">
        This erases your whole History from this phone
        {hasInvalidData && ', including the data that couldn’t be read'}. It can’t be undone.
      </AppText>
    </BottomSheet>
  );
}
