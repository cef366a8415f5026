import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { createStylesHook } from '../../theme/createStylesHook';
import { RADII, SPACING } from '../../theme/tokens';
import { Icon } from '../common/Icon';
import { Notice } from '../common/Notice';
import { PressableRow, RowLabel } from '../common/Row';
import { Stack } from '../common/Stack';

interface HistoryNoticesProps {
  isReadOnly: boolean;
  hasInvalidData: boolean;
  onOpenPro: () => void;
}

export function HistoryNotices({
  isReadOnly,
  hasInvalidData,
  onOpenPro,
}: HistoryNoticesProps): ReactNode {
  const styles = useStyles();
  if (!isReadOnly && !hasInvalidData) return null;
  return (
    <Stack gap="sm" style={styles.notices}>
      {isReadOnly && (
        <PressableRow
          accessibilityLabel="History is read-only. See Cubicwire Pro"
          onPress={onOpenPro}
          style={styles.readOnly}
        >
          <Icon icon={Lock} color="warning" />
          <RowLabel
            title="History is read-only"
            caption="Your calculations are kept. Saving, renaming and deleting need Pro."
          />
          <Icon icon={ChevronRight} size={18} />
        </PressableRow>
      )}
      {hasInvalidData && (
        <Notice
          isFilled
          tone="warning"
          message="Some saved data couldn’t be read. It stays on this phone, unchanged."
        />
      )}
    </Stack>
  );
}

const useStyles = createStylesHook((colors) => ({
  notices: { paddingBottom: SPACING.md },
  readOnly: { borderRadius: RADII.md, backgroundColor: colors.accentTint },
}));
