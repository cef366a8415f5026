import { reduceForm } from './reduceForm';
import { createForm } from '../../dev/createForm';

const applyActions = (fields, ...actions) => actions.reduce(reduceForm, createForm(fields));
const addCable = { type: 'addCable', cable: { awg: 12, conductorCount: 3 } };

test('a cable adds its conductors and one ground', () => {
  expect(applyActions({}, addCable)).toEqual(createForm({ conductors: { 12: 3 }, egcCount: 1 }));
});

test.each([
  [14, 12],
  [10, 10],
])('a 12 AWG cable turns a selected ground size of %i into %i', (egcAwg, expectedAwg) => {
  expect(applyActions({ egcCount: 1, egcAwg }, addCable).egcAwg).toBe(expectedAwg);
});

test.each([
  ['a cable past 99 conductors', { conductors: { 12: 97 } }, addCable],
  ['a cable past 99 grounds', { egcCount: 99 }, addCable],
  ['a conductor past 99', { conductors: { 6: 99 } }, { type: 'stepConductors', awg: 6, delta: 1 }],
  ['a count below 0', {}, { type: 'stepCount', field: 'hickeys', delta: -1 }],
  ['an eleventh device', { devices: Array(10).fill({}) }, { type: 'addDevice' }],
  [
    'a seventh device gang',
    { devices: [{ gangs: 6 }] },
    { type: 'stepDeviceGangs', deviceId: 'device-1', delta: 1 },
  ],
  [
    'a device of 0 gangs',
    { devices: [{}] },
    { type: 'stepDeviceGangs', deviceId: 'device-1', delta: -1 },
  ],
])('%s changes nothing', (_description, fields, action) => {
  expect(applyActions(fields, action)).toEqual(createForm(fields));
});

test('a second tap on the selected size makes it automatic', () => {
  expect(
    applyActions({ isoCount: 1, isoAwg: 10 }, { type: 'toggleSize', field: 'isoCount', awg: 10 })
      .isoAwg,
  ).toBeNull();
});

test.each([
  ['egcCount', 'egcAwg'],
  ['isoCount', 'isoAwg'],
  ['terminalBlockCount', 'terminalBlockAwg'],
])('%s returning to 0 makes %s automatic', (field, sizeField) => {
  expect(
    applyActions({ [field]: 1, [sizeField]: 10 }, { type: 'stepCount', field, delta: -1 })[
      sizeField
    ],
  ).toBeNull();
});

test('a device added after a removal has a unique id', () => {
  const { devices } = applyActions(
    { devices: [{}, {}] },
    { type: 'removeDevice', deviceId: 'device-1' },
    { type: 'addDevice' },
  );
  expect(new Set(devices.map((device) => device.id)).size).toBe(2);
});
