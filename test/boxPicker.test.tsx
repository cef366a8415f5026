import { render, screen } from '@testing-library/react-native';
import * as fc from 'fast-check';

import { assertProperty, formArbitrary } from './arbitraries';
import { FORMS } from './fixtures/forms';
import {
  expectPanelTexts,
  expectTexts,
  getControl,
  renderApp,
  tapControls,
  typeText,
} from './renderApp';
import { BoxRow } from '../src/components/picker/BoxRow';
import { evaluateForm } from '../src/domain/evaluateForm';
import { reduceForm } from '../src/domain/reduceForm';
import { STANDARD_BOXES } from '../src/domain/standardBoxes';

test('18,5 is read as 18.5', async () => {
  await renderApp({ form: FORMS.noBox });
  await tapControls('Choose a box');
  await typeText('Custom volume', '18,5');
  await tapControls('Use volume');
  expectPanelTexts('Custom 18.5 in³', 'FAIL');
});

test.each([
  ['', 'Enter the volume marked on the box.'],
  ['500.01', /at most 500/],
  ['18 1/2', /Enter a decimal number/],
])('%j gets its own inline error', async (text, expectedMessage) => {
  await renderApp();
  await tapControls('Choose a box');
  await typeText('Custom volume', text);
  await tapControls('Use volume');
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a ring does not survive a change to a plastic box', async () => {
  await renderApp({ form: FORMS.ringPass });
  await tapControls('Change box', 'Use 32 cubic inches');
  expectPanelTexts('32.00 in³', 'FAIL');
});

test('boxes have no fit label without contents', async () => {
  await renderApp();
  await tapControls('Choose a box');
  expect(screen.queryByText(/^(Fits|Too small)$/)).toBeNull();
});

test('contents entered first size each box', async () => {
  await renderApp({ form: FORMS.noBox });
  await tapControls('Choose a box');
  expect(screen.getByText('Your contents need 22.50 in³')).toBeOnTheScreen();
  expect(getControl('4 × 1-1/2 square')).toHaveTextContent(/Too small/);
  expect(getControl('4 × 2-1/8 square')).toHaveTextContent(/Fits/);
});

test('a need that is displayed rounded down has its exact figure', async () => {
  await renderApp({ form: FORMS.ringFail });
  await tapControls('Change box');
  expect(screen.getByText('Exactly 27.5625 in³')).toBeOnTheScreen();
});

test('a box that keeps the ring shows its total', async () => {
  await renderApp({ form: FORMS.ringFail });
  await tapControls('Change box');
  expect(getControl('4 × 2-1/8 square')).toHaveTextContent(/33.80 in³ with ring/);
});

test('"Fits" agrees with the status after selecting that box', () => {
  assertProperty(formArbitrary, fc.constantFrom(...STANDARD_BOXES), (form, box) => {
    render(<BoxRow box={box} input={evaluateForm(form).input} />);
    const { status } = evaluateForm(
      reduceForm(form, { type: 'selectBox', choice: { boxId: box.id } }),
    ).result;
    expect(screen.getByText(status === 'pass' ? 'Fits' : 'Too small')).toBeOnTheScreen();
    screen.unmount();
  });
});

test('the picker explains how to count a box', async () => {
  await renderApp();
  await tapControls('Choose a box', 'How to count box volume');
  expectTexts('sheet', /never length × width × depth/);
});
