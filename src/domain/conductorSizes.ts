import conductorVolumes from './tables/conductorVolumes.json';

/** Smallest conductor first. A lower AWG number is a larger conductor. */
export const AWG_SIZES = [18, 16, 14, 12, 10, 8, 6] as const;

export type Awg = (typeof AWG_SIZES)[number];
export type ConductorCounts = Record<Awg, number>;

/** Table 314.16(B)(1): the volume of one allowance, in in³. */
export function getConductorVolume(awg: Awg): number {
  return conductorVolumes[awg];
}

export function findLargestAwg(sizes: (Awg | null)[]): Awg | null {
  return AWG_SIZES.findLast((awg) => sizes.includes(awg)) ?? null;
}

export function listEnteredSizes(conductors: ConductorCounts): Awg[] {
  return AWG_SIZES.filter((awg) => conductors[awg] > 0);
}

export function findLargestConductorRow(conductors: ConductorCounts): Awg | null {
  return findLargestAwg(listEnteredSizes(conductors));
}
