import { createForm } from '../../../dev/createForm';
import { FORMS } from '../../../test/fixtures/forms';
import { evaluateForm } from '../evaluateForm';
import {
  describeCombinedGrounds,
  describeExactMinimum,
  describeMargin,
  describeRemainingCapacity,
} from './describeResult';

const evaluateWires = (customVolumeIn3) =>
  evaluateForm(createForm({ customVolumeIn3, conductors: { 12: 8 } }));

test.each([
  [21, '3.00 in³ to spare'],
  [17.9995, '0.00 in³ to spare'],
  [17.997, 'Over by less than 0.01 in³'],
  [14.25, 'Over by 3.75 in³'],
])('18 in³ in a box of %f is "%s"', (volumeIn3, expectedText) => {
  expect(describeMargin(evaluateWires(volumeIn3).result)).toBe(expectedText);
});

test.each([
  [20.24, 'No more 12 AWG wires'],
  [20.25, '1 more 12 AWG wire'],
  [22.5, '2 more 12 AWG wires'],
])('eight 12 AWG wires in a box of %f leave room for "%s"', (volumeIn3, expectedText) => {
  expect(describeRemainingCapacity(evaluateWires(volumeIn3))).toBe(expectedText);
});

test.each([
  ['rounds down', FORMS.ringFail, 'Exactly 27.5625 in³'],
  ['rounds up', FORMS.isolatedGrounds, null],
  ['is exact', FORMS.fail, null],
])('the exact figure for a minimum that %s', (_description, form, expectedText) => {
  expect(describeExactMinimum(evaluateForm(form).result)).toBe(expectedText);
});

test('a lower combined ground figure is stated', () => {
  // 4 × 2.25 + 1.75 × 2.25 for seven grounds.
  expect(describeCombinedGrounds(evaluateForm(FORMS.isolatedGrounds))).toContain('12.94 in³');
});

test('no combined figure is stated without isolated grounds', () => {
  expect(describeCombinedGrounds(evaluateForm(FORMS.pass))).toBeNull();
});
