import { formatDateTime, isToday } from './timeFormats';

test('formatDateTime pads the day, month, hour and minute', () => {
  expect(formatDateTime(new Date(2027, 0, 8, 9, 2))).toBe('08.01.2027, 09:02');
});

test('isToday is false one millisecond before local midnight', () => {
  expect(isToday(new Date().setHours(0, 0, 0, -1))).toBe(false);
});
