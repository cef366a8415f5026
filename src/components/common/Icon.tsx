import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../../theme/themes';
import { useTheme } from '../../theme/useTheme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
}

export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
  strokeWidth = 2,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} style={styles.icon} />;
});

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
