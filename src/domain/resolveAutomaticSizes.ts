import type { CalcForm, CalcInput } from './CalcInput';
import { findLargestConductorRow, type Awg } from './conductorSizes';

/** Maps every size. The size of an item whose count is 0 becomes null. */
function mapSizes(input: CalcInput, mapSize: (awg: Awg | null) => Awg | null): CalcInput {
  return {
    ...input,
    egcAwg: input.egcCount > 0 ? mapSize(input.egcAwg) : null,
    isoAwg: input.isoCount > 0 ? mapSize(input.isoAwg) : null,
    terminalBlockAwg: input.terminalBlockCount > 0 ? mapSize(input.terminalBlockAwg) : null,
    devices: input.devices.map((device) => ({ ...device, largestAwg: mapSize(device.largestAwg) })),
  };
}

/** Sets each automatic size to the largest conductor row. With no conductor it stays null. */
export function resolveAutomaticSizes(form: CalcForm): CalcInput {
  const automaticAwg = findLargestConductorRow(form.conductors);
  return mapSizes(form, (awg) => awg ?? automaticAwg);
}

/** The inverse, for a loaded record: a size equal to the largest conductor row follows it again. */
export function restoreAutomaticSizes(input: CalcInput): CalcForm {
  const automaticAwg = findLargestConductorRow(input.conductors);
  return mapSizes(input, (awg) => (awg === automaticAwg ? null : awg));
}
