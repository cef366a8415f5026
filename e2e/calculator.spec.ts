import { expect } from '@playwright/test';

import { PHONES, test } from './AppDriver';
import { FORMS } from '../test/fixtures/forms';

const repeatName = (name, count) => Array(count).fill(name);
const OVERFILLED_SQUARE = [
  'Choose a box',
  '4 × 1-1/2 square',
  ...repeatName('Add 12/2 cable', 3),
  'Clamps',
  'Add device',
];

test.describe('common jobs take no scrolling', () => {
  test.beforeEach(({ app }) => app.openApp());

  test('an over-filled square in 7 taps', async ({ app }) => {
    await app.tapWithoutScrolling(...OVERFILLED_SQUARE);
    await expect(app.getPanel()).toContainText('22.50 in³FAIL');
  });

  test('from that square to a passing box in 8 taps', async ({ app }) => {
    await app.tapWithoutScrolling(...OVERFILLED_SQUARE, 'Use best match');
    await expect(app.getPanel()).toContainText(/^4 × 2-1\/8 square.*PASS/);
  });

  test('a plastic box in 6 taps', async ({ app }) => {
    await app.tapWithoutScrolling(
      'Choose a box',
      'Use 18 cubic inches',
      ...repeatName('Add 14/2 cable', 2),
      'Add 14/3 cable',
      'Add device',
    );
    await expect(app.getPanel()).toContainText('20.00 in³FAIL');
  });

  test('a square with a ring in 11 taps and one key', async ({ app, page }) => {
    await app.tapWithoutScrolling('Choose a box', '4 × 2-1/8 square', 'Add ring or gang');
    await expect(app.getControl('Ring volume')).toBeFocused();
    await page.keyboard.press('6');
    await app.tapWithoutScrolling(
      'Apply',
      ...repeatName('Add 12/2 cable', 5),
      ...repeatName('Add device', 2),
    );
    await expect(app.getPanel()).toContainText(/36.30 in³.*34.31 in³PASS/);
  });
});

test('the steppers reach a FAIL, and the suggested box turns it to PASS', async ({ app, page }) => {
  await app.openApp();
  await app.tapControls('Choose a box', '4 × 1-1/2 square', ...repeatName('Increase 12 AWG', 6));
  await expect(app.getPanel()).toContainText('64.3%Needs13.50 in³PASS');
  await app.tapControls('Clamps', 'Add device');
  await expect(app.getPanel()).toContainText('20.25 in³PASS');
  await app.tapControls(...repeatName('Increase 12 AWG', 2), 'Details');
  await expect(app.getText('Minimum volume needed: 24.75 in³')).toBeVisible();
  await app.tapControls('Use this box');
  await expect(page.getByTestId('result-panel')).toContainText(/PASS.*4-11\/16 × 1-1\/4 square/);
});

for (const phone of [PHONES.small, PHONES.regular]) {
  test(`the panel has one height in every state at ${phone.width} × ${phone.height}`, async ({
    app,
  }) => {
    const heights = new Set();
    for (const form of Object.values(FORMS)) {
      await app.openApp({ form, phone });
      heights.add((await app.getPanel().boundingBox()).height);
    }
    expect([...heights]).toHaveLength(1);
  });
}
