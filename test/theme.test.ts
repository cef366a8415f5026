import { screen } from '@testing-library/react-native';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useColorScheme } from 'react-native';

import { expectTexts, getControl, renderApp, restartApp, tapControls } from './renderApp';
import { DARK_THEME, LIGHT_THEME } from '../src/theme/themes';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

function expectTheme({ colors }) {
  expect(screen.getByTestId('tab-bar')).toHaveStyle({ backgroundColor: colors.surface });
}

beforeEach(() => {
  useColorScheme.mockReturnValue('light');
});

test.each([
  ['pro', DARK_THEME],
  ['free', LIGHT_THEME],
])('a dark system theme for a %s user', async (scenario, expectedTheme) => {
  useColorScheme.mockReturnValue('dark');
  await renderApp({ scenario });
  expectTheme(expectedTheme);
});

test('Dark opens Pro for a free user', async () => {
  await renderApp();
  await tapControls('Settings', 'Dark');
  expect(getControl('Buy Pro')).toBeOnTheScreen();
});

test('a stored Dark choice is the only theme that a launch applies', async () => {
  const services = await renderApp({ scenario: 'pro' });
  await tapControls('Settings', 'Dark');
  setBackgroundColorAsync.mockClear();
  await restartApp(services);
  expect(setBackgroundColorAsync.mock.calls).toEqual([[DARK_THEME.colors.background]]);
});

test('losing Pro returns to the light theme', async () => {
  await renderApp({ scenario: 'refunded' });
  await tapControls('Settings', 'Dark', 'Restore purchase');
  expectTheme(LIGHT_THEME);
});

test('a failed settings write shows a toast and keeps the choice', async () => {
  await renderApp({ scenario: 'storage-failure' });
  await tapControls('Settings', 'Dark');
  expectTexts('toast', /Couldn’t save the theme/);
  expectTheme(DARK_THEME);
});
