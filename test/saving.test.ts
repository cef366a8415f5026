import { act, fireEvent, screen } from '@testing-library/react-native';

import { createRecord } from './fixtures/createRecord';
import { FORMS } from './fixtures/forms';
import {
  expectPanelTexts,
  expectTexts,
  getControl,
  readStoredTitles,
  renderApp,
  restartApp,
  tapControls,
  typeText,
} from './renderApp';

const TITLES = ['Attic', 'Bath', 'Cellar', 'Den'];
const records = TITLES.map((title) => createRecord(title));

async function saveWithTitle(title) {
  await tapControls('Save');
  await typeText('Title', title);
  await tapControls('Save');
}

const options = { scenario: 'pro', form: FORMS.pass };

test('the title is prefilled with the box name', async () => {
  await renderApp(options);
  await tapControls('Save');
  expect(getControl('Title')).toHaveDisplayValue('4 × 1-1/2 square');
});

test('records are listed newest first after a restart', async () => {
  const services = await renderApp(options);
  await saveWithTitle('Older');
  await saveWithTitle('Newer');
  await restartApp(services);
  await tapControls('History');
  const [firstRow, secondRow] = screen.getAllByTestId('history-row');
  expect(firstRow).toHaveTextContent(/Newer4 × 1-1\/2 squareToday, .*PASS85.7%/);
  expect(secondRow).toHaveTextContent(/Older/);
});

test.each([
  ['', 'Enter a title.'],
  ['a'.repeat(61), /60 characters or fewer/],
])('the title %j is refused', async (title, expectedMessage) => {
  const services = await renderApp(options);
  await saveWithTitle(title);
  expectTexts('sheet', expectedMessage);
  expect(readStoredTitles(services)).toEqual([]);
});

test('a double tap saves once', async () => {
  const services = await renderApp(options);
  await tapControls('Save');
  await act(async () => {
    fireEvent.press(getControl('Save'));
    fireEvent.press(getControl('Save'));
  });
  expect(readStoredTitles(services)).toHaveLength(1);
});

test('Save without a box says what is missing', async () => {
  await renderApp({ ...options, form: FORMS.noBox });
  await tapControls('Save');
  expectTexts('toast', 'Choose a box first.');
});

test.each(['storage-failure', 'history-unreadable'])(
  '%s shows a toast and keeps the title and the form',
  async (scenario) => {
    const services = await renderApp({ ...options, scenario, records });
    await saveWithTitle('Porch');
    expectTexts('toast', /Couldn’t save/);
    expect(getControl('Title')).toHaveDisplayValue('Porch');
    expectPanelTexts('85.7%');
    expect(readStoredTitles(services)).toEqual(TITLES);
  },
);

test('a full history says what to do', async () => {
  await renderApp({ ...options, records: ['x'.repeat(1_799_900)] });
  await saveWithTitle('Porch');
  expectTexts('toast', /^History is full. Delete calculations/);
});

test('a loaded record keeps following its conductors', async () => {
  await renderApp({ scenario: 'pro', form: FORMS.noItems });
  await tapControls('Add 12/2 cable', 'Add 12/2 cable', 'Add device');
  await saveWithTitle('Hall');
  await tapControls('Reset', 'History', 'Hall', 'Add 10/2 cable');
  expectPanelTexts('21.50 in³', 'FAIL');
});
