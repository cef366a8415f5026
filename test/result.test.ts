import { screen } from '@testing-library/react-native';

import { FORMS } from './fixtures/forms';
import {
  expectPanelTexts,
  expectTexts,
  getControl,
  renderApp,
  tapControls,
  typeText,
} from './renderApp';

async function openResult(form) {
  await renderApp({ form });
  await tapControls('Details');
}

describe('Breakdown', () => {
  test('a line has its item, count, unit volume, clause and subtotal', async () => {
    await openResult(FORMS.isolatedGrounds);
    expectTexts(
      'breakdown',
      '6 equipment grounds, 12 AWG',
      '1.5 × 2.25 in³ · 314.16(B)(5)',
      '3.38',
    );
  });

  test('a line expands to its derivation', async () => {
    await openResult(FORMS.isolatedGrounds);
    await tapControls('6 equipment grounds');
    expectTexts('breakdown', /this box has 2 more/, '1.5 allowances × 2.25 in³ = 3.375 in³');
  });

  test('a box chosen from a result without one gives a verdict on the same screen', async () => {
    await openResult(FORMS.noBox);
    await tapControls('Choose a box', '4 × 2-1/8 square');
    expectTexts('result-panel', 'PASS', '7.80 in³ to spare');
  });
});

test.each([
  ['pass', /official code book/],
  ['isolatedGrounds', /counted together.*12.94 in³/],
  ['fail', 'Over by 3.75 in³'],
  ['excessBelowHundredth', 'Over by less than 0.01 in³'],
  ['suggestedWithWarning', 'A cast box may not suit this job.'],
  ['onlyGangedBoxFits', '3 × 2 × 3-1/2 device, 3 gangs'],
  ['largest', 'No standard box fits; use a larger box or a custom volume.'],
  ['customFail', 'Any box marked with at least 20.00 in³ will do.'],
  ['customFail', 'If the new box has clamps built in, turn Clamps on and recalculate.'],
  ['ringFail', 'Marked 6.57 in³ or more in total'],
  ['ringFail', 'Exactly 27.5625 in³'],
])('the %s result says %s', async (formName, expectedText) => {
  await openResult(FORMS[formName]);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('recommendations', () => {
  test('a ganged best match applies its gang count', async () => {
    await openResult(FORMS.onlyGangedBoxFits);
    await tapControls('Use best match');
    expectTexts('result-panel', 'PASS', '54.00 in³');
  });

  test('the ring recommendation invents no volume', async () => {
    await openResult(FORMS.fail);
    await tapControls('Add a ring');
    expect(getControl('Ring volume')).toHaveDisplayValue('');
  });

  test('typing the recommended ring gives PASS', async () => {
    await openResult(FORMS.ringFail);
    await tapControls('Add a ring');
    await typeText('Ring volume', '6.57');
    await tapControls('Apply');
    expectTexts('result-panel', 'PASS');
  });

  test('a box applied on the Result screen can be undone there', async () => {
    await openResult(FORMS.fail);
    await tapControls('Use this box', 'Undo');
    expectTexts('result-panel', 'FAIL', '4 × 1-1/2 square');
  });

  test.each([
    ['Use suggested box', '4-11/16 × 1-1/4 square'],
    ['Use best match', '4 × 2-1/8 square'],
  ])('"%s" in the panel applies %s', async (name, expectedBoxName) => {
    await renderApp({ form: FORMS.fail });
    await tapControls(name);
    expectPanelTexts(expectedBoxName, 'PASS');
  });

  test('a box applied in the panel can be undone', async () => {
    await renderApp({ form: FORMS.ringFail });
    await tapControls('Use suggested box', 'Undo');
    expectPanelTexts('21.00 + 3.50 ring = 24.50 in³', 'FAIL');
  });
});
