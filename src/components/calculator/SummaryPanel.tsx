import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BoxHeader } from './BoxHeader';
import { BrandHeader } from './BrandHeader';
import { FillReadout } from './FillReadout';
import { SummaryTiles } from './SummaryTiles';
import { hasBox } from '../../domain/boxVolume';
import type { Evaluation } from '../../domain/evaluateForm';
import { findMissingSize } from '../../domain/findMissingSize';
import type { Recommendation } from '../../domain/listRecommendations';
import { formatVolume } from '../../domain/text/formatNumbers';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { MAX_PINNED_FONT_SCALE, MIN_TARGET_SIZE, SPACING } from '../../theme/tokens';
import { FittedText } from '../common/FittedText';
import { ChooseBoxButton } from '../panel/ChooseBoxButton';
import { FillBar, type BarSegment } from '../panel/FillBar';
import { Panel } from '../panel/Panel';
import { TILE_HEIGHT, useTileStyles } from '../panel/useTileStyles';
import { VERDICT_APPEARANCE } from '../panel/verdictAppearance';

/** What there is to say about the contents without a verdict; null if there are none. */
function describeProgress({ input, result }: Evaluation): string | null {
  if (findMissingSize(input)) return 'Which wire size?';
  return result.lines.length > 0 ? `Needs ${formatVolume(result.requiredIn3)}` : null;
}

function listBarSegments({ result }: Evaluation): BarSegment[] {
  if (result.status === 'empty') return [];
  return [
    { key: 'total', color: VERDICT_APPEARANCE[result.status].color, endIn3: result.requiredIn3 },
  ];
}

interface SummaryPanelProps {
  evaluation: Evaluation;
  onChooseBox: () => void;
  onOpenRingSheet: () => void;
  onApplyRecommendation: (recommendation: Recommendation) => void;
}

/** Every row has a fixed height, so that nothing under the panel moves when the status changes. */
export function SummaryPanel({
  evaluation,
  onChooseBox,
  onOpenRingSheet,
  onApplyRecommendation,
}: SummaryPanelProps): ReactNode {
  const tileStyles = useTileStyles();
  const isShortScreen = useIsShortScreen();
  const { fontScale } = useWindowDimensions();
  const heightScale = Math.min(Math.max(fontScale, 1), MAX_PINNED_FONT_SCALE);
  const rowStyle = [styles.row, { height: MIN_TARGET_SIZE * heightScale }];

  const { input, result } = evaluation;
  const isBoxChosen = hasBox(input);
  const progress = describeProgress(evaluation);
  const chooseBoxButton = <ChooseBoxButton onPress={onChooseBox} />;

  function renderHeadline(): ReactNode {
    if (result.status !== 'empty') return <FillReadout result={result} verdict={result.status} />;
    if (!isBoxChosen && isShortScreen) return chooseBoxButton;
    return (
      <FittedText role="heading" size="title" weight="bold" color="onPanel">
        {progress ?? (isBoxChosen ? 'What’s in the box?' : 'Which box are you filling?')}
      </FittedText>
    );
  }

  return (
    <Panel testID="summary-panel">
      <View style={rowStyle}>
        {isBoxChosen ? (
          <BoxHeader
            boxId={input.boxId}
            customVolumeIn3={input.customVolumeIn3}
            extensionVolumeIn3={input.extensionVolumeIn3}
            boxGangCount={input.boxGangCount}
            onChooseBox={onChooseBox}
            onOpenRingSheet={onOpenRingSheet}
          />
        ) : (
          <BrandHeader title={isShortScreen && progress ? progress : 'Cubicwire'} />
        )}
      </View>
      <View style={rowStyle}>{renderHeadline()}</View>
      <FillBar result={result} segments={listBarSegments(evaluation)} />
      {!isShortScreen && (
        <View style={[tileStyles.row, { height: TILE_HEIGHT * heightScale }]}>
          {isBoxChosen ? (
            <SummaryTiles evaluation={evaluation} onApplyRecommendation={onApplyRecommendation} />
          ) : (
            chooseBoxButton
          )}
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginBottom: 6 },
});
