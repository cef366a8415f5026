import ArrowRight from 'lucide-react-native/icons/arrow-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BOX_CATEGORIES } from '../../domain/boxCategories';
import type { CalcInput } from '../../domain/CalcInput';
import type { Recommendation } from '../../domain/listRecommendations';
import { getShortBoxName } from '../../domain/text/describeBox';
import { describeRecommendation } from '../../domain/text/describeRecommendation';
import { formatVolume } from '../../domain/text/formatNumbers';
import { createStylesHook } from '../../theme/createStylesHook';
import { Control } from '../common/Control';
import { FittedText } from '../common/FittedText';
import { Icon } from '../common/Icon';
import { useTileStyles } from '../panel/useTileStyles';

const ACTION_NAMES = {
  suggested: 'Use suggested box',
  bestMatch: 'Use best match',
  ring: 'Keep this box',
};

function getTileText(
  recommendation: Recommendation,
  input: CalcInput,
): { caption: string; value: string } {
  if (recommendation.kind === 'ring') {
    const volume = formatVolume(recommendation.totalVolumeIn3);
    return input.extensionVolumeIn3 > 0
      ? { caption: 'More ring volume', value: `${volume} total` }
      : { caption: 'Keep this box', value: `${volume} ring` };
  }
  const { kind, box, choice } = recommendation;
  const type =
    choice.boxGangCount > 1
      ? `${choice.boxGangCount} gangs`
      : BOX_CATEGORIES[box.category].shortName;
  return {
    caption: `${kind === 'suggested' ? 'Smallest' : 'Best match'} · ${type}`,
    value: getShortBoxName(box),
  };
}

interface RecommendationTileProps {
  recommendation: Recommendation;
  input: CalcInput;
  isPrimary: boolean;
  onPress: () => void;
}

export function RecommendationTile({
  recommendation,
  input,
  isPrimary,
  onPress,
}: RecommendationTileProps): ReactNode {
  const styles = useStyles();
  const tileStyles = useTileStyles();
  const { caption, value } = getTileText(recommendation, input);
  const { title, detail, warning } = describeRecommendation(recommendation, input);
  const valueColor = isPrimary ? 'onAccent' : 'accent';
  return (
    <Control
      accessibilityLabel={[ACTION_NAMES[recommendation.kind], title, detail, warning]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={[tileStyles.tile, styles.outlined, isPrimary && styles.primary]}
    >
      <FittedText size="caption" color={isPrimary ? 'onAccent' : 'onPanelMuted'}>
        {caption}
      </FittedText>
      <View style={styles.valueRow}>
        <FittedText weight="bold" color={valueColor}>
          {value}
        </FittedText>
        <Icon icon={warning ? TriangleAlert : ArrowRight} size={16} color={valueColor} />
      </View>
    </Control>
  );
}

const useStyles = createStylesHook((colors) => ({
  outlined: { paddingHorizontal: 10, borderWidth: 1.5, borderColor: colors.accent },
  primary: { backgroundColor: colors.accent },
  valueRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
