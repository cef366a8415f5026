import * as fc from 'fast-check';

import { calculateFill } from './calculateFill';
import { getConductorVolume } from './conductorSizes';
import { evaluateForm } from './evaluateForm';
import { reduceForm } from './reduceForm';
import { createForm } from '../../dev/createForm';
import { assertProperty, awgArbitrary, formArbitrary } from '../../test/arbitraries';

const additionArbitrary = fc.oneof(
  awgArbitrary.map((awg) => ({ type: 'stepConductors', awg, delta: 1 })),
  fc
    .constantFrom('egcCount', 'isoCount', 'fixtureStuds', 'hickeys', 'terminalBlockCount')
    .map((field) => ({ type: 'stepCount', field, delta: 1 })),
  fc
    .record({ awg: fc.constantFrom(14, 12, 10), conductorCount: fc.constantFrom(2, 3) })
    .map((cable) => ({ type: 'addCable', cable })),
  fc.constantFrom({ type: 'addDevice' }, { type: 'toggleClamps' }),
);

test('the lines sum to the total', () => {
  assertProperty(formArbitrary, (form) => {
    const { lines, requiredIn3 } = evaluateForm(form).result;
    expect(lines.reduce((sum, line) => sum + line.subtotalIn3, 0)).toBe(requiredIn3);
  });
});

test('count × unit is the subtotal on every line', () => {
  assertProperty(formArbitrary, (form) => {
    for (const line of evaluateForm(form).result.lines)
      expect(line.count * line.unitIn3).toBe(line.subtotalIn3);
  });
});

test('once a conductor is entered, adding an item never lowers the required volume', () => {
  assertProperty(formArbitrary, additionArbitrary, (form, action) => {
    fc.pre(action.type !== 'toggleClamps' || !form.hasClamps);
    expect(evaluateForm(reduceForm(form, action)).result.requiredIn3).toBeGreaterThanOrEqual(
      evaluateForm(form).result.requiredIn3,
    );
  });
});

test('the grounding total is never below the 2023 combined figure', () => {
  const count = fc.integer({ min: 1, max: 99 });
  assertProperty(count, awgArbitrary, count, awgArbitrary, (egcCount, egcAwg, isoCount, isoAwg) => {
    const unitIn3 = getConductorVolume(Math.min(egcAwg, isoAwg));
    const combinedIn3 = unitIn3 + Math.max(0, egcCount + isoCount - 4) * 0.25 * unitIn3;
    expect(
      calculateFill(createForm({ egcCount, egcAwg, isoCount, isoAwg })).requiredIn3,
    ).toBeGreaterThanOrEqual(combinedIn3);
  });
});
