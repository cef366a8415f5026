import type { CalcInput } from '../CalcInput';
import { AWG_SIZES, findLargestAwg, findLargestConductorRow } from '../conductorSizes';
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
  const largestAwg = findLargestConductorRow(input.conductors);
  const largestDeviceAwg = findLargestAwg(
    input.devices.map((device) => device.largestAwg ?? largestAwg),
  );
  // A higher AWG number is a smaller conductor.
  if (largestAwg !== null && largestDeviceAwg !== null && largestDeviceAwg > largestAwg) {
    warnings.push(`If ${largestAwg} AWG wire connects to a device, raise that device’s size.`);
  }
  return warnings;
}
