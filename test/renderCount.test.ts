import { FORMS } from './fixtures/forms';
import { renderApp, tapControls } from './renderApp';
import { StepperRow } from '../src/components/common/StepperRow';

jest.mock('../src/components/common/StepperRow', () => ({
  StepperRow: jest.fn(jest.requireActual('../src/components/common/StepperRow').StepperRow),
}));

test('a stepper tap renders only its own row', async () => {
  await renderApp({ form: FORMS.largest });
  StepperRow.mockClear();
  await tapControls('Decrease 12 AWG');
  expect(StepperRow.mock.calls.map(([props]) => props.title)).toEqual(['12 AWG']);
});
