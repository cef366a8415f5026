import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Control } from './Control';
import { FittedText } from './FittedText';
import { Icon } from './Icon';
import { createStylesHook } from '../../theme/createStylesHook';
import { MAX_FONT_SCALE, RADII, SPACING } from '../../theme/tokens';

export function SegmentedControl({
  label,
  children,
}: PropsWithChildren<{ label: string }>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={useStyles().group}>
      {children}
    </View>
  );
}

interface SegmentProps {
  label: string;
  accessibilityLabel: string;
  isSelected: boolean;
  /** Marks a value that applies without having been selected. */
  isOutlined?: boolean;
  icon?: LucideIcon;
  onPress: () => void;
}

export function Segment({
  label,
  accessibilityLabel,
  isSelected,
  isOutlined,
  icon,
  onPress,
}: SegmentProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'surface' : 'text';
  return (
    <Control
      role="radio"
      accessibilityLabel={accessibilityLabel}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.segment, isOutlined && styles.outlined, isSelected && styles.selected]}
    >
      {icon && <Icon icon={icon} size={14} color={color} />}
      <FittedText
        weight={isSelected || isOutlined ? 'bold' : 'medium'}
        color={color}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {label}
      </FittedText>
    </Control>
  );
}

const useStyles = createStylesHook((colors) => ({
  group: { flexDirection: 'row', borderRadius: RADII.sm, backgroundColor: colors.surfaceMuted },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.sm,
  },
  outlined: { borderWidth: 2, borderColor: colors.text, backgroundColor: colors.surface },
  selected: { backgroundColor: colors.text },
}));
