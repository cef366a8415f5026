import type { CalcInput } from './CalcInput';
import type { FillLine } from './CalcResult';
import { calculateGroundingFill } from './calculateGroundingFill';
import { listEnteredSizes, type Awg } from './conductorSizes';
import { createLine } from './fillLines';
import { findFittingSize } from './findFittingSize';

/** 314.16(B)(1): one allowance per conductor. */
function calculateConductorFill({ conductors }: CalcInput): FillLine[] {
  return listEnteredSizes(conductors).map((awg) =>
    createLine({ kind: 'conductors', label: `${awg} AWG conductors`, awg, count: conductors[awg] }),
  );
}

/** 314.16(B)(2): one allowance for all internal clamps. */
function calculateClampFill({ hasClamps }: CalcInput, awg: Awg | null): FillLine[] {
  if (!hasClamps || awg === null) return [];
  return [createLine({ kind: 'clamps', label: 'Internal clamps', awg, count: 1 })];
}

/** 314.16(B)(3): one allowance per type of support fitting. */
function calculateSupportFittingFill(input: CalcInput, awg: Awg | null): FillLine[] {
  if (awg === null) return [];
  const fittingTypes = [
    { kind: 'fixtureStuds', label: 'Fixture studs' },
    { kind: 'hickeys', label: 'Hickeys' },
  ] as const;
  return fittingTypes
    .filter(({ kind }) => input[kind] > 0)
    .map(({ kind, label }) => createLine({ kind, label, awg, count: 1 }));
}

/** 314.16(B)(4): two allowances per gang of each device. */
function calculateDeviceFill({ devices }: CalcInput): FillLine[] {
  return devices.flatMap(({ gangs, largestAwg: awg }, index) => {
    if (awg === null) return [];
    const width = gangs > 1 ? `, ${gangs} gangs` : '';
    const label = `Device ${index + 1}${width}, ${awg} AWG`;
    return [createLine({ kind: 'device', label, awg, count: 2 * gangs })];
  });
}

/** 314.16(B)(6): one allowance per terminal block. */
function calculateTerminalBlockFill(input: CalcInput): FillLine[] {
  const { terminalBlockCount: count, terminalBlockAwg: awg } = input;
  if (count === 0 || awg === null) return [];
  return [createLine({ kind: 'terminalBlocks', label: `Terminal blocks, ${awg} AWG`, awg, count })];
}

/** The Breakdown, in clause order. An item that has no size has no line. */
export function calculateAllowances(input: CalcInput): FillLine[] {
  const fittingAwg = findFittingSize(input);
  return [
    ...calculateConductorFill(input),
    ...calculateClampFill(input, fittingAwg),
    ...calculateSupportFittingFill(input, fittingAwg),
    ...calculateDeviceFill(input),
    ...calculateGroundingFill(input).lines,
    ...calculateTerminalBlockFill(input),
  ];
}
