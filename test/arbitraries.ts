import * as fc from 'fast-check';

import { createForm } from '../dev/createForm';
import { isPerGangBox } from '../src/domain/boxVolume';
import { AWG_SIZES } from '../src/domain/conductorSizes';
import { STANDARD_BOXES } from '../src/domain/standardBoxes';

export const SEED = 31416;

/** Mostly 0 and often small, so that most forms are near the size of a real box. */
const countArbitrary = fc.oneof(
  { weight: 40, arbitrary: fc.constant(0) },
  { weight: 16, arbitrary: fc.nat(6) },
  { weight: 1, arbitrary: fc.nat(99) },
);
const gangCountArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.constant(1) },
  { weight: 1, arbitrary: fc.integer({ min: 1, max: 6 }) },
);
const volumeArbitrary = fc.integer({ min: 1, max: 4500 }).map((hundredths) => hundredths / 100);

export const awgArbitrary = fc.constantFrom(...AWG_SIZES);
const sizeArbitrary = fc.option(awgArbitrary, { freq: 2 });
const deviceArbitrary = fc.record({ gangs: gangCountArbitrary, largestAwg: sizeArbitrary });

const boxArbitrary = fc.oneof(
  { weight: 1, arbitrary: fc.record({ customVolumeIn3: volumeArbitrary }) },
  {
    weight: 5,
    arbitrary: fc
      .tuple(fc.constantFrom(...STANDARD_BOXES), gangCountArbitrary)
      .map(([{ id }, gangCount]) => ({
        boxId: id,
        boxGangCount: isPerGangBox(id) ? gangCount : 1,
      })),
  },
);

const contentsArbitrary = fc.record({
  extensionVolumeIn3: fc.oneof(
    fc.constant(0),
    volumeArbitrary.map((volumeIn3) => volumeIn3 / 5),
  ),
  conductors: fc
    .record(Object.fromEntries(AWG_SIZES.map((awg) => [awg, countArbitrary])))
    .filter((counts) => Object.values(counts).some((count) => count > 0)),
  egcCount: countArbitrary,
  egcAwg: sizeArbitrary,
  isoCount: countArbitrary,
  isoAwg: sizeArbitrary,
  hasClamps: fc.boolean(),
  fixtureStuds: countArbitrary,
  hickeys: countArbitrary,
  terminalBlockCount: countArbitrary,
  terminalBlockAwg: sizeArbitrary,
  devices: fc.oneof(
    { weight: 5, arbitrary: fc.array(deviceArbitrary, { maxLength: 2 }) },
    { weight: 1, arbitrary: fc.array(deviceArbitrary, { maxLength: 10 }) },
  ),
});

/** A form with a box and at least one conductor. */
export const formArbitrary = fc
  .tuple(boxArbitrary, contentsArbitrary)
  .map(([box, contents]) => createForm({ ...box, ...contents }));

export function assertProperty(...arbitrariesAndPredicate) {
  fc.assert(fc.property(...arbitrariesAndPredicate), { seed: SEED, numRuns: 2000 });
}
