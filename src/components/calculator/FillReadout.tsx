import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CalcResult, Verdict } from '../../domain/CalcResult';
import { formatFillPercent, formatVolume } from '../../domain/text/formatNumbers';
import { VERDICT_LABELS } from '../../domain/text/messages';
import { RADII, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { FittedText } from '../common/FittedText';
import { Icon } from '../common/Icon';
import { VERDICT_APPEARANCE } from '../panel/verdictAppearance';

/** The percentage, the required volume and the PASS or FAIL chip. */
export function FillReadout({
  result,
  verdict,
}: {
  result: CalcResult;
  verdict: Verdict;
}): ReactNode {
  const { colors } = useTheme();
  const { icon, color } = VERDICT_APPEARANCE[verdict];
  return (
    <View accessible style={styles.readout}>
      <FittedText
        size={result.fillPct < 1000 ? 'display' : 'heading'}
        weight="bold"
        color="onPanel"
      >
        {formatFillPercent(result)}
      </FittedText>
      <View style={styles.requiredVolume}>
        <FittedText size="caption" color="onPanelMuted">
          Needs
        </FittedText>
        <FittedText weight="bold" color="onPanel">
          {formatVolume(result.requiredIn3)}
        </FittedText>
      </View>
      <View style={[styles.chip, { backgroundColor: colors[color] }]}>
        <Icon icon={icon} size={18} color="onAccent" strokeWidth={3} />
        <FittedText size="label" weight="bold" color="onAccent">
          {VERDICT_LABELS[verdict]}
        </FittedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  requiredVolume: { flexGrow: 1, gap: 1 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 34,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.full,
  },
});
