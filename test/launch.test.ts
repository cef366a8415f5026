import { screen } from '@testing-library/react-native';
import { hide as hideSplash } from 'expo-splash-screen';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createRecord } from './fixtures/createRecord';
import { FORMS } from './fixtures/forms';
import {
  advanceTime,
  createServices,
  expectPanelTexts,
  getControl,
  readStoredTitles,
  renderApp,
  tapControls,
} from './renderApp';

const KEYS = ['history.v1', 'settings.v1', 'entitlement.v1', 'draft.v1'];

test('the splash stays until storage has answered', async () => {
  const services = createServices();
  services.storage.getItem = () => new Promise((resolve) => setTimeout(resolve, 3000, null));
  await renderApp({ services });
  expect(hideSplash).not.toHaveBeenCalled();
  await advanceTime(3000);
  expect(hideSplash).toHaveBeenCalled();
});

test('a Pro user never has the ad rendered', async () => {
  const services = { ...createServices({ scenario: 'pro' }), AdBanner: jest.fn() };
  await renderApp({ services });
  expect(services.AdBanner).not.toHaveBeenCalled();
});

test('invalid stored values neither stop the launch nor get overwritten by it', async () => {
  const services = createServices();
  KEYS.forEach((key) => services.storage.values.set(key, '{'));
  await renderApp({ services });
  expect(getControl('Choose a box')).toBeOnTheScreen();
  expect([...services.storage.values.values()]).toEqual(['{', '{', '{', '{']);
});

describe('frozen v1 fixtures', () => {
  beforeEach(async () => {
    const services = createServices();
    for (const key of KEYS) {
      services.storage.values.set(
        key,
        readFileSync(join(__dirname, 'fixtures/storage', `${key}.json`), 'utf8'),
      );
    }
    await renderApp({ services });
  });

  test('draft.v1 opens', () => {
    expectPanelTexts('3 × 18.00 + 4.50 ring = 58.50 in³', '44.00 in³', 'PASS');
  });

  test('settings.v1 opens', async () => {
    await tapControls('Settings');
    expect(getControl('Dark')).toBeChecked();
  });

  test('entitlement.v1 opens', async () => {
    await tapControls('Settings');
    expect(screen.getByText('Unlocked on this phone')).toBeOnTheScreen();
  });

  test.each([
    ['<b>Bath & "hall" 1/2</b>', '20.00 in³', 'FAIL'],
    ['Taller – máquina 💡', '44.00 in³', 'PASS'],
  ])('history.v1 opens the record %s', async (title, ...expectedTexts) => {
    await tapControls('Reset', 'History', title);
    expectPanelTexts(...expectedTexts);
  });
});

test('the app starts again after a render error, with History untouched', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = await renderApp({
    scenario: 'render-error',
    form: FORMS.pass,
    records: [createRecord('Hall')],
  });
  await tapControls('Go Pro', 'Start again');
  consoleError.mockRestore();
  expectPanelTexts('Which box are you filling?');
  expect(readStoredTitles(services)).toEqual(['Hall']);
});
