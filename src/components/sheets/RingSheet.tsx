import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { BottomSheet } from './BottomSheet';
import { isPerGangBox } from '../../domain/boxVolume';
import { MAX_GANG_COUNT, type CalcInput } from '../../domain/CalcInput';
import { evaluateForm } from '../../domain/evaluateForm';
import { parseRingVolume } from '../../domain/parseVolume';
import { stepGangCount } from '../../domain/reduceForm';
import { describeBoxVolume } from '../../domain/text/describeBox';
import { formatExactDecimal, formatVolume } from '../../domain/text/formatNumbers';
import { RING_ERROR_MESSAGES } from '../../domain/text/messages';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { CalculatorDispatch } from '../../hooks/useCalculator';
import { useVolumeInput } from '../../hooks/useVolumeInput';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { FitBadge } from '../common/Badge';
import { Card } from '../common/Card';
import { RowLabel } from '../common/Row';
import { StepperRow } from '../common/StepperRow';
import { TextField } from '../common/TextField';

function VolumePreview({ input }: { input: CalcInput }): ReactNode {
  const { result, recommendations } = evaluateForm(input);
  const ring = recommendations.find((recommendation) => recommendation.kind === 'ring');
  const caption = ring
    ? `Needs ${formatVolume(ring.totalVolumeIn3)} of rings to pass`
    : 'Box volume';
  const title = describeBoxVolume(input);
  useAnnouncement(title);
  return (
    <View style={styles.preview}>
      <RowLabel title={title} caption={caption} />
      {result.status !== 'empty' && <FitBadge verdict={result.status} />}
    </View>
  );
}

export interface RingSheetProps {
  input: CalcInput;
  dispatch: CalculatorDispatch;
  onClose: () => void;
}

export function RingSheet({ input, dispatch, onClose }: RingSheetProps): ReactNode {
  const fieldRef = useRef<TextInput>(null);
  const [boxGangCount, setBoxGangCount] = useState(input.boxGangCount);
  const hasGangs = isPerGangBox(input.boxId);

  function applyChanges(extensionVolumeIn3: number): void {
    dispatch({ type: 'setRingAndGangs', extensionVolumeIn3, boxGangCount });
    onClose();
  }

  const initialText =
    input.extensionVolumeIn3 > 0 ? formatExactDecimal(input.extensionVolumeIn3) : '';
  const ring = useVolumeInput(parseRingVolume, applyChanges, initialText);

  /** A ring fits one gang count; carried over to another, it gives a wrong PASS. */
  function changeGangCount(delta: number): void {
    setBoxGangCount((count) => stepGangCount(count, delta));
    if (ring.text === initialText) ring.changeText('');
  }

  return (
    <BottomSheet
      title={hasGangs ? 'Gangs and rings' : 'Rings and covers'}
      action={{ label: 'Apply', onPress: ring.submitVolume }}
      hasUnsavedInput={ring.text !== initialText || boxGangCount !== input.boxGangCount}
      onShow={hasGangs ? undefined : () => fieldRef.current?.focus()}
      onClose={onClose}
    >
      {hasGangs && (
        <Card>
          <StepperRow
            title="Gangs"
            caption="Boxes side by side"
            value={boxGangCount}
            minimum={1}
            maximum={MAX_GANG_COUNT}
            onStep={({ delta }) => changeGangCount(delta)}
          />
        </Card>
      )}
      <AppText color="textMuted">
        Add up the volumes marked on the mud ring, extension ring or raised cover.
      </AppText>
      <TextField
        ref={fieldRef}
        accessibilityLabel="Ring volume"
        placeholder="Ring volume"
        unit="in³"
        keyboardType="decimal-pad"
        value={ring.text}
        errorMessage={ring.errorCode && RING_ERROR_MESSAGES[ring.errorCode]}
        onChangeText={ring.changeText}
        onSubmitEditing={ring.submitVolume}
      />
      {ring.volumeIn3 !== null && (
        <VolumePreview input={{ ...input, boxGangCount, extensionVolumeIn3: ring.volumeIn3 }} />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
});
