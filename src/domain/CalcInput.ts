import type { Awg, ConductorCounts } from './conductorSizes';

export const MAX_COUNT = 99;
export const MAX_DEVICE_COUNT = 10;
export const MAX_GANG_COUNT = 6;
export const MAX_VOLUME_IN3 = 500;

/** At most one of `boxId` and `customVolumeIn3` is set. */
export interface BoxSelection {
  boxId: string | null;
  customVolumeIn3: number | null;
  /** The marked total of mud rings, extension rings and raised covers. */
  extensionVolumeIn3: number;
  boxGangCount: number;
}

export interface Device {
  id: string;
  gangs: number;
  largestAwg: Awg | null;
}

/** A null size on an entered item means that the size is missing: there is no PASS or FAIL. */
export interface CalcInput extends BoxSelection {
  conductors: ConductorCounts;
  egcCount: number;
  egcAwg: Awg | null;
  isoCount: number;
  isoAwg: Awg | null;
  hasClamps: boolean;
  fixtureStuds: number;
  hickeys: number;
  terminalBlockCount: number;
  terminalBlockAwg: Awg | null;
  devices: Device[];
}

/** What the user entered. Here a null size is automatic; see `resolveAutomaticSizes`. */
export type CalcForm = CalcInput;

export const SIZE_FIELD_BY_COUNT_FIELD = {
  egcCount: 'egcAwg',
  isoCount: 'isoAwg',
  terminalBlockCount: 'terminalBlockAwg',
} as const;

export type SizedCountField = keyof typeof SIZE_FIELD_BY_COUNT_FIELD;
export type CountField = SizedCountField | 'fixtureStuds' | 'hickeys';

export const NO_BOX: BoxSelection = {
  boxId: null,
  customVolumeIn3: null,
  extensionVolumeIn3: 0,
  boxGangCount: 1,
};

export const EMPTY_FORM: CalcForm = {
  ...NO_BOX,
  conductors: { 18: 0, 16: 0, 14: 0, 12: 0, 10: 0, 8: 0, 6: 0 },
  egcCount: 0,
  egcAwg: null,
  isoCount: 0,
  isoAwg: null,
  hasClamps: false,
  fixtureStuds: 0,
  hickeys: 0,
  terminalBlockCount: 0,
  terminalBlockAwg: null,
  devices: [],
};
