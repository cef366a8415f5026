import { evaluateForm } from './evaluateForm';
import { findPrimaryRecommendation } from './listRecommendations';
import { parseRingVolume } from './parseVolume';
import { reduceForm } from './reduceForm';
import { findBox, STANDARD_BOXES } from './standardBoxes';
import { describeRecommendation } from './text/describeRecommendation';
import { formatDecimal, formatFillPercent, formatVolume } from './text/formatNumbers';
import { createForm } from '../../dev/createForm';
import { assertProperty, formArbitrary } from '../../test/arbitraries';
import { FORMS } from '../../test/fixtures/forms';

const findRecommendation = (form, kind) =>
  evaluateForm(form).recommendations.find((item) => item.kind === kind);
const listKinds = (form) => evaluateForm(form).recommendations.map((item) => item.kind);

test.each([
  [24.75, 'square-4-11-16x1-1-4', null, 'square-4x2-1-8', 30.3, FORMS.fail],
  [22.5, 'fd-multiple-cover', 'otherCategory', 'square-4x2-1-8', 30.3, FORMS.suggestedWithWarning],
  [14, 'device-3x2x2-3-4', 'otherCategory', 'round-4x1-1-2', 15.5, FORMS.longestName],
  [45.5, undefined, undefined, 'device-3x2x3-1-2', 54, FORMS.onlyGangedBoxFits],
])(
  '%f in³ suggests %s (warning: %s), and the best match is %s',
  (requiredIn3, suggestedId, warning, bestMatchId, bestMatchIn3, form) => {
    const suggested = findRecommendation(form, 'suggested');
    expect(evaluateForm(form).result.requiredIn3).toBe(requiredIn3);
    expect([suggested?.box.id, suggested?.warning]).toEqual([suggestedId, warning]);
    expect(findRecommendation(form, 'bestMatch')).toMatchObject({
      box: { id: bestMatchId },
      appliedResult: { boxVolumeIn3: bestMatchIn3 },
    });
  },
);

test('a PASS has no recommendations', () => {
  expect(listKinds(FORMS.pass)).toEqual([]);
});

test('a best match that equals the suggested box is listed once', () => {
  expect(listKinds(FORMS.suggestedIsBestMatch)).toEqual(['suggested', 'ring']);
});

test('a suggested box that cannot mount the devices has a warning', () => {
  const form = createForm({ boxId: 'device-3x2x2', conductors: { 14: 2 }, devices: [{}, {}] });
  expect(findRecommendation(form, 'suggested').warning).toBe('cannotMountDevices');
});

test('the same box at another gang count is a separate best match', () => {
  const form = createForm({ boxId: 'device-3x2x2', conductors: { 14: 2 }, devices: [{}, {}] });
  expect(findRecommendation(form, 'suggested').choice).toEqual({
    boxId: 'device-3x2x2-1-2',
    boxGangCount: 1,
  });
  expect(findRecommendation(form, 'bestMatch').choice).toEqual({
    boxId: 'device-3x2x2-1-2',
    boxGangCount: 2,
  });
});

test.each([
  ['suggested', 'no warning', FORMS.fail],
  ['bestMatch', 'a warning', FORMS.suggestedWithWarning],
])('%s is primary if the suggested box has %s', (expectedKind, _description, form) => {
  expect(findPrimaryRecommendation(evaluateForm(form).recommendations).kind).toBe(expectedKind);
});

test('the ring volume includes the current ring and is rounded up', () => {
  // 27.5625 in³ in a 21 in³ box.
  expect(findRecommendation(FORMS.ringFail, 'ring').totalVolumeIn3).toBe(6.57);
});

test('a ring that the ring field would refuse is not recommended', () => {
  expect(listKinds(FORMS.largest)).toEqual([]);
});

describe('properties', () => {
  const filterFormsWith = (kind) => formArbitrary.filter((form) => listKinds(form).includes(kind));

  test.each(['suggested', 'bestMatch'])(
    'applying the %s box gives PASS with the figures on its card',
    (kind) => {
      assertProperty(filterFormsWith(kind), (form) => {
        const recommendation = findRecommendation(form, kind);
        const { result } = evaluateForm(
          reduceForm(form, { type: 'selectBox', choice: recommendation.choice }),
        );
        expect(result.status).toBe('pass');
        expect(describeRecommendation(recommendation, form).detail).toContain(
          `${formatVolume(result.boxVolumeIn3)} · ${formatFillPercent(result)} full`,
        );
      });
    },
  );

  test('typing in the displayed ring volume gives PASS', () => {
    assertProperty(filterFormsWith('ring'), (form) => {
      const { volumeIn3 } = parseRingVolume(
        formatDecimal(findRecommendation(form, 'ring').totalVolumeIn3),
      );
      expect(evaluateForm({ ...form, extensionVolumeIn3: volumeIn3 }).result.status).toBe('pass');
    });
  });

  test('no table box smaller than the suggested one is large enough', () => {
    assertProperty(formArbitrary, (form) => {
      const { suggestedBoxId, requiredIn3 } = evaluateForm(form).result;
      const suggestedIn3 = findBox(suggestedBoxId)?.volumeIn3 ?? Infinity;
      expect(
        STANDARD_BOXES.filter(
          ({ volumeIn3 }) => volumeIn3 >= requiredIn3 && volumeIn3 < suggestedIn3,
        ),
      ).toEqual([]);
    });
  });

  test('the best match mounts the devices', () => {
    assertProperty(filterFormsWith('bestMatch'), (form) => {
      const { box, choice } = findRecommendation(form, 'bestMatch');
      const capacity = box.category.startsWith('square') ? 2 : choice.boxGangCount;
      expect(form.devices.reduce((sum, device) => sum + device.gangs, 0)).toBeLessThanOrEqual(
        capacity,
      );
    });
  });
});
