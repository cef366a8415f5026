import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ColorName } from '../../theme/themes';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { PressableRow } from '../common/Row';

interface ActionRowProps {
  label: string;
  icon: LucideIcon;
  color?: ColorName;
  isBusy?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function ActionRow({
  label,
  icon,
  color = 'text',
  isBusy = false,
  isDisabled = false,
  onPress,
}: ActionRowProps): ReactNode {
  const { colors } = useTheme();
  const contentColor = isDisabled ? 'textMuted' : color;
  return (
    <PressableRow
      accessibilityLabel={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      <AppText size="label" color={contentColor}>
        {label}
      </AppText>
      {isBusy ? (
        <ActivityIndicator aria-label="Working" color={colors.text} />
      ) : (
        <Icon icon={icon} color={contentColor} />
      )}
    </PressableRow>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'space-between' } });
