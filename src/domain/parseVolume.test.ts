import * as fc from 'fast-check';

import { parseRingVolume, parseVolume } from './parseVolume';
import { assertProperty } from '../../test/arbitraries';

test.each([
  ['18.5', 18.5],
  ['18,5', 18.5],
  [' 18.50 ', 18.5],
  ['.5', 0.5],
  [',5', 0.5],
  ['18.', 18],
  ['0,125', 0.125],
  ['20.125', 20.125],
  ['500', 500],
  ['١٨٫٥', 18.5],
  ['۱۸٫۵', 18.5],
  ['१८.५', 18.5],
  ['１８', 18],
])('reads %j as %f', (text, volumeIn3) => {
  expect(parseVolume(text)).toEqual({ volumeIn3 });
});

describe.each([
  ['empty', ['', '  ']],
  ['outOfRange', ['0', '-3', '500.01', '9'.repeat(400)]],
  [
    'notDecimal',
    [
      '1e2',
      '1.2.3',
      '18 5',
      '18 1/2',
      '1,000',
      '18,500',
      '.',
      '0x10',
      'Infinity',
      '18³',
      '18½',
      '18 in',
    ],
  ],
])('%s', (errorCode, texts) => {
  test.each(texts)('is the error for %j', (text) => {
    expect(parseVolume(text)).toEqual({ errorCode });
  });
});

test('any text gives a volume in range or an error code, and never throws', () => {
  const keypadText = fc.string({ unit: fc.constantFrom(...'0123456789.,- ') });
  assertProperty(fc.oneof(keypadText, fc.string({ unit: 'binary' })), (text) => {
    const { volumeIn3, errorCode } = parseVolume(text);
    expect(volumeIn3 > 0 && volumeIn3 <= 500).toBe(errorCode === undefined);
  });
});

test.each(['', ' ', '0', '0,0'])('a ring volume of %j means no ring', (text) => {
  expect(parseRingVolume(text)).toEqual({ volumeIn3: 0 });
});

test.each(['-1', '501'])('a ring volume of %j is out of range', (text) => {
  expect(parseRingVolume(text)).toEqual({ errorCode: 'outOfRange' });
});
