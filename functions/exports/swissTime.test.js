import { formatSwissTime, getSwissDayStart } from './swissTime.js';

test('formatSwissTime applies summer time', () => {
  expect(formatSwissTime(new Date('2027-03-31T22:30:00Z'))).toBe('2027-04-01 00:30:00');
});

test.each(['2027-01-08', '2027-03-28', '2027-03-29', '2027-10-31', '2027-11-01'])(
  'getSwissDayStart returns local midnight of %s',
  dateString => {
    expect(formatSwissTime(getSwissDayStart(dateString))).toBe(`${dateString} 00:00:00`);
  },
);
