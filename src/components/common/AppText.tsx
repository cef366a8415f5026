import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from '../../theme/themes';
import { FONT_SIZES, MAX_FONT_SCALE, type TextSize } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

export interface AppTextProps extends TextProps {
  size?: TextSize;
  weight?: 'regular' | 'medium' | 'bold';
  color?: ColorName;
}

const LINE_HEIGHT_RATIO = 1.32;

export function AppText({
  size = 'body',
  weight = 'regular',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  const fontSize = FONT_SIZES[size];
  // A fixed line height does not shrink with the font, which breaks adjustsFontSizeToFit.
  const lineHeight = textProps.adjustsFontSizeToFit
    ? undefined
    : Math.round(fontSize * LINE_HEIGHT_RATIO);
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[styles.text, styles[weight], { color: colors[color], fontSize, lineHeight }, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, fontVariant: ['tabular-nums'], includeFontPadding: false },
  regular: { fontWeight: '400' },
  medium: { fontWeight: '500' },
  bold: { fontWeight: '700' },
});
