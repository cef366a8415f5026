import { BOX_CATEGORIES } from './boxCategories';
import { MAX_VOLUME_IN3, type BoxSelection } from './CalcInput';
import { findBox } from './standardBoxes';

/** Absorbs floating-point error. Every allowance is a multiple of 0.0625 in³. */
export const TOLERANCE_IN3 = 0.001;

export function isLargeEnough(volumeIn3: number, requiredIn3: number): boolean {
  return requiredIn3 <= volumeIn3 + TOLERANCE_IN3;
}

export function isVolumeInRange(volumeIn3: number): boolean {
  return volumeIn3 > 0 && volumeIn3 <= MAX_VOLUME_IN3;
}

export function isPerGangBox(boxId: string | null): boolean {
  const box = findBox(boxId);
  return box !== undefined && BOX_CATEGORIES[box.category].isPerGang;
}

export function getBoxGangCount({ boxId, boxGangCount }: BoxSelection): number {
  return isPerGangBox(boxId) ? boxGangCount : 1;
}

/** The table or custom volume of one gang without rings; null if there is no valid box. */
export function getBaseVolume({ boxId, customVolumeIn3 }: BoxSelection): number | null {
  if (boxId !== null) return findBox(boxId)?.volumeIn3 ?? null;
  return customVolumeIn3 !== null && isVolumeInRange(customVolumeIn3) ? customVolumeIn3 : null;
}

export function hasBox(selection: BoxSelection): boolean {
  return getBaseVolume(selection) !== null;
}

/** 314.16(A): all gangs plus the marked rings and covers; 0 if there is no box. */
export function calculateBoxVolume(selection: BoxSelection): number {
  const baseVolumeIn3 = getBaseVolume(selection);
  if (baseVolumeIn3 === null) return 0;
  return baseVolumeIn3 * getBoxGangCount(selection) + selection.extensionVolumeIn3;
}
