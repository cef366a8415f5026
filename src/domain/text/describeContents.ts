import type { CalcInput } from '../CalcInput';
import { listEnteredSizes } from '../conductorSizes';
import { formatCount } from './formatNumbers';

/** "4 × 12 AWG · 2 grounds · 1 device · clamps"; empty if the box holds nothing. */
export function describeContents(input: CalcInput): string {
  const countByNoun = {
    ground: input.egcCount,
    'isolated ground': input.isoCount,
    device: input.devices.length,
    stud: input.fixtureStuds,
    hickey: input.hickeys,
    'terminal block': input.terminalBlockCount,
  };
  const items = [
    ...listEnteredSizes(input.conductors).map((awg) => `${input.conductors[awg]} × ${awg} AWG`),
    ...Object.entries(countByNoun)
      .filter(([, count]) => count > 0)
      .map(([noun, count]) => formatCount(count, noun)),
    ...(input.hasClamps ? ['clamps'] : []),
  ];
  // No-break spaces keep each count on the same line as its item.
  return items.map((item) => item.replaceAll(' ', '\u00a0')).join('\u00a0· ');
}
