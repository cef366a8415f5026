import { hasBox } from '../boxVolume';
import type { Evaluation } from '../evaluateForm';
import { findMissingSize, type UnsizedItem } from '../findMissingSize';

const MISSING_SIZE_MESSAGES: Record<UnsizedItem, string> = {
  equipmentGrounds: 'Add a wire, or pick a size for the equipment grounds.',
  isolatedGrounds: 'Add a wire, or pick a size for the isolated grounds.',
  device: 'Add a wire, or pick a wire size under Devices.',
  terminalBlocks: 'Add a wire, or pick a wire size for the terminal blocks.',
  fittings: 'Add a wire. Fittings count at the size of the largest one.',
};

/** What the user must enter before there is a required volume; null if nothing. */
export function describeMissingContents({ input, result }: Evaluation): string | null {
  const unsizedItem = findMissingSize(input);
  if (unsizedItem) return MISSING_SIZE_MESSAGES[unsizedItem];
  if (result.lines.length > 0) return null;
  return hasBox(input)
    ? 'Add the cables, wires and devices in this box.'
    : 'Choose a box and add what is in it.';
}

/** What the user must enter before there is a PASS or FAIL; null if nothing. */
export function describeMissingInput(evaluation: Evaluation): string | null {
  const missingBox = hasBox(evaluation.input) ? null : 'Choose a box first.';
  return describeMissingContents(evaluation) ?? missingBox;
}
