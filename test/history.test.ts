import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

import { createRecord } from './fixtures/createRecord';
import {
  advanceTime,
  createServices,
  expectPanelTexts,
  expectTexts,
  fireControlEvent,
  getControl,
  queryControl,
  readStoredTitles,
  renderApp,
  swipeRow,
  tapControls,
  typeText,
} from './renderApp';

const TITLES = ['Attic', 'Bath', 'Cellar', 'Den'];
const records = TITLES.map((title) => createRecord(title));

async function openHistory(options) {
  const services = await renderApp({ scenario: 'pro', records, ...options });
  await tapControls('History');
  return services;
}

describe('list', () => {
  test('an empty history says so', async () => {
    await openHistory({ records: [] });
    expect(screen.getByText('No saved calculations yet.')).toBeOnTheScreen();
  });

  test('the locked preview links to Pro', async () => {
    await openHistory({ scenario: 'free', records: [] });
    expect(screen.getAllByText('Example')).toHaveLength(3);
    await tapControls('See Cubicwire Pro');
    expect(getControl('Buy Pro')).toBeOnTheScreen();
  });

  test('Retry loads a history that could not be read', async () => {
    const { storage } = await openHistory({ scenario: 'history-unreadable' });
    storage.unreadableKeys = [];
    await tapControls('Retry');
    expect(screen.getAllByTestId('history-row')).toHaveLength(4);
  });

  test('an invalid record is reported beside the valid ones', async () => {
    await openHistory({ records: [{}, ...records] });
    expect(screen.getByText(/Some saved data couldn’t be read/)).toBeOnTheScreen();
    expect(screen.getAllByTestId('history-row')).toHaveLength(4);
  });

  test('1,000 records mount only the first rows', async () => {
    await openHistory({ records: Array.from({ length: 1000 }, () => createRecord('Box')) });
    expect(screen.getAllByTestId('history-row').length).toBeLessThan(50);
  });

  test('a long press renames', async () => {
    const services = await openHistory();
    await fireControlEvent('Bath', 'longPress');
    await typeText('Title', 'Main bath');
    await tapControls('Rename');
    expect(readStoredTitles(services)).toEqual(['Attic', 'Main bath', 'Cellar', 'Den']);
  });
});

describe('deleting', () => {
  test.each([
    ['a long swipe deletes', -250, State.END, ['Attic', 'Cellar', 'Den']],
    ['a short swipe does not delete', -100, State.END, TITLES],
    ['a long swipe that the system interrupts does not delete', -250, State.CANCELLED, TITLES],
  ])('%s', async (_description, translationX, state, expectedTitles) => {
    const services = await openHistory();
    await swipeRow('Bath', { translationX, state });
    expect(readStoredTitles(services)).toEqual(expectedTitles);
  });

  test('several quick deletes are undone one by one, each to its index', async () => {
    const services = await openHistory();
    await tapControls('Delete Bath', 'Delete Den', 'Delete Attic', 'Undo');
    expect(readStoredTitles(services)).toEqual(['Attic', 'Cellar']);
    await tapControls('Undo', 'Undo');
    expect(readStoredTitles(services)).toEqual(TITLES);
  });

  test('Undo is no longer offered after the toast expires', async () => {
    await openHistory();
    await tapControls('Delete Bath', 'Delete Den');
    await advanceTime(8000);
    expect(queryControl('Undo')).toBeNull();
  });

  test('a backup can be erased when no record is left', async () => {
    const services = createServices({ scenario: 'pro' });
    services.storage.values.set('history.v1.backup.0', '[{');
    await renderApp({ services });
    await tapControls('Settings', 'Delete all calculations', 'Delete all');
    expect(services.storage.values.has('history.v1.backup.0')).toBe(false);
  });

  test('a failed delete keeps the row', async () => {
    await openHistory({ scenario: 'storage-failure' });
    await tapControls('Delete Bath');
    expectTexts('toast', /Couldn’t delete/);
    expect(getControl('Bath')).toBeOnTheScreen();
  });

  test('Undo returns after another toast has covered it', async () => {
    const services = await openHistory();
    await tapControls('Delete Bath', 'Calculator', 'Details');
    await advanceTime(5000);
    await tapControls('History', 'Undo');
    expect(readStoredTitles(services)).toEqual(TITLES);
  });

  test('a failed undo can be retried at any later time', async () => {
    const services = await openHistory();
    await tapControls('Delete Bath');
    services.storage.unwritableKeys = ['history.v1'];
    await tapControls('Undo');
    await advanceTime(60_000);
    services.storage.unwritableKeys = [];
    await tapControls('Retry');
    expect(readStoredTitles(services)).toEqual(TITLES);
  });

  test.each([
    ['Cancel', TITLES],
    ['Delete all', []],
  ])('"%s" in the delete-all sheet leaves %j', async (name, expectedTitles) => {
    const services = await renderApp({ scenario: 'pro', records });
    await tapControls('Settings', 'Delete all calculations');
    expectTexts('sheet', 'Delete 4 calculations?');
    await tapControls(name);
    expect(readStoredTitles(services)).toEqual(expectedTitles);
  });
});

describe('after Pro is lost', () => {
  beforeEach(async () => {
    await renderApp({ scenario: 'refunded', records });
    await tapControls('Settings', 'Restore purchase', 'History');
  });

  test('a record still opens', async () => {
    await tapControls('Bath');
    expectPanelTexts('85.7%');
  });

  test('a record cannot be deleted', () => {
    expect(queryControl('Delete Bath')).toBeNull();
    expect(getControl('Bath').props.accessibilityActions).toBeUndefined();
  });

  test('a record cannot be renamed', async () => {
    await fireControlEvent('Bath', 'longPress');
    expect(queryControl('Title')).toBeNull();
  });

  test('delete-all is disabled', async () => {
    await tapControls('Settings');
    expect(getControl('Delete all calculations')).toBeDisabled();
  });

  test('Save opens Pro', async () => {
    await tapControls('Bath', 'Save');
    expect(getControl('Buy Pro')).toBeOnTheScreen();
  });
});
