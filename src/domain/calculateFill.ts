import { calculateBoxVolume, isLargeEnough } from './boxVolume';
import type { CalcInput } from './CalcInput';
import type { CalcResult, FillLine } from './CalcResult';
import { calculateAllowances } from './calculateAllowances';
import { sumLines } from './fillLines';
import { findMissingSize } from './findMissingSize';
import { roundHalfUp } from './rounding';
import { STANDARD_BOXES } from './standardBoxes';

function findSuggestedBoxId(requiredIn3: number): string | null {
  return STANDARD_BOXES.find((box) => isLargeEnough(box.volumeIn3, requiredIn3))?.id ?? null;
}

/** Box fill under 2023 NEC 314.16. The status is `empty` without a box, an item or a size. */
export function calculateFill(input: CalcInput): CalcResult {
  const lines = calculateAllowances(input);
  const requiredIn3 = sumLines(lines);
  const boxVolumeIn3 = calculateBoxVolume(input);
  const isTotalKnown = hasCompleteTotal(input, lines);
  const hasVerdict = isTotalKnown && boxVolumeIn3 > 0;
  const verdict = isLargeEnough(boxVolumeIn3, requiredIn3) ? 'pass' : 'fail';

  return {
    boxVolumeIn3,
    requiredIn3,
    fillPct: hasVerdict ? roundHalfUp((requiredIn3 / boxVolumeIn3) * 100, 1) : 0,
    status: hasVerdict ? verdict : 'empty',
    lines,
    minNeededIn3: requiredIn3,
    suggestedBoxId: isTotalKnown ? findSuggestedBoxId(requiredIn3) : null,
  };
}

/** True if there is an item and `lines` count every item, so that the total may be shown. */
export function hasCompleteTotal(input: CalcInput, lines: FillLine[]): boolean {
  return lines.length > 0 && findMissingSize(input) === null;
}
