import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Badge } from '../common/Badge';
import { Icon } from '../common/Icon';
import { PressableRow, Row, RowLabel } from '../common/Row';
import { AppMark } from '../drawings/AppMark';

export function ProStatusRow({
  isPro,
  onOpenPro,
}: {
  isPro: boolean;
  onOpenPro: () => void;
}): ReactNode {
  const isLargeText = useIsLargeText();
  if (isPro) {
    return (
      <Row accessible>
        <AppMark size={44} />
        <RowLabel title="Cubicwire Pro" caption="Unlocked on this phone" />
        {!isLargeText && <Badge tone="pass" label="Active" />}
      </Row>
    );
  }
  return (
    <PressableRow accessibilityLabel="Get Cubicwire Pro" onPress={onOpenPro}>
      <AppMark size={44} />
      <RowLabel title="Get Cubicwire Pro" caption="History, PDFs, dark theme, no ads" />
      <Icon icon={ChevronRight} />
    </PressableRow>
  );
}
