import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Control } from './Control';
import { Icon } from './Icon';

interface TextButtonProps {
  icon: LucideIcon;
  label: string;
  accessibilityLabel?: string;
  isDisabled?: boolean;
  onPress: () => void;
}

export function TextButton({
  icon,
  label,
  accessibilityLabel,
  isDisabled,
  onPress,
}: TextButtonProps): ReactNode {
  return (
    <Control
      accessibilityLabel={accessibilityLabel ?? label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon icon={icon} size={17} color="textMuted" />
      <AppText weight="medium" color="textMuted">
        {label}
      </AppText>
    </Control>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  disabled: { opacity: 0.4 },
});
