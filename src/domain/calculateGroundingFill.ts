import type { CalcInput } from './CalcInput';
import type { FillLine } from './CalcResult';
import { findLargestAwg, getConductorVolume, type Awg } from './conductorSizes';
import { createLine, sumLines } from './fillLines';
import { formatCount } from './text/formatNumbers';

export const GROUNDS_PER_ALLOWANCE = 4;

const NOUN_BY_KIND = { equipmentGrounds: 'equipment ground', isolatedGrounds: 'isolated ground' };

/** One allowance for the first four grounds, and a quarter for each further one. */
function countGroundAllowances(groundCount: number): number {
  return 1 + Math.max(0, groundCount - GROUNDS_PER_ALLOWANCE) / 4;
}

function calculateGroupFill(
  kind: keyof typeof NOUN_BY_KIND,
  groundCount: number,
  awg: Awg | null,
): FillLine[] {
  if (groundCount === 0 || awg === null) return [];
  const label = `${formatCount(groundCount, NOUN_BY_KIND[kind])}, ${awg} AWG`;
  return [createLine({ kind, label, awg, count: countGroundAllowances(groundCount) })];
}

interface GroundingFill {
  lines: FillLine[];
  /** How far `lines` exceed the 2023 code's figure for all grounds as one group. Never negative. */
  surplusIn3: number;
}

/**
 * 314.16(B)(5). Isolated grounds have their own line. The 2023 code counts all grounds as one
 * group at the largest size; where that is more, a third line adds the difference.
 */
export function calculateGroundingFill(input: CalcInput): GroundingFill {
  const lines = [
    ...calculateGroupFill('equipmentGrounds', input.egcCount, input.egcAwg),
    ...calculateGroupFill('isolatedGrounds', input.isoCount, input.isoAwg),
  ];
  const awg = findLargestAwg(lines.map((line) => line.awg));
  if (awg === null || lines.length === 1) return { lines, surplusIn3: 0 };

  const separateIn3 = sumLines(lines);
  const combinedIn3 =
    countGroundAllowances(input.egcCount + input.isoCount) * getConductorVolume(awg);
  if (combinedIn3 <= separateIn3) return { lines, surplusIn3: separateIn3 - combinedIn3 };

  const differenceLine = createLine({
    kind: 'combinedGrounds',
    label: 'Extra for all grounds together',
    awg,
    count: 1,
    unitIn3: combinedIn3 - separateIn3,
  });
  return { lines: [...lines, differenceLine], surplusIn3: 0 };
}
