import { resolveAutomaticSizes, restoreAutomaticSizes } from './resolveAutomaticSizes';
import { createForm } from '../../dev/createForm';
import { assertProperty, formArbitrary } from '../../test/arbitraries';

const items = { egcCount: 1, isoCount: 1, terminalBlockCount: 1, devices: [{}] };
const listSizes = (input) => [
  input.egcAwg,
  input.isoAwg,
  input.terminalBlockAwg,
  input.devices[0].largestAwg,
];

test('automatic sizes follow the largest conductor row', () => {
  expect(
    listSizes(resolveAutomaticSizes(createForm({ ...items, conductors: { 12: 9, 10: 1 } }))),
  ).toEqual([10, 10, 10, 10]);
});

test('a selected size stays', () => {
  expect(
    resolveAutomaticSizes(createForm({ ...items, conductors: { 6: 3 }, egcAwg: 10 })).egcAwg,
  ).toBe(10);
});

test('automatic sizes stay missing without a conductor', () => {
  expect(listSizes(resolveAutomaticSizes(createForm(items)))).toEqual([null, null, null, null]);
});

test('loading makes only the sizes that equal the largest row automatic', () => {
  const input = resolveAutomaticSizes(createForm({ ...items, conductors: { 6: 3 }, egcAwg: 10 }));
  expect(listSizes(restoreAutomaticSizes(input))).toEqual([10, null, null, null]);
});

test('a loaded input resolves to the saved input', () => {
  assertProperty(formArbitrary.map(resolveAutomaticSizes), (input) => {
    expect(resolveAutomaticSizes(restoreAutomaticSizes(input))).toEqual(input);
  });
});
