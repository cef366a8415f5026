import { formatRecordDate } from './formatDates';

const now = new Date(2027, 0, 9, 10, 0);

test('a record from today shows its time', () => {
  expect(formatRecordDate(new Date(2027, 0, 9, 9, 12), now)).toMatch(/^Today, 9:12\sAM$/);
});

test('a record from before midnight shows its date', () => {
  expect(formatRecordDate(new Date(2027, 0, 8, 23, 59), now)).toBe('Jan 8, 2027');
});
