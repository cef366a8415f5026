import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Dimensions, Modal } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { matchPrefix } from './matchPrefix';
import { createFakeServices } from '../dev/createFakeServices';
import { App } from '../src/App';
import { STORAGE_KEYS } from '../src/storage/storageKeys';

/** Longer than a navigation transition, and shorter than a toast. */
export const TRANSITION_MS = 700;

beforeEach(() => {
  jest.useFakeTimers();
});

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets pending promises resolve, and then the transition that they started. */
async function waitForIdle() {
  await advanceTime(0);
  await advanceTime(TRANSITION_MS);
}

export function createServices({ scenario = 'free', form, records } = {}) {
  const services = createFakeServices(scenario, { sharePdf: jest.fn(async () => {}) });
  const { values } = services.storage;
  if (form) values.set(STORAGE_KEYS.draft, JSON.stringify({ form, recordId: null }));
  if (records) values.set(STORAGE_KEYS.history, JSON.stringify(records));
  return services;
}

/** Renders the real `<App>` with the fakes from dev/, and returns them. */
export async function renderApp({ window, services, ...serviceOptions } = {}) {
  const appServices = services ?? createServices(serviceOptions);
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1, ...window } });
  render(<App services={appServices} />);
  await waitForIdle();
  return appServices;
}

export async function restartApp(services) {
  screen.unmount();
  await renderApp({ services });
}

/** An open sheet covers everything else. */
function getTopLayer() {
  const [modal] = screen.UNSAFE_queryAllByType(Modal);
  return modal ? within(modal) : screen;
}

export function queryControl(name) {
  return getTopLayer().queryAllByLabelText(matchPrefix(name)).at(-1) ?? null;
}

/** The topmost control whose accessible name starts with `name`. */
export function getControl(name) {
  return getTopLayer().getAllByLabelText(matchPrefix(name)).at(-1);
}

export async function fireControlEvent(name, eventName, ...eventArguments) {
  fireEvent(getControl(name), eventName, ...eventArguments);
  await waitForIdle();
}

export async function tapControls(...names) {
  for (const name of names) await fireControlEvent(name, 'press');
}

export function tapRepeatedly(name, tapCount) {
  return tapControls(...Array(tapCount).fill(name));
}

export function typeText(name, text) {
  return fireControlEvent(name, 'changeText', text);
}

/** Pans the History row with `title`, up to the final gesture event given. */
export async function swipeRow(title, { translationX, state = State.END }) {
  fireGestureHandler(getByGestureTestId(`swipe-${title}`), [
    { state: State.ACTIVE },
    { state, translationX },
  ]);
  await waitForIdle();
}

/** Asserts that the element with `testID` has a text element equal to each of `expectedTexts`. */
export function expectTexts(testID, ...expectedTexts) {
  for (const text of expectedTexts)
    expect(within(screen.getByTestId(testID)).getAllByText(text)[0]).toBeOnTheScreen();
}

export function expectPanelTexts(...expectedTexts) {
  expectTexts('summary-panel', ...expectedTexts);
}

export function readStoredTitles({ storage }) {
  return JSON.parse(storage.values.get(STORAGE_KEYS.history) ?? '[]').map((record) => record.title);
}
