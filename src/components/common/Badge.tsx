import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { Verdict } from '../../domain/CalcResult';
import { FIT_LABELS } from '../../domain/text/messages';
import { RADII, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

const TONES = {
  pass: { icon: Check, color: 'pass', background: 'passTint' },
  fail: { icon: X, color: 'fail', background: 'failTint' },
  muted: { icon: X, color: 'textMuted', background: 'surfaceMuted' },
} as const;

export function Badge({ tone, label }: { tone: keyof typeof TONES; label: string }): ReactNode {
  const { colors } = useTheme();
  const { icon, color, background } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} size={13} color={color} strokeWidth={3} />
      <AppText size="caption" weight="bold" color={color}>
        {label}
      </AppText>
    </View>
  );
}

/** Whether the contents would fit a box that is not applied yet. */
export function FitBadge({ verdict }: { verdict: Verdict }): ReactNode {
  return <Badge tone={verdict === 'pass' ? 'pass' : 'muted'} label={FIT_LABELS[verdict]} />;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.full,
  },
});
