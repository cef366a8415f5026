import { expect } from '@playwright/test';

import { test } from './AppDriver';
import { createRecord } from '../test/fixtures/createRecord';
import { FORMS } from '../test/fixtures/forms';

test('the second touch of a double tap does not reach the next screen', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.clock.install();
  await app.openApp({
    isPro: true,
    records: [createRecord('Attic'), createRecord('Hall', FORMS.fail)],
  });
  await app.tapControls('History');
  // This title is where the Calculator then shows the suggested box.
  await app.getText('Hall').hover();
  const { x, y } = await app.getText('Hall').boundingBox();
  // With the clock paused, both touches fall within the double-tap interval on any machine.
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.touchscreen.tap(x, y);
  await expect(app.getPanel()).toBeVisible();
  await page.touchscreen.tap(x, y);
  await page.clock.runFor(1000);
  await expect(app.getPanel()).toContainText('FAIL');
});

test('a touch hold on a History row leaves the rename sheet open', async ({ app }) => {
  await app.openApp({ scenario: 'pro-with-history' });
  await app.tapControls('History');
  await app.holdControl('Hall 3-way');
  await app.getControl('Title').fill('Stairs');
  await app.tapControls('Rename');
  await expect(app.getControl('Stairs')).toBeVisible();
});

for (const name of ['Add a device', 'Decrease Terminal blocks']) {
  test(`"${name}" stays in place when it is tapped`, async ({ app }) => {
    await app.openApp({ form: { ...FORMS.pass, terminalBlockCount: 1 } });
    await app.getControl(name).evaluate((control) => control.scrollIntoView());
    const touchPoint = await app.findTouchPoint(name);
    const bounds = await app.getControl(name).boundingBox();
    await app.page.touchscreen.tap(touchPoint.x, touchPoint.y);
    await expect(app.getPanel()).not.toContainText('20.25');
    expect(await app.getControl(name).boundingBox()).toEqual(bounds);
  });
}
