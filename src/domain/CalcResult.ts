import type { Awg } from './conductorSizes';

export type Verdict = 'pass' | 'fail';
type FillStatus = Verdict | 'empty';

export type LineKind =
  | 'conductors'
  | 'clamps'
  | 'fixtureStuds'
  | 'hickeys'
  | 'device'
  | 'equipmentGrounds'
  | 'isolatedGrounds'
  | 'combinedGrounds'
  | 'terminalBlocks';

/** One Breakdown line. `count × unitIn3 = subtotalIn3`. */
export interface FillLine {
  kind: LineKind;
  label: string;
  clause: string;
  awg: Awg;
  /** The number of allowances, which is not always the number of items. */
  count: number;
  unitIn3: number;
  subtotalIn3: number;
}

export interface CalcResult {
  /** 0 while there is no box. */
  boxVolumeIn3: number;
  requiredIn3: number;
  /** Rounded to one decimal. Every other figure is exact. */
  fillPct: number;
  status: FillStatus;
  lines: FillLine[];
  minNeededIn3: number;
  suggestedBoxId: string | null;
}
