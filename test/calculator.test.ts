import { fireEvent, screen, within } from '@testing-library/react-native';
import { impactAsync, notificationAsync } from 'expo-haptics';

import { createForm } from '../dev/createForm';
import { FORMS } from './fixtures/forms';
import {
  advanceTime,
  expectPanelTexts,
  expectTexts,
  fireControlEvent,
  getControl,
  renderApp,
  restartApp,
  tapControls,
  typeText,
} from './renderApp';

describe('summary panel', () => {
  test.each([
    ['empty', ['Which box are you filling?', 'Choose a box']],
    ['noBox', ['Needs 22.50 in³', 'Choose a box']],
    ['noItems', ['What’s in the box?']],
    ['missingSize', ['Which wire size?', /pick a size for the equipment grounds/]],
    ['pass', ['PASS', '3.00 in³', '1 more 12 AWG wire']],
    ['ringPass', ['PASS', '34.31 in³', '30.30 + 6.00 ring = 36.30 in³']],
    ['fail', ['FAIL', '24.75 in³', '4-11/16 × 1-1/4', '4 × 2-1/8']],
    ['ringFail', ['FAIL', '21.00 + 3.50 ring = 24.50 in³']],
    ['tinyExcess', ['FAIL', '>100%']],
    ['onlyGangedBoxFits', ['Best match · 3 gangs', '1.50 in³ ring']],
    ['onlyRingFits', [/^No standard box fits/, '7.50 in³ ring']],
  ])('shows the %s state', async (formName, expectedTexts) => {
    await renderApp({ form: FORMS[formName] });
    expectPanelTexts(...expectedTexts);
  });

  test('the ring to add to a box that has one is a total', async () => {
    await renderApp({ form: { ...FORMS.onlyRingFits, extensionVolumeIn3: 6 } });
    expectPanelTexts('7.50 in³ total');
  });

  test('a device added first has no verdict until a conductor follows', async () => {
    await renderApp({ form: FORMS.noItems });
    await tapControls('Add device');
    expect(screen.queryByText(/PASS|FAIL/)).toBeNull();
    await tapControls('Add 14/2 cable');
    expectPanelTexts('10.00 in³', 'PASS');
  });
});

describe('form', () => {
  test('clamp, ground and device allowances follow an added 10 AWG cable', async () => {
    await renderApp({ form: FORMS.pass });
    await tapControls('Add 10/2 cable', 'Details');
    expect(getControl('Internal clamps, 2.50 in³')).toBeOnTheScreen();
    expect(getControl('3 equipment grounds, 10 AWG, 2.50 in³')).toBeOnTheScreen();
    expect(getControl('Device 1, 10 AWG, 5.00 in³')).toBeOnTheScreen();
  });

  test('the line under Quick add lists rows that are off screen', async () => {
    await renderApp({ form: FORMS.pass });
    await tapControls('Increase Hickeys', 'Increase Fixture studs', 'Increase Terminal blocks');
    expect(
      screen.getByText(
        '4 × 12 AWG · 2 grounds · 1 device · 1 stud · 1 hickey · 1 terminal block · clamps',
      ),
    ).toBeOnTheScreen();
  });

  test('a device counts at its selected size and width', async () => {
    await renderApp({ form: FORMS.pass });
    await tapControls('10 AWG for Device 1', 'Increase Width in gangs');
    expectPanelTexts('23.50 in³');
  });

  test('a second tap on a selected size makes it automatic', async () => {
    await renderApp({ form: FORMS.pass });
    await tapControls('10 AWG for Device 1', '10 AWG for Device 1');
    expect(getControl('12 AWG for Device 1, automatic')).toBeOnTheScreen();
  });

  test('removing a device removes its allowance', async () => {
    await renderApp({ form: FORMS.pass });
    await tapControls('Remove Device 1');
    expectPanelTexts('13.50 in³');
  });

  test('a selected device size is questioned once a larger cable is added', async () => {
    await renderApp({ form: FORMS.pass });
    await tapControls('12 AWG for Device 1', 'Add 10/2 cable');
    expect(screen.getByText(/^If 10 AWG wire connects to a device/)).toBeOnTheScreen();
  });

  test('device warnings do not affect the status', async () => {
    await renderApp({ form: FORMS.deviceWarnings });
    expect(screen.getByText('Devices take 2 gangs, but this box mounts only 1.')).toBeOnTheScreen();
    expect(screen.getByText(/no 12 AWG conductor is entered/)).toBeOnTheScreen();
    expectPanelTexts('PASS');
  });

  test.each([
    ['Add 12/2 cable', 'Another 12/2 would take a count past 99.'],
    ['Add device', 'A box can have up to 10 devices.'],
  ])('"%s" at the limit says why nothing was added', async (name, expectedMessage) => {
    await renderApp({ form: FORMS.largest });
    await tapControls(name);
    expectTexts('toast', expectedMessage);
  });

  test('a held stepper repeats until it is released', async () => {
    await renderApp();
    await fireControlEvent('Increase 12 AWG', 'longPress');
    await fireControlEvent('Increase 12 AWG', 'pressOut');
    await advanceTime(2000);
    expect(screen.getByText('7 × 12 AWG')).toBeOnTheScreen();
  });

  test('a held stepper stops at its limit without a release', async () => {
    await renderApp({ form: createForm({ conductors: { 12: 97 } }) });
    await fireControlEvent('Increase 12 AWG', 'longPress');
    await tapControls('Decrease 12 AWG');
    expect(screen.getByText('98 × 12 AWG')).toBeOnTheScreen();
  });

  test.each([
    ['cables', /print on the jacket/],
    ['conductors', /Pigtails and wire nuts/],
    ['grounds', /grounding pigtail/],
    ['devices', /each yoke/],
    ['fittings', /molded clamps/],
  ])('a free user can read how to count %s', async (topic, expectedText) => {
    await renderApp();
    await tapControls(`How to count ${topic}`);
    expectTexts('sheet', expectedText);
  });
});

