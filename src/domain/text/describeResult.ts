import { TOLERANCE_IN3 } from '../boxVolume';
import type { CalcResult } from '../CalcResult';
import { calculateGroundingFill } from '../calculateGroundingFill';
import { findLargestConductorRow, getConductorVolume } from '../conductorSizes';
import type { Evaluation } from '../evaluateForm';
import { roundHalfUp } from '../rounding';
import {
  formatCount,
  formatExactVolume,
  formatExcessVolume,
  formatSpareVolume,
  formatVolume,
} from './formatNumbers';

/** "Over by 3.75 in³" or "3.00 in³ to spare". */
export function describeMargin(result: CalcResult): string {
  return result.status === 'fail'
    ? `Over by ${formatExcessVolume(result)}`
    : `${formatSpareVolume(result)} to spare`;
}

/** On PASS, how many more wires of the largest conductor row fit; null if there is no row. */
export function describeRemainingCapacity({ input, result }: Evaluation): string | null {
  const awg = findLargestConductorRow(input.conductors);
  if (awg === null) return null;
  const spareIn3 = result.boxVolumeIn3 + TOLERANCE_IN3 - result.requiredIn3;
  const wireCount = Math.floor(spareIn3 / getConductorVolume(awg));
  return wireCount > 0
    ? formatCount(wireCount, `more ${awg} AWG wire`)
    : `No more ${awg} AWG wires`;
}

export function describeMinimumVolume(result: CalcResult): string {
  return `Minimum volume needed: ${formatVolume(result.minNeededIn3)}`;
}

/** The exact minimum, where two decimals round it down; otherwise null. */
export function describeExactMinimum({ minNeededIn3 }: CalcResult): string | null {
  const isRoundedDown = roundHalfUp(minNeededIn3, 2) < minNeededIn3;
  return isRoundedDown ? `Exactly ${formatExactVolume(minNeededIn3)}` : null;
}

/** The total with all grounds as one group, where that is lower; otherwise null. */
export function describeCombinedGrounds({ input, result }: Evaluation): string | null {
  const { surplusIn3 } = calculateGroundingFill(input);
  if (surplusIn3 === 0) return null;
  return `With all grounds counted together, as the 2023 code allows, the total is ${formatVolume(result.requiredIn3 - surplusIn3)}.`;
}
