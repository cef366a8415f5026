import type { CalcInput } from '../CalcInput';
import type { FillLine } from '../CalcResult';
import { GROUNDS_PER_ALLOWANCE } from '../calculateGroundingFill';
import { formatCount, formatExactVolume, formatVolume } from './formatNumbers';

function describeGroundRule(groundCount: number, { awg }: FillLine): string {
  const rule = `Up to four grounds share one allowance at the largest one’s size, ${awg} AWG.`;
  const extraCount = groundCount - GROUNDS_PER_ALLOWANCE;
  if (extraCount <= 0) return rule;
  return `${rule} Each one after that adds a quarter, and this box has ${extraCount} more.`;
}

function describeRule(line: FillLine, input: CalcInput): string {
  const size = `${line.awg} AWG`;
  switch (line.kind) {
    case 'conductors':
      return `Each ${size} wire takes one allowance of ${formatVolume(line.unitIn3)}.`;
    case 'clamps':
    case 'fixtureStuds':
    case 'hickeys':
      return `${line.label} count once, however many there are, at the size of the largest wire in the box, ${size}.`;
    case 'device':
      return `A device takes two allowances per gang at the size of the largest wire on it, ${size}. This one is ${formatCount(line.count / 2, 'gang')} wide.`;
    case 'equipmentGrounds':
      return describeGroundRule(input.egcCount, line);
    case 'isolatedGrounds':
      return `Cubicwire counts isolated grounds as their own group. ${describeGroundRule(input.isoCount, line)}`;
    case 'combinedGrounds':
      return `The 2023 code counts all ${input.egcCount + input.isoCount} grounds as one group at the largest size, ${size}. That takes more than the two lines above, so this line adds the difference.`;
    case 'terminalBlocks':
      return `Each terminal block takes one allowance at the size of the largest wire on the blocks, ${size}.`;
  }
}

/** How a Breakdown line was counted: the rule in words, and its unrounded arithmetic. */
export function describeDerivation(
  line: FillLine,
  input: CalcInput,
): { rule: string; equation: string } {
  const allowances = formatCount(line.count, 'allowance');
  return {
    rule: describeRule(line, input),
    equation: `${allowances} × ${formatVolume(line.unitIn3)} = ${formatExactVolume(line.subtotalIn3)}`,
  };
}
