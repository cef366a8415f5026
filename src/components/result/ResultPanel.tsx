import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FillDial } from './FillDial';
import { groupLinesByColor } from './lineColors';
import type { Evaluation } from '../../domain/evaluateForm';
import { describeBox } from '../../domain/text/describeBox';
import { describeExactMinimum, describeMargin } from '../../domain/text/describeResult';
import { formatVolume } from '../../domain/text/formatNumbers';
import { VERDICT_LABELS } from '../../domain/text/messages';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { FittedText } from '../common/FittedText';
import { Icon } from '../common/Icon';
import { ChooseBoxButton } from '../panel/ChooseBoxButton';
import { FigureTile } from '../panel/FigureTile';
import { FillBar } from '../panel/FillBar';
import { ScrollingPanel } from '../panel/Panel';
import { useTileStyles } from '../panel/useTileStyles';
import { VERDICT_APPEARANCE } from '../panel/verdictAppearance';

function Headline({ input, result }: Evaluation): ReactNode {
  const isLargeText = useIsLargeText();

  if (result.status === 'empty') {
    const exactMinimum = describeExactMinimum(result);
    return (
      <View accessible style={styles.requiredVolume}>
        <AppText color="onPanelMuted">Required volume</AppText>
        <FittedText size="display" weight="bold" color="onPanel">
          {formatVolume(result.requiredIn3)}
        </FittedText>
        {exactMinimum && <AppText color="onPanelMuted">{exactMinimum}</AppText>}
      </View>
    );
  }

  const { icon, color } = VERDICT_APPEARANCE[result.status];
  return (
    <View accessible style={[styles.headline, !isLargeText && styles.horizontal]}>
      <FillDial result={result} color={color} />
      <View style={styles.summary}>
        <View style={styles.verdict}>
          <Icon icon={icon} size={36} color={color} strokeWidth={3} />
          <FittedText size="display" weight="bold" color={color}>
            {VERDICT_LABELS[result.status]}
          </FittedText>
        </View>
        <AppText size="label" weight="bold" color="onPanel">
          {describeMargin(result).replace(' in³', '\u00a0in³')}
        </AppText>
        <AppText color="onPanelMuted">{describeBox(input)}</AppText>
      </View>
    </View>
  );
}

interface ResultPanelProps {
  evaluation: Evaluation;
  onChooseBox: () => void;
}

export function ResultPanel({ evaluation, onChooseBox }: ResultPanelProps): ReactNode {
  const tileStyles = useTileStyles();
  const { result } = evaluation;
  return (
    <ScrollingPanel testID="result-panel">
      <Headline {...evaluation} />
      <FillBar result={result} segments={groupLinesByColor(result.lines)} />
      <View style={tileStyles.row}>
        {result.status === 'empty' ? (
          <ChooseBoxButton onPress={onChooseBox} />
        ) : (
          <>
            <FigureTile label="Required volume" value={formatVolume(result.requiredIn3)} />
            <FigureTile label="Box volume" value={formatVolume(result.boxVolumeIn3)} />
          </>
        )}
      </View>
    </ScrollingPanel>
  );
}

const styles = StyleSheet.create({
  headline: { columnGap: 20, marginBottom: SPACING.xs },
  horizontal: { flexDirection: 'row', alignItems: 'center' },
  summary: { flexShrink: 1, gap: 2, paddingBottom: SPACING.md },
  verdict: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  requiredVolume: { gap: 2, marginBottom: SPACING.lg },
});
