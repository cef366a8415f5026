import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FormSection, type SectionProps } from './FormSection';
import { getSizeCaption, SizeSelector } from './SizeSelector';
import { MAX_GANG_COUNT, type Device } from '../../domain/CalcInput';
import type { Awg } from '../../domain/conductorSizes';
import { canAddDevice } from '../../domain/reduceForm';
import { DEVICE_LIMIT_MESSAGE } from '../../domain/text/messages';
import type { CalculatorDispatch } from '../../hooks/useCalculator';
import { playHaptic } from '../../services/playHaptic';
import { SPACING } from '../../theme/tokens';
import { Divider } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Notice } from '../common/Notice';
import { PressableRow, Row, RowLabel } from '../common/Row';
import { StepperRow } from '../common/StepperRow';

interface DeviceRowsProps {
  name: string;
  device: Device;
  automaticAwg: Awg | null;
  dispatch: CalculatorDispatch;
}

const DeviceRows = memo(function DeviceRows({
  name,
  device,
  automaticAwg,
  dispatch,
}: DeviceRowsProps): ReactNode {
  const deviceId = device.id;
  const sizeState = { selectedAwg: device.largestAwg, automaticAwg };
  return (
    <>
      <Divider />
      <Row style={styles.titleRow}>
        <RowLabel title={name} {...getSizeCaption(sizeState)} />
        <IconButton
          icon={Trash}
          color="textMuted"
          accessibilityLabel={`Remove ${name}`}
          onPress={() => dispatch({ type: 'removeDevice', deviceId })}
        />
      </Row>
      <SizeSelector
        name={name}
        {...sizeState}
        onToggle={(awg) => dispatch({ type: 'toggleDeviceSize', deviceId, awg })}
      />
      <StepperRow
        title="Width in gangs"
        caption="Most devices are 1"
        name={`Width in gangs, ${name}`}
        value={device.gangs}
        minimum={1}
        maximum={MAX_GANG_COUNT}
        onStep={(step) => dispatch({ type: 'stepDeviceGangs', deviceId, ...step })}
      />
    </>
  );
});

/** Above the devices, so that it stays under the thumb as they are added. */
const AddDeviceRow = memo(function AddDeviceRow({
  dispatch,
}: Pick<SectionProps, 'dispatch'>): ReactNode {
  function addDevice(): void {
    playHaptic('tap');
    dispatch({ type: 'addDevice' });
  }

  return (
    <PressableRow accessibilityLabel="Add a device" onPress={addDevice} style={styles.addRow}>
      <RowLabel title="Add a device" caption="Switch, receptacle or dimmer" />
      <Icon icon={Plus} size={22} strokeWidth={2.4} />
    </PressableRow>
  );
});

interface DevicesSectionProps extends SectionProps {
  devices: Device[];
  automaticAwg: Awg | null;
}

export function DevicesSection({
  devices,
  automaticAwg,
  dispatch,
  onOpenGuide,
}: DevicesSectionProps): ReactNode {
  return (
    <FormSection title="Devices" topic="devices" onOpenGuide={onOpenGuide}>
      {canAddDevice(devices) ? (
        <AddDeviceRow dispatch={dispatch} />
      ) : (
        <Row>
          <Notice message={DEVICE_LIMIT_MESSAGE} />
        </Row>
      )}
      {devices.map((device, index) => (
        <DeviceRows
          key={device.id}
          name={`Device ${index + 1}`}
          device={device}
          automaticAwg={automaticAwg}
          dispatch={dispatch}
        />
      ))}
    </FormSection>
  );
}

const styles = StyleSheet.create({
  // Both right paddings center an icon on the column of the steppers' plus buttons.
  titleRow: { paddingRight: SPACING.md, paddingVertical: SPACING.sm },
  addRow: { paddingRight: 23 },
});
