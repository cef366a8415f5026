import type { CalcInput } from './CalcInput';
import { findFittingSize } from './findFittingSize';

export type UnsizedItem =
  'equipmentGrounds' | 'isolatedGrounds' | 'device' | 'terminalBlocks' | 'fittings';

/** The first entered item that has no size, and so cannot be counted. */
export function findMissingSize(input: CalcInput): UnsizedItem | null {
  if (input.egcCount > 0 && input.egcAwg === null) return 'equipmentGrounds';
  if (input.isoCount > 0 && input.isoAwg === null) return 'isolatedGrounds';
  if (input.devices.some((device) => device.largestAwg === null)) return 'device';
  if (input.terminalBlockCount > 0 && input.terminalBlockAwg === null) return 'terminalBlocks';
  const hasFittings = input.hasClamps || input.fixtureStuds > 0 || input.hickeys > 0;
  return hasFittings && findFittingSize(input) === null ? 'fittings' : null;
}
