import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Control } from './Control';
import { FittedText } from './FittedText';
import { Icon } from './Icon';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { ColorName } from '../../theme/themes';
import { CONTROL_HEIGHT, MAX_FONT_SCALE, RADII, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

const VARIANTS = {
  accent: { background: 'accent', foreground: 'onAccent' },
  strong: { background: 'text', foreground: 'surface' },
  muted: { background: 'surfaceMuted', foreground: 'text' },
  destructive: { background: 'fail', foreground: 'surface' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  variant?: keyof typeof VARIANTS;
  leadingIcon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isBusy?: boolean;
  isDisabled?: boolean;
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  accessibilityLabel,
  variant = 'muted',
  leadingIcon,
  trailingIcon,
  isBusy = false,
  isDisabled = false,
  maxFontScale = MAX_FONT_SCALE,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const hasIcons = !useIsLargeText() && !isBusy;
  const { background, foreground } = VARIANTS[variant];
  return (
    <Control
      accessibilityLabel={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-label="Working" color={colors[foreground]} />}
      {hasIcons && leadingIcon && <Icon icon={leadingIcon} size={18} color={foreground} />}
      <FittedText
        size="label"
        weight="bold"
        color={foreground}
        maxFontSizeMultiplier={maxFontScale}
      >
        {label}
      </FittedText>
      {hasIcons && trailingIcon && <Icon icon={trailingIcon} size={18} color={foreground} />}
    </Control>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.md,
  },
  disabled: { opacity: 0.45 },
});
