import { calculateFill } from './calculateFill';
import { createForm } from '../../dev/createForm';
import printedMaxConductorCounts from '../../test/fixtures/printedMaxConductorCounts.json';
import publishedCases from '../../test/fixtures/publishedCases.json';

const calculateFields = (fields) => calculateFill(createForm(fields));
const listSubtotals = (fields) => calculateFields(fields).lines.map((line) => line.subtotalIn3);

describe('Table 314.16(A)', () => {
  const cells = Object.entries(printedMaxConductorCounts).flatMap(([boxId, counts]) =>
    Object.entries(counts).map(([awg, count]) => ({ boxId, awg, count })),
  );

  test('has 168 printed cells', () => {
    expect(cells).toHaveLength(168);
  });

  test.each(cells)('$boxId holds $count × $awg AWG and no more', ({ boxId, awg, count }) => {
    expect(calculateFields({ boxId, conductors: { [awg]: count } }).status).toBe('pass');
    expect(calculateFields({ boxId, conductors: { [awg]: count + 1 } }).status).toBe('fail');
  });
});

test.each(publishedCases)(
  'published case $id',
  ({ input, expectedRequiredIn3, expectedStatus }) => {
    expect(calculateFields(input)).toMatchObject({
      requiredIn3: expectedRequiredIn3,
      status: expectedStatus ?? 'empty',
    });
  },
);

describe('allowances', () => {
  test('clamps count once at the largest conductor', () => {
    expect(listSubtotals({ conductors: { 14: 2, 10: 1 }, hasClamps: true })).toEqual([4, 2.5, 2.5]);
  });

  test('99 studs count once', () => {
    expect(listSubtotals({ conductors: { 12: 2 }, fixtureStuds: 99 })).toEqual([4.5, 2.25]);
  });

  test('studs and hickeys count separately', () => {
    expect(listSubtotals({ conductors: { 14: 2 }, fixtureStuds: 2, hickeys: 3 })).toEqual([
      4, 2, 2,
    ]);
  });

  test('a device counts twice per gang at its own size', () => {
    expect(
      listSubtotals({ conductors: { 6: 1 }, devices: [{ gangs: 3, largestAwg: 14 }] }),
    ).toEqual([5, 12]);
  });

  test('each terminal block counts once', () => {
    expect(listSubtotals({ terminalBlockCount: 3, terminalBlockAwg: 10 })).toEqual([7.5]);
  });

  test.each([
    { egcCount: 1, egcAwg: 8 },
    { isoCount: 1, isoAwg: 8 },
  ])('a ground sets the fitting size: %j', (ground) => {
    expect(listSubtotals({ conductors: { 14: 1 }, hasClamps: true, ...ground })).toEqual([2, 3, 3]);
  });

  test('a ground size with a count of 0 does not set the fitting size', () => {
    expect(listSubtotals({ conductors: { 14: 1 }, hasClamps: true, egcAwg: 6, isoAwg: 6 })).toEqual(
      [2, 2],
    );
  });

  test('a device sets the fitting size if there is no wire', () => {
    expect(listSubtotals({ hasClamps: true, devices: [{ largestAwg: 10 }] })).toEqual([2.5, 5]);
  });

  test('each line cites its clause', () => {
    const { lines } = calculateFields({
      conductors: { 12: 1 },
      hasClamps: true,
      hickeys: 1,
      devices: [{ largestAwg: 12 }],
      egcCount: 1,
      egcAwg: 12,
      terminalBlockCount: 1,
      terminalBlockAwg: 12,
    });
    expect(lines.map((line) => line.clause)).toEqual(
      [1, 2, 3, 4, 5, 6].map((number) => `314.16(B)(${number})`),
    );
  });
});

