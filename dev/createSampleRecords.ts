import { createForm, type FormFields } from './createForm';
import { resolveAutomaticSizes } from '../src/domain/resolveAutomaticSizes';
import { createSavedCalc } from '../src/storage/createSavedCalc';
import type { SavedCalc } from '../src/storage/schemas';

const HOUR_MS = 3_600_000;

const SAMPLES: { title: string; ageHours: number; fields: FormFields }[] = [
  {
    title: 'Kitchen island',
    ageHours: 0,
    fields: { boxId: 'square-4x2-1-8', conductors: { 12: 8 }, egcCount: 4, devices: [{}] },
  },
  {
    title: 'Hall 3-way',
    ageHours: 0.5,
    fields: { customVolumeIn3: 18, conductors: { 14: 7 }, egcCount: 3, devices: [{}] },
  },
  {
    title: 'Dining light',
    ageHours: 48,
    fields: {
      boxId: 'round-4x2-1-8',
      conductors: { 12: 4, 18: 2 },
      egcCount: 2,
      hasClamps: true,
      fixtureStuds: 1,
    },
  },
  {
    title: 'Garage EV outlet',
    ageHours: 96,
    fields: {
      boxId: 'square-4-11-16x2-1-8',
      conductors: { 6: 3 },
      egcCount: 1,
      egcAwg: 10,
      devices: [{ gangs: 2 }],
    },
  },
  {
    title: '1420 Maple Street, second floor, main bath switches by door',
    ageHours: 240,
    fields: {
      boxId: 'device-3x2x3-1-2',
      boxGangCount: 3,
      conductors: { 14: 10 },
      egcCount: 5,
      devices: [{}, {}, {}],
    },
  },
];

/** Newest first. */
export function createSampleRecords(): SavedCalc[] {
  return SAMPLES.map(({ title, ageHours, fields }) => {
    const date = new Date(Date.now() - ageHours * HOUR_MS);
    return createSavedCalc(title, resolveAutomaticSizes(createForm(fields)), date);
  });
}
