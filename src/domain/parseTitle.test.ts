import { parseTitle } from './parseTitle';

test('trims the text', () => {
  expect(parseTitle('  Hall  ')).toEqual({ title: 'Hall' });
});

test('refuses blank text', () => {
  expect(parseTitle('   ')).toEqual({ errorMessage: 'Enter a title.' });
});

test('counts an emoji as one of the 60 characters', () => {
  expect(parseTitle('💡'.repeat(60))).toEqual({ title: '💡'.repeat(60) });
});

test('refuses 61 characters', () => {
  expect(parseTitle('a'.repeat(61))).toEqual({
    errorMessage: 'Use 60 characters or fewer. This has 61.',
  });
});
