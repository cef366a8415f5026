import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RecommendationCard } from './RecommendationCard';
import type { Evaluation } from '../../domain/evaluateForm';
import { findPrimaryRecommendation, type Recommendation } from '../../domain/listRecommendations';
import { describeClampReminder, describeMarkedBox } from '../../domain/text/describeRecommendation';
import { describeExactMinimum, describeMinimumVolume } from '../../domain/text/describeResult';
import { NO_STANDARD_BOX_MESSAGE } from '../../domain/text/messages';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';
import { SectionHeader } from '../common/SectionHeader';
import { Stack } from '../common/Stack';

interface OverfillSectionProps {
  evaluation: Evaluation;
  onApplyRecommendation: (recommendation: Recommendation) => void;
}

export function OverfillSection({
  evaluation,
  onApplyRecommendation,
}: OverfillSectionProps): ReactNode {
  const { input, result, recommendations } = evaluation;
  const subtitle = [describeExactMinimum(result), describeMarkedBox(evaluation)]
    .filter(Boolean)
    .join('\n');
  const clampReminder = describeClampReminder(input);
  const primaryRecommendation = findPrimaryRecommendation(recommendations);
  return (
    <>
      <SectionHeader title={describeMinimumVolume(result)} />
      <Stack gap="sm">
        {subtitle !== '' && (
          <AppText color="textMuted" style={styles.subtitle}>
            {subtitle}
          </AppText>
        )}
        {result.suggestedBoxId === null && (
          <Notice isFilled tone="warning" message={NO_STANDARD_BOX_MESSAGE} />
        )}
        {recommendations.map((recommendation) => (
          <RecommendationCard
            key={recommendation.kind}
            recommendation={recommendation}
            input={input}
            isPrimary={recommendation === primaryRecommendation}
            onApply={() => onApplyRecommendation(recommendation)}
          />
        ))}
        {clampReminder && <Notice message={clampReminder} />}
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  subtitle: { marginTop: -SPACING.sm, marginBottom: SPACING.xs },
});
