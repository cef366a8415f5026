import { FORMS } from '../../../test/fixtures/forms';
import { evaluateForm } from '../evaluateForm';
import { createReport } from './createReport';

const createFormReport = (form, title) =>
  createReport(evaluateForm(form), title, new Date(2027, 0, 9));

test.each([
  'Hall light',
  'Jan 9, 2027',
  '2023 NEC 314.16',
  '4 × 1-1/2 square',
  '21.00 in³',
  'FAIL',
  '117.9%',
  'Internal clamps',
  '314.16(B)(2)',
  'Minimum volume needed: 24.75 in³',
  '4-11/16 × 1-1/4 square',
  '4 × 2-1/8 square',
  'official code book',
])('a FAIL report contains "%s"', (expectedText) => {
  expect(createFormReport(FORMS.fail, 'Hall light').html).toContain(expectedText);
});

test('a PASS report has no minimum volume', () => {
  expect(createFormReport(FORMS.pass).html).not.toContain('Minimum volume');
});

test('a report gives the total with all grounds together', () => {
  expect(createFormReport(FORMS.isolatedGrounds).html).toContain('the total is 12.94 in³');
});

test('a report warns if the box cannot mount the devices', () => {
  expect(createFormReport(FORMS.deviceWarnings).html).toContain('this box mounts only 1');
});

test('markup in a title is escaped everywhere', () => {
  const { html } = createFormReport(FORMS.pass, '<b>Bath & "hall" 1/2</b>');
  expect(html).toContain('<h1>&lt;b&gt;Bath &amp; &quot;hall&quot; 1/2&lt;/b&gt;</h1>');
  expect(html).not.toContain('<b>Bath');
});

test('a result without a verdict has no report', () => {
  expect(() => createFormReport(FORMS.noBox)).toThrow('result.status=empty');
});

test.each([
  ['Kitchen island', 'Kitchen island.pdf'],
  [undefined, '4 × 1-1_2 square, Jan 9, 2027.pdf'],
  ['<b>Bath & "hall" 1/2</b>', 'b Bath & hall 1_2 _b.pdf'],
  ['../../notes', '_.._notes.pdf'],
  ['Unit #4: 50% [east]?', 'Unit 4 50 east.pdf'],
  ['Baño 浴室', 'Baño 浴室.pdf'],
  ['...', 'Box fill report.pdf'],
])('the title %j gives the file name %j', (title, expectedFileName) => {
  expect(createFormReport(FORMS.pass, title).fileName).toBe(expectedFileName);
});
