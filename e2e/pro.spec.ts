import { expect } from '@playwright/test';

import { test } from './AppDriver';
import { createRecord } from '../test/fixtures/createRecord';
import { FORMS } from '../test/fixtures/forms';

test('a purchase and a saved calculation survive a reload', async ({ app, page }) => {
  await app.openApp({ form: FORMS.fail });
  await app.tapControls('Save', 'Buy Pro', 'Done', 'Save');
  await app.getControl('Title').fill('Porch light');
  await app.tapControls('Save');
  await expect(app.getText('Saved to History')).toBeVisible();
  await page.reload();
  await app.tapControls('History');
  await expect(app.getControl('Porch light')).toContainText('FAIL');
  await expect(app.getText('Swipe to delete')).toBeVisible();
});

test.describe('swiping a History row', () => {
  test.beforeEach(async ({ app, context }) => {
    await app.openApp({
      isPro: true,
      records: ['Attic', 'Bath', 'Cellar'].map((title) => createRecord(title)),
    });
    await context.setOffline(true);
    await app.tapControls('History');
  });

  test('a short swipe reveals Delete', async ({ app, page }) => {
    await app.swipeRow('Bath', 100);
    await app.tapControls('Delete Bath');
    await expect(page.getByTestId('history-row')).toHaveText([/Attic/, /Cellar/]);
  });

  test('a long swipe deletes, and Undo restores the row at its index', async ({ app, page }) => {
    await app.swipeRow('Bath', 280);
    await expect(page.getByTestId('history-row')).toHaveText([/Attic/, /Cellar/]);
    await app.tapControls('Undo');
    await expect(page.getByTestId('history-row')).toHaveText([/Attic/, /Bath/, /Cellar/]);
  });
});

test('the exported report prints its title as typed', async ({ app, page }) => {
  const title = '<b>Bath & "hall" 1/2</b>';
  await app.openApp({ isPro: true, records: [createRecord(title, FORMS.fail)] });
  const popup = page.waitForEvent('popup');
  await app.tapControls('History', title, 'Details', 'Export PDF');
  await expect((await popup).locator('h1')).toHaveText(title);
});
