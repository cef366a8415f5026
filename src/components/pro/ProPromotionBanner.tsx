import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import type { AdBannerProps } from '../../services/AdBanner';
import { createStylesHook } from '../../theme/createStylesHook';
import { CONTROL_HEIGHT, SPACING } from '../../theme/tokens';
import { Control } from '../common/Control';
import { FittedText } from '../common/FittedText';
import { Icon } from '../common/Icon';
import { AppMark } from '../drawings/AppMark';

/** The production `AdBanner`: the app's own promotion, with no ad vendor. */
export function ProPromotionBanner({ onOpenPro }: AdBannerProps): ReactNode {
  const styles = useStyles();
  return (
    <Control
      accessibilityLabel="Go Pro. History, PDF reports, no ads."
      onPress={onOpenPro}
      style={styles.banner}
    >
      <AppMark size={26} />
      <FittedText style={styles.message}>
        <FittedText weight="bold">Go Pro.</FittedText> History, PDF reports, no ads.
      </FittedText>
      <Icon icon={ChevronRight} size={18} />
    </Control>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.surfaceMuted,
  },
  message: { flex: 1 },
}));
