import Layers2 from 'lucide-react-native/icons/layers-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { CalcInput } from '../../domain/CalcInput';
import type { Recommendation } from '../../domain/listRecommendations';
import { describeRecommendation } from '../../domain/text/describeRecommendation';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { createStylesHook } from '../../theme/createStylesHook';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Notice } from '../common/Notice';
import { BoxDrawing } from '../drawings/BoxDrawing';

const BUTTON_LABELS = {
  suggested: { full: 'Use this box', short: 'Use' },
  bestMatch: { full: 'Use best match', short: 'Use' },
  ring: { full: 'Add a ring', short: 'Add' },
};

interface RecommendationCardProps {
  recommendation: Recommendation;
  input: CalcInput;
  isPrimary: boolean;
  onApply: () => void;
}

export function RecommendationCard({
  recommendation,
  input,
  isPrimary,
  onApply,
}: RecommendationCardProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { caption, title, detail, warning } = describeRecommendation(recommendation, input);
  const labels = BUTTON_LABELS[recommendation.kind];
  const isCompact = !isPrimary && recommendation.kind !== 'suggested' && !isLargeText;
  const button = (
    <Button
      label={isCompact ? labels.short : labels.full}
      accessibilityLabel={`${labels.full}, ${recommendation.kind === 'ring' ? detail : title}`}
      variant={isPrimary ? 'accent' : 'muted'}
      onPress={onApply}
      style={styles.button}
    />
  );

  return (
    <Card
      testID={`recommendation-${recommendation.kind}`}
      style={[styles.card, isPrimary && styles.primary]}
    >
      <View style={styles.summary}>
        <IconTile>
          {recommendation.kind === 'ring' ? (
            <Icon icon={Layers2} size={28} strokeWidth={1.6} />
          ) : (
            <BoxDrawing name={recommendation.box.category} />
          )}
        </IconTile>
        <View accessible style={styles.labels}>
          <AppText size="caption" color="textMuted">
            {caption}
          </AppText>
          <AppText size={isCompact ? 'body' : 'label'} weight="bold">
            {title}
          </AppText>
          <AppText size="caption" color="textMuted">
            {detail}
          </AppText>
        </View>
        {isCompact && button}
      </View>
      {warning && <Notice tone="warning" message={warning} />}
      {!isCompact && button}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: SPACING.md, padding: SPACING.md + 1 },
  primary: { padding: SPACING.md, borderWidth: 2, borderColor: colors.accent },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  labels: { flex: 1, gap: 1 },
  button: { minWidth: 60 },
}));
