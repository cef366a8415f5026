import { NO_BOX, type CalcInput } from './CalcInput';
import { findBox } from './standardBoxes';

export type BoxChoice = { customVolumeIn3: number } | { boxId: string; boxGangCount?: number };

/**
 * The only way that a box changes, and so the only way to predict a recommendation's figures.
 * A ring fits one category at one gang count; carried over to another, it gives a wrong PASS.
 */
export function selectBox(input: CalcInput, choice: BoxChoice): CalcInput {
  if ('customVolumeIn3' in choice) {
    return { ...input, ...NO_BOX, customVolumeIn3: choice.customVolumeIn3 };
  }
  const { boxId, boxGangCount } = choice;
  const isSameCategory = findBox(boxId)?.category === findBox(input.boxId)?.category;
  const isSameGangCount = boxGangCount === undefined || boxGangCount === input.boxGangCount;
  if (isSameCategory && isSameGangCount) return { ...input, boxId };
  return { ...input, ...NO_BOX, boxId, boxGangCount: boxGangCount ?? 1 };
}
