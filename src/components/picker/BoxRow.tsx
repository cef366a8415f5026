import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { CalcInput } from '../../domain/CalcInput';
import { calculateFill } from '../../domain/calculateFill';
import { selectBox } from '../../domain/selectBox';
import type { BoxSize } from '../../domain/standardBoxes';
import { describeExtendedVolume, getShortBoxName, isCastBox } from '../../domain/text/describeBox';
import { formatVolume } from '../../domain/text/formatNumbers';
import { FIT_LABELS } from '../../domain/text/messages';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { createStylesHook } from '../../theme/createStylesHook';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { FitBadge } from '../common/Badge';
import { PressableRow } from '../common/Row';

interface BoxRowProps {
  box: BoxSize;
  input: CalcInput;
  onPress: () => void;
}

export function BoxRow({ box, input, onPress }: BoxRowProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const appliedInput = selectBox(input, { boxId: box.id });
  const { status } = calculateFill(appliedInput);
  const isSelected = box.id === input.boxId;
  const volume = formatVolume(box.volumeIn3);
  const captions = [
    isCastBox(box) ? box.dimensions : null,
    describeExtendedVolume(appliedInput),
    isSelected ? 'Selected' : null,
  ].filter((caption) => caption !== null);
  const fitLabels = status === 'empty' ? [] : [FIT_LABELS[status]];

  return (
    <PressableRow
      accessibilityLabel={[box.label, volume, ...fitLabels, ...captions].join(', ')}
      onPress={onPress}
      style={[styles.row, isLargeText && styles.wrapped, isSelected && styles.selected]}
    >
      <View style={isLargeText ? styles.fullWidthLabels : styles.labels}>
        <AppText weight="bold">{getShortBoxName(box)}</AppText>
        {captions.map((caption) => (
          <AppText key={caption} size="caption" color="textMuted">
            {caption}
          </AppText>
        ))}
      </View>
      <AppText>{volume}</AppText>
      {status !== 'empty' && (
        <View style={styles.badgeColumn}>
          <FitBadge verdict={status} />
        </View>
      )}
    </PressableRow>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { gap: SPACING.sm, paddingRight: SPACING.md, paddingVertical: 7 },
  wrapped: { flexWrap: 'wrap', justifyContent: 'space-between' },
  selected: { backgroundColor: colors.accentTint },
  labels: { flex: 1 },
  fullWidthLabels: { width: '100%' },
  badgeColumn: { alignItems: 'flex-end', minWidth: 92 },
}));
