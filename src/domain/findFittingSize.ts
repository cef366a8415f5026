import type { CalcInput } from './CalcInput';
import { findLargestAwg, listEnteredSizes, type Awg } from './conductorSizes';

/**
 * The size at which clamps, studs and hickeys count: the largest conductor or ground or, if none
 * is entered, the largest device or terminal block size.
 */
export function findFittingSize(input: CalcInput): Awg | null {
  const wireSizes = [
    ...listEnteredSizes(input.conductors),
    input.egcCount > 0 ? input.egcAwg : null,
    input.isoCount > 0 ? input.isoAwg : null,
  ];
  const equipmentSizes = [
    ...input.devices.map((device) => device.largestAwg),
    input.terminalBlockCount > 0 ? input.terminalBlockAwg : null,
  ];
  return findLargestAwg(wireSizes) ?? findLargestAwg(equipmentSizes);
}
