import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { MIN_TARGET_SIZE } from '../../theme/tokens';

export interface ControlProps extends Omit<PressableProps, 'style'> {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
}

/** The base of everything tappable: an accessible name, a minimum size and a pressed state. */
export function Control({
  style,
  pressedStyle = styles.pressed,
  ...pressableProps
}: ControlProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [styles.target, style, pressed && pressedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
  pressed: { opacity: 0.6 },
});
