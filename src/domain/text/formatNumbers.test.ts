import { formatDecimal, formatFillPercent } from './formatNumbers';

test.each([
  [3.375, '3.38'],
  [34.3125, '34.31'],
  [1.005, '1.01'],
])('%f displays as %s', (value, expectedText) => {
  expect(formatDecimal(value)).toBe(expectedText);
});

test.each([
  ['pass', 100, '100.0%'],
  ['fail', 100, '>100%'],
  ['fail', 100.1, '100.1%'],
  ['fail', 2_250_000, '>99999%'],
])('%s at %f displays as %s', (status, fillPct, expectedText) => {
  expect(formatFillPercent({ status, fillPct })).toBe(expectedText);
});