describe('grounds', () => {
  test.each([
    [1, 2.25],
    [4, 2.25],
    [5, 2.8125],
    [6, 3.375],
  ])('%i grounds of 12 AWG are one line of %f in³', (egcCount, expectedIn3) => {
    expect(listSubtotals({ egcCount, egcAwg: 12 })).toEqual([expectedIn3]);
  });

  test('isolated grounds have their own line', () => {
    expect(listSubtotals({ egcCount: 4, egcAwg: 12, isoCount: 1, isoAwg: 12 })).toEqual([
      2.25, 2.25,
    ]);
  });

  test('a third line brings the total up to the combined figure', () => {
    expect(listSubtotals({ egcCount: 4, egcAwg: 14, isoCount: 4, isoAwg: 12 })).toEqual([
      2, 2.25, 0.25,
    ]);
  });
});

describe('box volume', () => {
  test.each([
    [{ boxId: 'square-4x2-1-8', extensionVolumeIn3: 6 }, 36.3],
    [{ boxId: 'device-3x2x3-1-2', boxGangCount: 3, extensionVolumeIn3: 2 }, 56],
    [{ boxId: 'masonry-3-3-4x2x2-1-2', boxGangCount: 2 }, 28],
    [{ boxId: 'square-4x1-1-2', boxGangCount: 3 }, 21],
    [{ customVolumeIn3: 18, boxGangCount: 3, extensionVolumeIn3: 1 }, 19],
  ])('%j is %f in³', (fields, expectedIn3) => {
    expect(calculateFields(fields).boxVolumeIn3).toBeCloseTo(expectedIn3, 6);
  });
});

describe('status', () => {
  const wires = { conductors: { 12: 8 } };
  const box = { customVolumeIn3: 500 };

  test.each([
    [18, 'pass'],
    [17.9995, 'pass'],
    [17.998, 'fail'],
  ])('18 in³ in a box of %f in³ is %s', (customVolumeIn3, expectedStatus) => {
    expect(calculateFields({ ...wires, customVolumeIn3 }).status).toBe(expectedStatus);
  });

  test.each([
    ['no items', box],
    ['a ring without a box', { ...wires, extensionVolumeIn3: 100 }],
    ['an unknown box', { ...wires, boxId: 'unknown' }],
    ['a custom volume of 0', { ...wires, customVolumeIn3: 0 }],
    ['a custom volume over 500', { ...wires, customVolumeIn3: 501 }],
    ['only fittings', { ...box, hasClamps: true }],
    ['grounds without a size', { ...box, ...wires, egcCount: 1 }],
    ['isolated grounds without a size', { ...box, ...wires, isoCount: 1 }],
    ['a device without a size', { ...box, ...wires, devices: [{}] }],
    ['terminal blocks without a size', { ...box, ...wires, terminalBlockCount: 1 }],
  ])('is empty with %s', (_description, fields) => {
    expect(calculateFields(fields).status).toBe('empty');
  });

  test('the required volume is known without a box', () => {
    expect(calculateFields(wires)).toMatchObject({ status: 'empty', requiredIn3: 18 });
  });
});

describe('suggested box', () => {
  test.each([
    [12.5, { 10: 5 }, 'device-3x2x2-1-2'],
    [14, { 14: 7 }, 'device-3x2x2-3-4'],
    [18, { 14: 9 }, 'device-3x2x3-1-2'],
    [21, { 8: 7 }, 'square-4x1-1-2'],
  ])('the tie at %f in³ goes to the lower sortOrder', (requiredIn3, conductors, suggestedBoxId) => {
    expect(calculateFields({ customVolumeIn3: 1, conductors })).toMatchObject({
      requiredIn3,
      suggestedBoxId,
    });
  });

  test('42.00 in³ has one', () => {
    expect(calculateFields({ customVolumeIn3: 1, conductors: { 14: 21 } }).suggestedBoxId).toBe(
      'square-4-11-16x2-1-8',
    );
  });

  test('42.0625 in³ has none', () => {
    const result = calculateFields({
      customVolumeIn3: 1,
      conductors: { 14: 14, 12: 5 },
      egcCount: 5,
      egcAwg: 12,
    });
    expect(result).toMatchObject({ minNeededIn3: 42.0625, suggestedBoxId: null });
  });
});