describe('ring sheet', () => {
  test('a ring adds to the box volume', async () => {
    await renderApp({ form: FORMS.fail });
    await tapControls('Add ring or gang');
    await typeText('Ring volume', '5,5');
    await tapControls('Apply');
    expectPanelTexts('21.00 + 5.50 ring = 26.50 in³', 'PASS');
  });

  test('an empty field removes the ring', async () => {
    await renderApp({ form: FORMS.ringPass });
    await tapControls('Add ring or gang');
    await typeText('Ring volume', '');
    await tapControls('Apply');
    expectPanelTexts('30.30 in³', 'FAIL');
  });

  test('invalid text keeps the sheet open with an error', async () => {
    await renderApp({ form: FORMS.fail });
    await tapControls('Add ring or gang');
    await typeText('Ring volume', '501');
    await tapControls('Apply');
    expectTexts('sheet', 'Ring volume must be from 0 to 500 in³.');
  });

  test('changing the gangs clears the previous ring', async () => {
    await renderApp({ form: FORMS.gangedMasonry });
    await tapControls('Add ring or gang', 'Decrease Gangs', 'Apply');
    expectPanelTexts('14.00 in³');
  });

  test('changing the gangs keeps a ring that was just typed', async () => {
    await renderApp({ form: FORMS.gangedMasonry });
    await tapControls('Add ring or gang');
    await typeText('Ring volume', '4');
    await tapControls('Increase Gangs', 'Apply');
    expectPanelTexts('3 × 14.00 + 4.00 ring = 46.00 in³');
  });

  test('gangs multiply a per-gang box', async () => {
    await renderApp({ form: createForm({ boxId: 'device-3x2x3-1-2' }) });
    await tapControls('Add ring or gang', 'Increase Gangs', 'Apply');
    expectPanelTexts('2 × 18.00 = 36.00 in³');
  });
});

describe('actions', () => {
  test('Reset clears the box and the contents', async () => {
    await renderApp({ form: FORMS.ringPass });
    await tapControls('Reset');
    expectPanelTexts('Which box are you filling?');
  });

  test('the next change dismisses the Reset toast', async () => {
    await renderApp({ form: FORMS.ringPass });
    await tapControls('Reset', 'Add 14/2 cable');
    expect(screen.queryByTestId('toast')).toBeNull();
  });

  test('the Reset toast restores the form', async () => {
    await renderApp({ form: FORMS.ringPass });
    await tapControls('Reset');
    fireEvent.press(within(screen.getByTestId('toast')).getByLabelText('Undo'));
    expectPanelTexts('34.31 in³', 'PASS');
  });

  test.each([
    ['empty', 'Choose a box and add what is in it.'],
    ['noItems', 'Add the cables, wires and devices in this box.'],
    ['missingSize', /pick a size/],
  ])('Details in the %s state says what is missing', async (formName, expectedMessage) => {
    await renderApp({ form: FORMS[formName] });
    await tapControls('Details');
    expectTexts('toast', expectedMessage);
  });
});

describe('haptics', () => {
  test('a stepper tap gives a light impact', async () => {
    await renderApp();
    await tapControls('Increase 12 AWG');
    expect(impactAsync.mock.calls).toEqual([['light']]);
  });

  test('only a status change gives a notification', async () => {
    await renderApp({ form: FORMS.pass });
    await tapControls('Increase 12 AWG', 'Increase 12 AWG', 'Decrease 12 AWG');
    expect(notificationAsync.mock.calls).toEqual([['error'], ['success']]);
  });
});

describe('draft', () => {
  test('the form survives a restart for a free user', async () => {
    const services = await renderApp();
    await tapControls('Choose a box', 'Use 18 cubic inches', 'Add 12/2 cable');
    await restartApp(services);
    expectPanelTexts('Custom 18 in³', '6.75 in³');
  });

  test('a failed write shows a toast and keeps the input', async () => {
    await renderApp({ scenario: 'storage-failure' });
    await tapControls('Add 12/2 cable');
    expectTexts('toast', /Couldn’t store your entries/);
    expectPanelTexts('Needs 6.75 in³');
  });

  test('further failed writes show no more toasts', async () => {
    await renderApp({ scenario: 'storage-failure' });
    await tapControls('Add 12/2 cable');
    await advanceTime(10_000);
    await tapControls('Add 12/2 cable');
    expect(screen.queryByTestId('toast')).toBeNull();
  });
});
