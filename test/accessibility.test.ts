import { fireEvent, screen, within } from '@testing-library/react-native';
import isDeepEqual from 'fast-deep-equal';
import { AccessibilityInfo } from 'react-native';
import { AnimatedCircularProgress } from 'react-native-circular-progress';
import { getAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { createRecord } from './fixtures/createRecord';
import { FORMS } from './fixtures/forms';
import {
  advanceTime,
  expectPanelTexts,
  fireControlEvent,
  getControl,
  queryControl,
  readStoredTitles,
  renderApp,
  tapControls,
} from './renderApp';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

describe('screen reader', () => {
  test.each([
    ['a status change', ['Add 12/2 cable'], 'FAIL. Over by 1.50 in³'],
    ['an inline error', ['Change box', 'Use volume'], 'Enter the volume marked on the box.'],
    [
      'a change to the contents',
      ['Increase 12 AWG'],
      expect.stringMatching(/^Needs 20.25 in³. 5\s×\s12\sAWG/),
    ],
    ['a toast', ['Reset'], 'Calculator cleared. Undo is available.'],
  ])('%s is announced', async (_description, names, expectedAnnouncement) => {
    await renderApp({ form: FORMS.pass });
    await tapControls(...names);
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([[expectedAnnouncement]]);
  });

  async function runRowAction(label) {
    const services = await renderApp({ scenario: 'pro', records: [createRecord('Hall')] });
    await tapControls('History');
    const action = getControl('Hall').props.accessibilityActions.find(
      (item) => item.label === label,
    );
    await fireControlEvent('Hall', 'accessibilityAction', {
      nativeEvent: { actionName: action.name },
    });
    return services;
  }

  test('a History row has a Rename action', async () => {
    await runRowAction('Rename');
    expect(getControl('Title')).toHaveDisplayValue('Hall');
  });

  test('a History row has a Delete action', async () => {
    expect(readStoredTitles(await runRowAction('Delete'))).toEqual([]);
  });
});

describe('text size', () => {
  const window = { fontScale: 2 };

  test.each(['empty', 'noItems', 'pass', 'fail'])(
    'the %s panel scales to 130%%',
    async (formName) => {
      await renderApp({ form: FORMS[formName], window });
      const texts = within(screen.getByTestId('summary-panel')).getAllByText(/./);
      expect(new Set(texts.map((text) => text.props.maxFontSizeMultiplier))).toEqual(
        new Set([1.3]),
      );
    },
  );

  test('the form scales to 200% with no line limit', async () => {
    await renderApp({ window });
    expect(screen.getByText('Equipment grounds')).toHaveProp('maxFontSizeMultiplier', 2);
    expect(screen.getByText('Equipment grounds')).not.toHaveProp('numberOfLines');
  });
});

describe('a screen under 700 points high', () => {
  const window = { width: 360, height: 640 };

  test('omits the panel’s bottom row', async () => {
    await renderApp({ form: FORMS.fail, window });
    expect(queryControl('Use suggested box')).toBeNull();
  });

  test('keeps the required volume and "Choose a box"', async () => {
    await renderApp({ form: FORMS.noBox, window });
    expectPanelTexts('Needs 22.50 in³', 'Choose a box');
  });
});

describe.each([
  [false, 200],
  [true, undefined],
])('with Reduce Motion %s', (isMotionReduced, expectedDurationMs) => {
  beforeEach(async () => {
    useReducedMotion.mockReturnValue(isMotionReduced);
    await renderApp({ form: FORMS.pass });
  });

  test(`the bar ${isMotionReduced ? 'jumps' : 'slides'} to its new length`, async () => {
    const getBarStyle = () =>
      getAnimatedStyle(screen.getByTestId('bar-layer', { includeHiddenElements: true }));
    fireEvent.press(getControl('Increase 12 AWG'));
    await advanceTime(100);
    const earlyStyle = getBarStyle();
    await advanceTime(200);
    expect(isDeepEqual(earlyStyle, getBarStyle())).toBe(isMotionReduced);
  });

  test(`the dial’s animation duration is ${expectedDurationMs}`, async () => {
    await tapControls('Details');
    expect(screen.UNSAFE_queryByType(AnimatedCircularProgress)?.props.duration).toBe(
      expectedDurationMs,
    );
  });
});
