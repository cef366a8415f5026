import { EMPTY_DRAFT, reduceCalculator } from './reduceCalculator';
import { FORMS } from '../../test/fixtures/forms';

const applyActions = (...actions) =>
  actions.reduce(reduceCalculator, { draft: EMPTY_DRAFT, undoStack: [] }).draft;
const addWire = { type: 'stepConductors', awg: 12, delta: 1 };
const undo = { type: 'undo' };
const loadRecord = { type: 'loadDraft', draft: { form: FORMS.pass, recordId: 'record-1' } };

test('undo steps back through the last 20 changes only', () => {
  expect(
    applyActions(...Array(25).fill(addWire), ...Array(25).fill(undo)).form.conductors[12],
  ).toBe(5);
});

test('undo reverts a reset', () => {
  expect(applyActions(loadRecord, { type: 'reset' }, undo)).toEqual(loadRecord.draft);
});

test('undo reverts a loaded record', () => {
  expect(applyActions(addWire, loadRecord, undo)).toEqual(applyActions(addWire));
});

test('one undo reverts a whole hold', () => {
  const repeats = Array(30).fill({ ...addWire, isRepeat: true });
  expect(applyActions(addWire, ...repeats, undo)).toEqual(EMPTY_DRAFT);
});

test('an action that changes nothing takes no undo step', () => {
  expect(applyActions(addWire, { type: 'stepConductors', awg: 6, delta: -1 }, undo)).toEqual(
    EMPTY_DRAFT,
  );
});

test('a change unlinks the form from its record', () => {
  expect(applyActions(loadRecord, addWire).recordId).toBeNull();
});

test('a save that finishes after a change does not link the changed form', () => {
  expect(
    applyActions(addWire, { type: 'markSaved', form: FORMS.pass, recordId: 'record-2' }).recordId,
  ).toBeNull();
});
