import Info from 'lucide-react-native/icons/info';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { SectionProps } from './FormSection';
import { QuickAddTile } from './QuickAddTile';
import { MAX_COUNT, type CalcForm } from '../../domain/CalcInput';
import { canAddCable, canAddDevice, type Cable } from '../../domain/reduceForm';
import { describeContents } from '../../domain/text/describeContents';
import { DEVICE_LIMIT_MESSAGE } from '../../domain/text/messages';
import type { CalculatorDispatch } from '../../hooks/useCalculator';
import { useToast } from '../../hooks/useToast';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { SectionHeader } from '../common/SectionHeader';
import { TextButton } from '../common/TextButton';
import { CableDrawing } from '../drawings/CableDrawing';
import { ElectricalIcon } from '../drawings/ElectricalIcon';

const CABLES: Record<string, Cable> = {
  '14/2': { awg: 14, conductorCount: 2 },
  '14/3': { awg: 14, conductorCount: 3 },
  '12/2': { awg: 12, conductorCount: 2 },
  '12/3': { awg: 12, conductorCount: 3 },
  '10/2': { awg: 10, conductorCount: 2 },
  '10/3': { awg: 10, conductorCount: 3 },
};

/** Two caption lines, so that the steppers below stay in place when the contents line wraps. */
const CONTENTS_MIN_HEIGHT = 34;

interface AddTileProps {
  canAdd: boolean;
  dispatch: CalculatorDispatch;
}

const CableTile = memo(function CableTile({
  name,
  cable,
  canAdd,
  dispatch,
}: AddTileProps & { name: string; cable: Cable }): ReactNode {
  const showToast = useToast();

  function addCable(): void {
    if (canAdd) dispatch({ type: 'addCable', cable });
    else showToast({ message: `Another ${name} would take a count past ${MAX_COUNT}.` });
  }

  return (
    <QuickAddTile label={name} accessibilityLabel={`Add ${name} cable`} onPress={addCable}>
      <CableDrawing {...cable} />
    </QuickAddTile>
  );
});

const DeviceTile = memo(function DeviceTile({ canAdd, dispatch }: AddTileProps): ReactNode {
  const showToast = useToast();

  function addDevice(): void {
    if (canAdd) dispatch({ type: 'addDevice' });
    else showToast({ message: DEVICE_LIMIT_MESSAGE });
  }

  return (
    <QuickAddTile label="Device" accessibilityLabel="Add device" onPress={addDevice}>
      <ElectricalIcon name="device" color="text" />
    </QuickAddTile>
  );
});

const ClampsTile = memo(function ClampsTile({
  hasClamps,
  dispatch,
}: {
  hasClamps: boolean;
  dispatch: CalculatorDispatch;
}): ReactNode {
  return (
    <QuickAddTile
      label="Clamps"
      accessibilityLabel="Clamps"
      isChecked={hasClamps}
      onPress={() => dispatch({ type: 'toggleClamps' })}
    >
      <ElectricalIcon name="clamp" color={hasClamps ? 'surface' : 'text'} />
    </QuickAddTile>
  );
});

interface QuickAddSectionProps extends SectionProps {
  form: CalcForm;
  canUndo: boolean;
}

export function QuickAddSection({
  form,
  canUndo,
  dispatch,
  onOpenGuide,
}: QuickAddSectionProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <>
      <SectionHeader title="Quick add">
        <View style={styles.guideButton}>
          <IconButton
            icon={Info}
            size={17}
            color="textMuted"
            accessibilityLabel="How to count cables"
            onPress={() => onOpenGuide('cables')}
          />
        </View>
        <TextButton
          icon={Undo2}
          label="Undo"
          isDisabled={!canUndo}
          onPress={() => dispatch({ type: 'undo' })}
        />
      </SectionHeader>
      <View style={styles.grid}>
        {Object.entries(CABLES).map(([name, cable]) => (
          <CableTile
            key={name}
            name={name}
            cable={cable}
            canAdd={canAddCable(form, cable)}
            dispatch={dispatch}
          />
        ))}
        <DeviceTile canAdd={canAddDevice(form.devices)} dispatch={dispatch} />
        <ClampsTile hasClamps={form.hasClamps} dispatch={dispatch} />
      </View>
      <AppText
        testID="contents"
        size="caption"
        color="textMuted"
        style={[styles.contents, { minHeight: CONTENTS_MIN_HEIGHT * fontScale }]}
      >
        {describeContents(form) || 'Tap once for each cable that enters the box.'}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  guideButton: { marginLeft: -SPACING.lg, marginRight: 'auto' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  contents: { marginTop: SPACING.sm, marginBottom: -SPACING.md },
});
