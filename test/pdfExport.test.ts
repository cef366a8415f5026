import { act, fireEvent } from '@testing-library/react-native';

import { createRecord } from './fixtures/createRecord';
import { FORMS } from './fixtures/forms';
import { expectTexts, getControl, renderApp, tapControls, typeText } from './renderApp';

async function exportFileName({ pdfExporter }) {
  await tapControls('Details', 'Export PDF');
  return pdfExporter.sharePdf.mock.lastCall[0].fileName;
}

test('a free user gets the Pro screen', async () => {
  const { pdfExporter } = await renderApp({ form: FORMS.pass });
  await tapControls('Details', 'Export PDF');
  expect(getControl('Buy Pro')).toBeOnTheScreen();
  expect(pdfExporter.sharePdf).not.toHaveBeenCalled();
});

test('a loaded record names the PDF', async () => {
  const services = await renderApp({ scenario: 'pro', records: [createRecord('Hall')] });
  await tapControls('History', 'Hall');
  expect(await exportFileName(services)).toBe('Hall.pdf');
});

test('a record that was just saved names the PDF', async () => {
  const services = await renderApp({ scenario: 'pro', form: FORMS.pass });
  await tapControls('Save');
  await typeText('Title', 'Porch');
  await tapControls('Save');
  expect(await exportFileName(services)).toBe('Porch.pdf');
});

test('a changed record is named after the box and the date', async () => {
  jest.setSystemTime(new Date(2027, 0, 9, 12));
  const services = await renderApp({ scenario: 'pro', records: [createRecord('Hall')] });
  await tapControls('History', 'Hall', 'Increase 12 AWG');
  expect(await exportFileName(services)).toBe('4 × 1-1_2 square, Jan 9, 2027.pdf');
});

test('a double tap exports once', async () => {
  const { pdfExporter } = await renderApp({ scenario: 'pro', form: FORMS.pass });
  await tapControls('Details');
  await act(async () => {
    fireEvent.press(getControl('Export PDF'));
    fireEvent.press(getControl('Export PDF'));
  });
  expect(pdfExporter.sharePdf).toHaveBeenCalledTimes(1);
});

test('a failed export shows a toast and can be repeated', async () => {
  await renderApp({ scenario: 'pdf-failure', form: FORMS.pass });
  await tapControls('Details', 'Export PDF');
  expectTexts('toast', 'Couldn’t export the PDF. Try again.');
  expect(getControl('Export PDF')).toBeEnabled();
});
