import { calculateBoxVolume, getBaseVolume, getBoxGangCount } from '../boxVolume';
import type { BoxSelection } from '../CalcInput';
import { findBox, type BoxSize } from '../standardBoxes';
import { formatDecimal, formatExactDecimal, formatVolume } from './formatNumbers';

/** "3 × 2 × 3-1/2 device" or "Custom 18 in³". */
export function getBoxName({ boxId, customVolumeIn3 }: BoxSelection): string {
  if (customVolumeIn3 !== null) return `Custom ${formatExactDecimal(customVolumeIn3)} in³`;
  return findBox(boxId)?.label ?? 'No box';
}

/** The name with everything that adds volume: "3 × 2 × 3-1/2 device, 3 gangs + ring". */
export function describeBox(selection: BoxSelection): string {
  const gangCount = getBoxGangCount(selection);
  const gangs = gangCount > 1 ? `, ${gangCount}\u00a0gangs` : '';
  const ring = selection.extensionVolumeIn3 > 0 ? ' + ring' : '';
  return `${getBoxName(selection)}${gangs}${ring}`;
}

/** "21.00 in³", or the sum where there is one: "30.30 + 6.00 ring = 36.30 in³". */
export function describeBoxVolume(selection: BoxSelection): string {
  const total = formatVolume(calculateBoxVolume(selection));
  const gangCount = getBoxGangCount(selection);
  const ringIn3 = selection.extensionVolumeIn3;
  if (gangCount === 1 && ringIn3 === 0) return total;
  const gangs = gangCount > 1 ? `${gangCount} × ` : '';
  const ring = ringIn3 > 0 ? ` + ${formatDecimal(ringIn3)} ring` : '';
  return `${gangs}${formatDecimal(getBaseVolume(selection) ?? 0)}${ring} = ${total}`;
}

/** "36.30 in³ with ring"; null if neither gangs nor a ring add to the box. */
export function describeExtendedVolume(selection: BoxSelection): string | null {
  const gangCount = getBoxGangCount(selection);
  const extensions = [];
  if (gangCount > 1) extensions.push(`${gangCount} gangs`);
  if (selection.extensionVolumeIn3 > 0) extensions.push('ring');
  if (extensions.length === 0) return null;
  return `${formatVolume(calculateBoxVolume(selection))} with ${extensions.join(' and ')}`;
}

/** FS and FD boxes differ by cover, and their `dimensions` give only a depth. */
export function isCastBox(box: BoxSize): boolean {
  return box.category === 'FS' || box.category === 'FD';
}

/** What tells a box from the others in its category. */
export function getShortBoxName(box: BoxSize): string {
  return isCastBox(box) ? box.label : box.dimensions;
}
