import { MAX_VOLUME_IN3, type CalcInput } from './CalcInput';
import type { CalcResult } from './CalcResult';
import { calculateFill } from './calculateFill';
import { canMountDevices } from './deviceMounting';
import { findBestMatchBox, listReplacementCategories, type BoxMatch } from './findBestMatchBox';
import { roundUp } from './rounding';
import { selectBox } from './selectBox';
import { findBox, type BoxSize } from './standardBoxes';

type BoxWarning = 'cannotMountDevices' | 'otherCategory';

export interface BoxRecommendation {
  kind: 'suggested' | 'bestMatch';
  box: BoxSize;
  /** The argument for `selectBox` that applies this recommendation. */
  choice: BoxMatch;
  appliedInput: CalcInput;
  appliedResult: CalcResult;
  warning: BoxWarning | null;
}

export interface RingRecommendation {
  kind: 'ring';
  /** The total of all rings and covers, rounded up so that typing it in passes. */
  totalVolumeIn3: number;
}

export type Recommendation = BoxRecommendation | RingRecommendation;

function findWarning(input: CalcInput, appliedInput: CalcInput, box: BoxSize): BoxWarning | null {
  if (!canMountDevices(appliedInput)) return 'cannotMountDevices';
  return listReplacementCategories(input).includes(box.category) ? null : 'otherCategory';
}

function recommendBox(
  kind: BoxRecommendation['kind'],
  input: CalcInput,
  boxId: string | null,
  boxGangCount?: number,
): BoxRecommendation | null {
  const box = findBox(boxId);
  if (!box) return null;
  const appliedInput = selectBox(input, { boxId: box.id, boxGangCount });
  return {
    kind,
    box,
    choice: { boxId: box.id, boxGangCount: appliedInput.boxGangCount },
    appliedInput,
    appliedResult: calculateFill(appliedInput),
    warning: findWarning(input, appliedInput, box),
  };
}

/** Null if there is no best match, or if it is the suggested box. */
function recommendBestMatch(input: CalcInput, suggested?: BoxMatch): BoxRecommendation | null {
  const match = findBestMatchBox(input);
  if (!match) return null;
  if (match.boxId === suggested?.boxId && match.boxGangCount === suggested.boxGangCount)
    return null;
  return recommendBox('bestMatch', input, match.boxId, match.boxGangCount);
}

function recommendRing(input: CalcInput, result: CalcResult): RingRecommendation | null {
  const excessIn3 = result.requiredIn3 - result.boxVolumeIn3;
  const totalVolumeIn3 = roundUp(input.extensionVolumeIn3 + excessIn3, 2);
  return totalVolumeIn3 <= MAX_VOLUME_IN3 ? { kind: 'ring', totalVolumeIn3 } : null;
}

/** The ways from FAIL to PASS that exist: suggested box, best match, ring, in that order. */
export function listRecommendations(input: CalcInput, result: CalcResult): Recommendation[] {
  if (result.status !== 'fail') return [];
  const suggested = recommendBox('suggested', input, result.suggestedBoxId);
  const bestMatch = recommendBestMatch(input, suggested?.choice);
  return [suggested, bestMatch, recommendRing(input, result)].filter((item) => item !== null);
}

/** The recommendation to emphasize: the first box without a warning. */
export function findPrimaryRecommendation(
  recommendations: Recommendation[],
): Recommendation | undefined {
  return recommendations.find((item) => item.kind !== 'ring' && item.warning === null);
}
