import { act, screen, within } from '@testing-library/react-native';

import { FORMS } from './fixtures/forms';
import {
  createServices,
  expectPanelTexts,
  expectTexts,
  getControl,
  queryControl,
  readStoredTitles,
  renderApp,
  swipeRow,
  tapControls,
  tapRepeatedly,
  typeText,
} from './renderApp';

async function enterConductors() {
  await renderApp();
  await tapControls('Choose a box', '4 × 1-1/2 square');
  await tapRepeatedly('Increase 12 AWG', 6);
}

async function enterClampsAndDevice() {
  await enterConductors();
  await tapControls('Internal clamps', 'Add device');
}

async function enterOverfill() {
  await enterClampsAndDevice();
  await tapRepeatedly('Increase 12 AWG', 2);
}

test('1: conductors only', async () => {
  await enterConductors();
  expectPanelTexts('13.50 in³', '64.3%', 'PASS');
});

test('2: clamps and a device', async () => {
  await enterClampsAndDevice();
  expectPanelTexts('20.25 in³', 'PASS');
});

test('3: a FAIL has a minimum volume and a suggested box', async () => {
  await enterOverfill();
  await tapControls('Details');
  expectTexts('result-panel', '24.75 in³', 'FAIL');
  expect(screen.getByText('Minimum volume needed: 24.75 in³')).toBeOnTheScreen();
  expectTexts('recommendation-suggested', '4-11/16 × 1-1/4 square', '25.50 in³ · 97.1% full');
});

test('4: applying the suggested box gives PASS', async () => {
  await enterOverfill();
  await tapControls('Details', 'Use this box');
  expectTexts('result-panel', '4-11/16 × 1-1/4 square', 'PASS');
});

test('5: grounds over four add a quarter each', async () => {
  await renderApp();
  await tapControls('Choose a box', '4 × 2-1/8 square');
  await tapRepeatedly('Increase Equipment grounds', 6);
  await tapControls('12 AWG for Equipment grounds');
  expectPanelTexts('3.38 in³');
});

test('6: isolated grounds have their own line', async () => {
  await renderApp();
  await tapRepeatedly('Increase Equipment grounds', 4);
  await tapControls(
    '12 AWG for Equipment grounds',
    'Increase Isolated grounds',
    '12 AWG for Isolated grounds',
    'Details',
  );
  expect(within(getControl('4 equipment grounds')).getByText('2.25')).toBeOnTheScreen();
  expect(within(getControl('1 isolated ground')).getByText('2.25')).toBeOnTheScreen();
});

test('7: a custom volume of 0 is refused, and 18 calculates', async () => {
  await renderApp();
  await tapControls('Add 12/2 cable', 'Choose a box');
  await typeText('Custom volume', '0');
  await tapControls('Use volume');
  expect(screen.getByText('Must be greater than 0 and at most 500 in³.')).toBeOnTheScreen();
  expect(screen.queryByText(/PASS|FAIL/, { includeHiddenElements: true })).toBeNull();

  await typeText('Custom volume', '18');
  await tapControls('Use volume');
  expectPanelTexts('Custom 18 in³', '37.5%', 'PASS');
});

test('8: Save opens Pro for a free user and stores nothing', async () => {
  const services = await renderApp({ form: FORMS.pass });
  await tapControls('Save');
  expect(getControl('Buy Pro')).toBeOnTheScreen();
  expect(readStoredTitles(services)).toEqual([]);
});

test('9: save, delete and undo work offline', async () => {
  const services = createServices({ scenario: 'pro', form: FORMS.pass });
  services.network.setIsOnline(false);
  await renderApp({ services });
  await tapControls('Save');
  await typeText('Title', 'Hall');
  await tapControls('Save', 'History');
  await swipeRow('Hall', { translationX: -250 });
  expect(queryControl('Hall')).toBeNull();

  await tapControls('Undo');
  expect(getControl('Hall')).toBeOnTheScreen();
  expect(readStoredTitles(services)).toEqual(['Hall']);
});

test('10: a FAIL exports a PDF with the Breakdown and the disclaimer', async () => {
  const { pdfExporter } = await renderApp({ scenario: 'pro', form: FORMS.fail });
  await tapControls('Details', 'Export PDF');
  expect(pdfExporter.sharePdf.mock.lastCall[0].html).toMatch(
    /FAIL.*Breakdown.*12 AWG conductors.*official code book/s,
  );
});

test('11: the picker lists 24 boxes in 8 categories', async () => {
  await renderApp();
  await tapControls('Choose a box');
  const rowCounts = screen
    .getAllByTestId('box-category')
    .map((category) => within(category).getAllByRole('button').length);
  expect(rowCounts).toEqual([3, 3, 6, 3, 3, 2, 2, 2]);
});

test('12: Restore fails offline and succeeds online', async () => {
  const { network } = await renderApp({ scenario: 'offline' });
  await tapControls('Settings', 'Restore purchase');
  expectTexts('toast', 'Store unavailable, try again later');

  act(() => network.setIsOnline(true));
  await tapControls('Restore purchase');
  expect(screen.getByText('Unlocked on this phone')).toBeOnTheScreen();
});
