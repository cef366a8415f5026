import type { ReactNode } from 'react';
import { View } from 'react-native';

import { playHaptic } from '../../services/playHaptic';
import { createStylesHook } from '../../theme/createStylesHook';
import { MAX_FONT_SCALE, RADII, SPACING } from '../../theme/tokens';
import { Control } from '../common/Control';
import { FittedText } from '../common/FittedText';

interface QuickAddTileProps {
  label: string;
  accessibilityLabel: string;
  /** Set only on a tile that is a switch. */
  isChecked?: boolean;
  onPress: () => void;
  children: ReactNode;
}

export function QuickAddTile({
  label,
  accessibilityLabel,
  isChecked,
  onPress,
  children,
}: QuickAddTileProps): ReactNode {
  const styles = useStyles();
  return (
    <Control
      role={isChecked === undefined ? 'button' : 'switch'}
      accessibilityLabel={accessibilityLabel}
      aria-checked={isChecked}
      onPress={() => {
        playHaptic('tap');
        onPress();
      }}
      style={[styles.tile, isChecked && styles.checked]}
    >
      <View style={styles.drawing}>{children}</View>
      <FittedText
        weight="bold"
        color={isChecked ? 'surface' : 'text'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {label}
      </FittedText>
    </Control>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    // Four to a row.
    flexBasis: '21%',
    flexGrow: 1,
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.md,
    backgroundColor: colors.surface,
  },
  checked: { borderColor: colors.text, backgroundColor: colors.text },
  drawing: { justifyContent: 'center', height: 24 },
}));
