import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { RADII, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

const TONES = {
  info: { defaultIcon: Info, color: 'textMuted', background: 'surfaceMuted' },
  warning: { defaultIcon: TriangleAlert, color: 'warning', background: 'accentTint' },
  error: { defaultIcon: CircleAlert, color: 'fail', background: 'failTint' },
} as const;

interface NoticeProps {
  message: string;
  tone?: keyof typeof TONES;
  icon?: LucideIcon;
  /** Draws the notice as a tinted block instead of a footnote. */
  isFilled?: boolean;
}

export function Notice({ message, tone = 'info', icon, isFilled = false }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { defaultIcon, color, background } = TONES[tone];
  return (
    <View
      style={[styles.notice, isFilled && [styles.filled, { backgroundColor: colors[background] }]]}
    >
      <Icon icon={icon ?? defaultIcon} size={isFilled ? 20 : 17} color={color} />
      <AppText
        size={isFilled ? 'body' : 'caption'}
        weight={tone === 'info' ? 'regular' : 'medium'}
        color={color}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACING.sm },
  filled: { padding: SPACING.md, borderRadius: RADII.md },
});
