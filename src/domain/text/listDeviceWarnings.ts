import type { CalcInput } from '../CalcInput';
import { AWG_SIZES } from '../conductorSizes';
import { canMountDevices, countDeviceGangs, getDeviceGangCapacity } from '../deviceMounting';

/** Likely entry mistakes among the devices. They never affect the status. */
export function listDeviceWarnings(input: CalcInput): string[] {
  const warnings = [];
  if (!canMountDevices(input)) {
    warnings.push(
      `Devices take ${countDeviceGangs(input.devices)} gangs, but this box mounts only ${getDeviceGangCapacity(input)}.`,
    );
  }
  for (const awg of AWG_SIZES) {
    if (input.conductors[awg] === 0 && input.devices.some((device) => device.largestAwg === awg)) {
      warnings.push(`A device is set to ${awg} AWG, but no ${awg} AWG conductor is entered.`);
    }
  }
  return warnings;
}
