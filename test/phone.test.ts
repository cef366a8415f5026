import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import {
  BackHandler,
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StatusBar,
  StyleSheet,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FORMS } from './fixtures/forms';
import {
  advanceTime,
  expectPanelTexts,
  getControl,
  renderApp,
  tapControls,
  typeText,
} from './renderApp';

function listAncestors(element, type) {
  if (!element.parent) return [];
  return [
    ...(element.parent.type === type ? [element.parent] : []),
    ...listAncestors(element.parent, type),
  ];
}

describe('safe areas', () => {
  beforeEach(async () => {
    useSafeAreaInsets.mockReturnValue({ top: 47, bottom: 34, left: 0, right: 0 });
    await renderApp({ form: FORMS.pass });
  });

  test.each(['Calculator', 'History', 'Settings', 'Details', 'Change box', 'Go Pro'])(
    'the screen behind "%s" starts under the status bar',
    async (name) => {
      await tapControls(name);
      expect(screen.getByTestId('top-inset')).toHaveStyle({ height: 47 });
    },
  );

  test.each([
    ['Calculator', 'tab-bar'],
    ['Details', 'footer'],
    ['Go Pro', 'footer'],
    ['Add ring or gang', 'sheet'],
  ])('after "%s" the %s clears the home indicator', async (name, testID) => {
    await tapControls(name);
    expect(screen.getByTestId(testID)).toHaveStyle({ paddingBottom: 34 });
  });
});

test.each([
  [['Calculator'], 'light-content'],
  [['Details'], 'light-content'],
  [['Change box'], 'dark-content'],
  [['History'], 'dark-content'],
  [['Settings', 'Dark'], 'light-content'],
])('after %j the status bar is %s', async (names, expectedStyle) => {
  await renderApp({ scenario: 'pro', form: FORMS.pass });
  await tapControls(...names);
  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(expectedStyle);
});

describe.each([
  ['Custom volume', 'Change box', 'Use volume', 'decimal-pad'],
  ['Ring volume', 'Add ring or gang', 'Apply', 'decimal-pad'],
  ['Title', 'Save', 'Save', undefined],
])('the %s field', (fieldName, openerName, buttonName, expectedKeyboardType) => {
  beforeEach(async () => {
    await renderApp({ scenario: 'pro', form: FORMS.pass });
    await tapControls(openerName);
  });

  test('has the keyboard that it needs', () => {
    expect(getControl(fieldName).props.keyboardType).toBe(expectedKeyboardType);
  });

  test('and its button avoid the keyboard', () => {
    for (const name of [fieldName, buttonName]) {
      const { behavior, enabled = true } = listAncestors(getControl(name), KeyboardAvoidingView)[0]
        .props;
      expect({ behavior, enabled }).toEqual({ behavior: 'padding', enabled: true });
    }
  });

  test('has a button whose first tap no ScrollView takes', () => {
    const scrollViews = listAncestors(getControl(buttonName), ScrollView);
    expect(
      scrollViews.filter(({ props }) => props.keyboardShouldPersistTaps !== 'handled'),
    ).toHaveLength(0);
  });
});

describe('Android Back', () => {
  test('closes a sheet', async () => {
    await renderApp({ form: FORMS.pass });
    await tapControls('Add ring or gang');
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    expect(screen.queryByTestId('sheet')).toBeNull();
  });

  test.each(['Change box', 'Details', 'Go Pro'])('closes the screen behind "%s"', async (name) => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderApp({ form: FORMS.pass });
    await tapControls(name);
    await act(async () => addListener.mock.lastCall[1]());
    await advanceTime(1000);
    expectPanelTexts('PASS');
  });
});

describe('a tap outside a sheet', () => {
  const pressScrim = () =>
    fireEvent(screen.getByTestId('scrim', { includeHiddenElements: true }), 'responderRelease');

  beforeEach(async () => {
    await renderApp({ form: FORMS.pass });
    await tapControls('Add ring or gang');
  });

  test('closes it', () => {
    pressScrim();
    expect(screen.queryByTestId('sheet')).toBeNull();
  });

  test('keeps typed text', async () => {
    await typeText('Ring volume', '6');
    pressScrim();
    expect(within(screen.getByTestId('sheet')).getByDisplayValue('6')).toBeOnTheScreen();
  });
});

test.each(['Add 12/2 cable', 'Details', 'Internal clamps'])(
  '"%s" has a pressed state',
  async (name) => {
    await renderApp();
    const restingStyle = StyleSheet.flatten(getControl(name).props.style);
    fireEvent(getControl(name), 'responderGrant', {
      persist() {},
      nativeEvent: {},
      currentTarget: { measure() {} },
    });
    expect(StyleSheet.flatten(getControl(name).props.style)).not.toEqual(restingStyle);
  },
);

test('a rejected haptic does not affect the tap', async () => {
  impactAsync.mockRejectedValueOnce(new Error('Haptics are not supported'));
  await renderApp();
  await tapControls('Add 12/2 cable');
  expectPanelTexts('Needs 6.75 in³');
});
