import {
  EMPTY_FORM,
  MAX_COUNT,
  MAX_DEVICE_COUNT,
  MAX_GANG_COUNT,
  SIZE_FIELD_BY_COUNT_FIELD,
  type CalcForm,
  type CountField,
  type Device,
  type SizedCountField,
} from './CalcInput';
import { findLargestAwg, type Awg } from './conductorSizes';
import { selectBox, type BoxChoice } from './selectBox';

/** A cable such as 12/2: `conductorCount` insulated conductors and one ground. */
export interface Cable {
  awg: 14 | 12 | 10;
  conductorCount: 2 | 3;
}

export type FormAction =
  | { type: 'selectBox'; choice: BoxChoice }
  | { type: 'setRingAndGangs'; extensionVolumeIn3: number; boxGangCount: number }
  | { type: 'addCable'; cable: Cable }
  | { type: 'stepConductors'; awg: Awg; delta: number }
  | { type: 'stepCount'; field: CountField; delta: number }
  | { type: 'toggleSize'; field: SizedCountField; awg: Awg }
  | { type: 'toggleClamps' }
  | { type: 'addDevice' }
  | { type: 'removeDevice'; deviceId: string }
  | { type: 'stepDeviceGangs'; deviceId: string; delta: number }
  | { type: 'toggleDeviceSize'; deviceId: string; awg: Awg }
  | { type: 'reset' };

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

export function stepGangCount(gangCount: number, delta: number): number {
  return clampValue(gangCount + delta, 1, MAX_GANG_COUNT);
}

/** A second tap on the selected size makes it automatic again. */
function toggleSize(selectedAwg: Awg | null, tappedAwg: Awg): Awg | null {
  return selectedAwg === tappedAwg ? null : tappedAwg;
}

export function canAddCable(form: CalcForm, { awg, conductorCount }: Cable): boolean {
  return form.conductors[awg] + conductorCount <= MAX_COUNT && form.egcCount < MAX_COUNT;
}

function addCable(form: CalcForm, cable: Cable): CalcForm {
  if (!canAddCable(form, cable)) return form;
  const { awg, conductorCount } = cable;
  return {
    ...form,
    conductors: { ...form.conductors, [awg]: form.conductors[awg] + conductorCount },
    egcCount: form.egcCount + 1,
    egcAwg: form.egcAwg === null ? null : findLargestAwg([form.egcAwg, awg]),
  };
}

function stepCount(form: CalcForm, field: CountField, delta: number): CalcForm {
  const updatedForm = { ...form, [field]: clampValue(form[field] + delta, 0, MAX_COUNT) };
  const hasSize = field !== 'fixtureStuds' && field !== 'hickeys';
  if (hasSize && updatedForm[field] === 0) updatedForm[SIZE_FIELD_BY_COUNT_FIELD[field]] = null;
  return updatedForm;
}

export function canAddDevice(devices: Device[]): boolean {
  return devices.length < MAX_DEVICE_COUNT;
}

function createDeviceId(devices: Device[]): string {
  const usedIds = new Set(devices.map((device) => device.id));
  let serialNumber = 1;
  while (usedIds.has(`device-${serialNumber}`)) serialNumber += 1;
  return `device-${serialNumber}`;
}

function addDevice(form: CalcForm): CalcForm {
  if (!canAddDevice(form.devices)) return form;
  const device = { id: createDeviceId(form.devices), gangs: 1, largestAwg: null };
  return { ...form, devices: [...form.devices, device] };
}

function updateDevice(
  form: CalcForm,
  deviceId: string,
  getChanges: (device: Device) => Partial<Device>,
): CalcForm {
  const devices = form.devices.map((device) =>
    device.id === deviceId ? { ...device, ...getChanges(device) } : device,
  );
  return { ...form, devices };
}

export function reduceForm(form: CalcForm, action: FormAction): CalcForm {
  switch (action.type) {
    case 'selectBox':
      return selectBox(form, action.choice);
    case 'setRingAndGangs': {
      const { extensionVolumeIn3, boxGangCount } = action;
      return { ...form, extensionVolumeIn3, boxGangCount };
    }
    case 'addCable':
      return addCable(form, action.cable);
    case 'stepConductors': {
      const count = clampValue(form.conductors[action.awg] + action.delta, 0, MAX_COUNT);
      return { ...form, conductors: { ...form.conductors, [action.awg]: count } };
    }
    case 'stepCount':
      return stepCount(form, action.field, action.delta);
    case 'toggleSize': {
      const sizeField = SIZE_FIELD_BY_COUNT_FIELD[action.field];
      return { ...form, [sizeField]: toggleSize(form[sizeField], action.awg) };
    }
    case 'toggleClamps':
      return { ...form, hasClamps: !form.hasClamps };
    case 'addDevice':
      return addDevice(form);
    case 'removeDevice':
      return { ...form, devices: form.devices.filter((device) => device.id !== action.deviceId) };
    case 'stepDeviceGangs':
      return updateDevice(form, action.deviceId, (device) => ({
        gangs: stepGangCount(device.gangs, action.delta),
      }));
    case 'toggleDeviceSize':
      return updateDevice(form, action.deviceId, (device) => ({
        largestAwg: toggleSize(device.largestAwg, action.awg),
      }));
    case 'reset':
      return EMPTY_FORM;
  }
}
