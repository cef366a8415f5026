import { BOX_CATEGORIES } from './boxCategories';
import { getBoxGangCount } from './boxVolume';
import type { BoxSelection, CalcInput, Device } from './CalcInput';
import { findBox } from './standardBoxes';

export function countDeviceGangs(devices: Device[]): number {
  return devices.reduce((gangCount, device) => gangCount + device.gangs, 0);
}

/** Infinity unless the box is a table box: the width of a custom box is unknown. */
export function getDeviceGangCapacity(selection: BoxSelection): number {
  const box = findBox(selection.boxId);
  if (!box) return Infinity;
  return BOX_CATEGORIES[box.category].deviceGangCapacity * getBoxGangCount(selection);
}

export function canMountDevices(input: CalcInput): boolean {
  return countDeviceGangs(input.devices) <= getDeviceGangCapacity(input);
}
