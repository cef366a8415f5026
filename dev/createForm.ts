import { EMPTY_FORM, type CalcForm, type Device } from '../src/domain/CalcInput';
import type { ConductorCounts } from '../src/domain/conductorSizes';

export interface FormFields extends Partial<Omit<CalcForm, 'conductors' | 'devices'>> {
  conductors?: Partial<ConductorCounts>;
  devices?: Partial<Device>[];
}

/** A complete form from the fields that differ from the empty one. */
export function createForm({ conductors, devices = [], ...fields }: FormFields = {}): CalcForm {
  return {
    ...EMPTY_FORM,
    ...fields,
    conductors: { ...EMPTY_FORM.conductors, ...conductors },
    devices: devices.map((device, index) => ({
      id: `device-${index + 1}`,
      gangs: 1,
      largestAwg: null,
      ...device,
    })),
  };
}
