import type { CalcResult } from '../CalcResult';
import { roundHalfUp } from '../rounding';

/** Only a custom volume of a few in³ can exceed this; a longer figure would not fit the panel. */
const MAX_DISPLAYED_PERCENT = 99_999;

export function formatDecimal(value: number): string {
  return roundHalfUp(value, 2).toFixed(2);
}

/** Up to four decimals, which is exact for every sum of allowances. No trailing zeros. */
export function formatExactDecimal(value: number): string {
  return String(roundHalfUp(value, 4));
}

export function formatVolume(volumeIn3: number): string {
  return `${formatDecimal(volumeIn3)} in³`;
}

/** Two decimals, or as many more as the exact figure has. */
export function formatExactVolume(volumeIn3: number): string {
  const isExact = roundHalfUp(volumeIn3, 2) === volumeIn3;
  return isExact ? formatVolume(volumeIn3) : `${formatExactDecimal(volumeIn3)} in³`;
}

export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** A FAIL never displays as 100.0%. */
export function formatFillPercent({ fillPct, status }: CalcResult): string {
  if (status === 'fail' && fillPct <= 100) return '>100%';
  if (fillPct > MAX_DISPLAYED_PERCENT) return `>${MAX_DISPLAYED_PERCENT}%`;
  return `${fillPct.toFixed(1)}%`;
}

/** A FAIL never displays as 0.00 in³ over. */
export function formatExcessVolume({ requiredIn3, boxVolumeIn3 }: CalcResult): string {
  const excessIn3 = requiredIn3 - boxVolumeIn3;
  return roundHalfUp(excessIn3, 2) === 0 ? 'less than 0.01 in³' : formatVolume(excessIn3);
}

export function formatSpareVolume({ requiredIn3, boxVolumeIn3 }: CalcResult): string {
  return formatVolume(Math.max(0, boxVolumeIn3 - requiredIn3));
}
