import type { FillLine, LineKind } from '../../domain/CalcResult';
import { sumLines } from '../../domain/fillLines';
import type { ColorName } from '../../theme/themes';
import type { BarSegment } from '../panel/FillBar';

export const LINE_COLORS: Record<LineKind, ColorName> = {
  conductors: 'conductors',
  clamps: 'fittings',
  fixtureStuds: 'fittings',
  hickeys: 'fittings',
  device: 'devices',
  equipmentGrounds: 'grounds',
  isolatedGrounds: 'grounds',
  combinedGrounds: 'grounds',
  terminalBlocks: 'fittings',
};

/** One bar segment per color, in the order of the Breakdown. */
export function groupLinesByColor(lines: FillLine[]): BarSegment[] {
  const colors = new Set(lines.map((line) => LINE_COLORS[line.kind]));
  let endIn3 = 0;
  return [...colors].map((color) => {
    endIn3 += sumLines(lines.filter((line) => LINE_COLORS[line.kind] === color));
    return { key: color, color, endIn3 };
  });
}
