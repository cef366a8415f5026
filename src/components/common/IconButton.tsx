import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Control } from './Control';
import { Icon } from './Icon';
import type { ColorName } from '../../theme/themes';
import { RADII } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  size?: number;
  color?: ColorName;
  background?: ColorName;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  size,
  color,
  background,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Control
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      style={[styles.button, background && { backgroundColor: colors[background] }]}
    >
      <Icon icon={icon} size={size} color={color} />
    </Control>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
});
