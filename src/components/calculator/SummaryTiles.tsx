import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RecommendationTile } from './RecommendationTile';
import type { Evaluation } from '../../domain/evaluateForm';
import { findPrimaryRecommendation, type Recommendation } from '../../domain/listRecommendations';
import { describeMissingContents } from '../../domain/text/describeMissingInput';
import { describeRemainingCapacity } from '../../domain/text/describeResult';
import { formatSpareVolume } from '../../domain/text/formatNumbers';
import { NO_STANDARD_BOX_MESSAGE } from '../../domain/text/messages';
import { FittedText } from '../common/FittedText';
import { FigureTile } from '../panel/FigureTile';
import { useTileStyles } from '../panel/useTileStyles';

const TILE_COUNT = 2;

function MessageTile({ message, isNarrow }: { message: string; isNarrow?: boolean }): ReactNode {
  return (
    <View style={useTileStyles().tile}>
      <FittedText
        numberOfLines={isNarrow ? 3 : 2}
        size={isNarrow ? 'caption' : 'body'}
        color="onPanel"
      >
        {message}
      </FittedText>
    </View>
  );
}

interface SummaryTilesProps {
  evaluation: Evaluation;
  onApplyRecommendation: (recommendation: Recommendation) => void;
}

/** The panel's bottom row once there is a box. */
export function SummaryTiles({ evaluation, onApplyRecommendation }: SummaryTilesProps): ReactNode {
  const { input, result, recommendations } = evaluation;
  const missingContents = describeMissingContents(evaluation);
  if (missingContents) return <MessageTile message={missingContents} />;

  if (result.status === 'pass') {
    const remainingCapacity = describeRemainingCapacity(evaluation);
    return (
      <>
        <FigureTile label="To spare" value={formatSpareVolume(result)} />
        {remainingCapacity && <FigureTile isWide label="Room for" value={remainingCapacity} />}
      </>
    );
  }

  return (
    <>
      {recommendations.length < TILE_COUNT && (
        <MessageTile message={NO_STANDARD_BOX_MESSAGE} isNarrow={recommendations.length > 0} />
      )}
      {recommendations.slice(0, TILE_COUNT).map((recommendation) => (
        <RecommendationTile
          key={recommendation.kind}
          recommendation={recommendation}
          input={input}
          isPrimary={recommendation === findPrimaryRecommendation(recommendations)}
          onPress={() => onApplyRecommendation(recommendation)}
        />
      ))}
    </>
  );
}
