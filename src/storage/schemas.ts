import * as v from 'valibot';

import { isVolumeInRange } from '../domain/boxVolume';
import { MAX_COUNT, MAX_DEVICE_COUNT, MAX_GANG_COUNT, MAX_VOLUME_IN3 } from '../domain/CalcInput';
import { AWG_SIZES } from '../domain/conductorSizes';
import { parseTitle } from '../domain/parseTitle';
import { STANDARD_BOXES } from '../domain/standardBoxes';

const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_COUNT));
const gangCountSchema = v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MAX_GANG_COUNT));
const sizeSchema = v.nullable(v.picklist(AWG_SIZES));
const timestampSchema = v.pipe(
  v.string(),
  v.check((text) => !Number.isNaN(Date.parse(text))),
);

const inputSchema = v.pipe(
  v.object({
    boxId: v.nullable(v.picklist(STANDARD_BOXES.map((box) => box.id))),
    customVolumeIn3: v.nullable(v.pipe(v.number(), v.check(isVolumeInRange))),
    extensionVolumeIn3: v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_VOLUME_IN3)),
    boxGangCount: gangCountSchema,
    conductors: v.object(v.entriesFromList(AWG_SIZES, countSchema)),
    egcCount: countSchema,
    egcAwg: sizeSchema,
    isoCount: countSchema,
    isoAwg: sizeSchema,
    hasClamps: v.boolean(),
    fixtureStuds: countSchema,
    hickeys: countSchema,
    terminalBlockCount: countSchema,
    terminalBlockAwg: sizeSchema,
    devices: v.pipe(
      v.array(v.object({ id: v.string(), gangs: gangCountSchema, largestAwg: sizeSchema })),
      v.maxLength(MAX_DEVICE_COUNT),
    ),
  }),
  v.check((input) => input.boxId === null || input.customVolumeIn3 === null),
);

const resultSchema = v.object({
  boxVolumeIn3: v.number(),
  requiredIn3: v.number(),
  fillPct: v.number(),
  status: v.picklist(['empty', 'pass', 'fail']),
  lines: v.array(
    v.object({
      label: v.string(),
      count: v.number(),
      unitIn3: v.number(),
      subtotalIn3: v.number(),
    }),
  ),
  minNeededIn3: v.number(),
  suggestedBoxId: v.nullable(v.string()),
});

export const savedCalcSchema = v.object({
  id: v.pipe(v.string(), v.nonEmpty()),
  title: v.pipe(
    v.string(),
    v.check((text) => 'title' in parseTitle(text)),
  ),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  input: inputSchema,
  result: resultSchema,
  editionLabel: v.literal('2023'),
});

export const draftSchema = v.object({ form: inputSchema, recordId: v.nullable(v.string()) });

export const settingsSchema = v.object({ theme: v.picklist(['system', 'light', 'dark']) });

export const entitlementSchema = v.object({
  pro: v.boolean(),
  productId: v.string(),
  verifiedAt: v.nullable(timestampSchema),
});

export type SavedCalc = v.InferOutput<typeof savedCalcSchema>;
export type Settings = v.InferOutput<typeof settingsSchema>;
