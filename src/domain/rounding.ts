/** Keeps binary representation error, as in 30.3 − 27.55, from crossing a rounding boundary. */
const EPSILON = 1e-7;

export function roundHalfUp(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  return Math.round(value * scale + EPSILON) / scale;
}

export function roundUp(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  return Math.ceil(value * scale - EPSILON) / scale;
}
