import type { FillLine, LineKind } from './CalcResult';
import { getConductorVolume, type Awg } from './conductorSizes';

const CLAUSE_BY_KIND: Record<LineKind, string> = {
  conductors: '314.16(B)(1)',
  clamps: '314.16(B)(2)',
  fixtureStuds: '314.16(B)(3)',
  hickeys: '314.16(B)(3)',
  device: '314.16(B)(4)',
  equipmentGrounds: '314.16(B)(5)',
  isolatedGrounds: '314.16(B)(5)',
  combinedGrounds: '314.16(B)(5)',
  terminalBlocks: '314.16(B)(6)',
};

interface LineParameters {
  kind: LineKind;
  label: string;
  awg: Awg;
  count: number;
  unitIn3?: number;
}

export function createLine({
  kind,
  label,
  awg,
  count,
  unitIn3 = getConductorVolume(awg),
}: LineParameters): FillLine {
  const clause = CLAUSE_BY_KIND[kind];
  return { kind, label, clause, awg, count, unitIn3, subtotalIn3: count * unitIn3 };
}

export function sumLines(lines: FillLine[]): number {
  return lines.reduce((totalIn3, line) => totalIn3 + line.subtotalIn3, 0);
}
