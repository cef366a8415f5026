import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Stack } from '../common/Stack';
import { AppMark } from '../drawings/AppMark';
import { ScrollingPanel } from '../panel/Panel';

export function ProHeader({ isUnlocked }: { isUnlocked: boolean }): ReactNode {
  const isShortScreen = useIsShortScreen();
  const textStyle = !isShortScreen && styles.centered;
  return (
    <ScrollingPanel style={[styles.panel, isShortScreen && styles.horizontal]}>
      <AppMark size={isShortScreen ? 64 : 84} />
      <Stack gap="xs" style={styles.labels}>
        <AppText role="heading" size="heading" weight="bold" color="onPanel" style={textStyle}>
          {isUnlocked ? 'Pro is unlocked' : 'Cubicwire Pro'}
        </AppText>
        <AppText size={isShortScreen ? 'caption' : 'body'} color="onPanelMuted" style={textStyle}>
          {isUnlocked
            ? 'Thank you. It all works offline.'
            : 'Pay once. No subscription, no account.'}
        </AppText>
      </Stack>
    </ScrollingPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    gap: SPACING.lg,
    marginBottom: SPACING.lg,
    paddingTop: 0,
    paddingBottom: SPACING.xl,
  },
  horizontal: { flexDirection: 'row', paddingBottom: SPACING.lg },
  labels: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
