import { createLogicalClock } from './logicalClock.js';

test('a timestamp is the server time in whole milliseconds', () => {
  expect(createLogicalClock(() => 5000.5).createTimestamp()).toBe(5000);
});

test('timestamps increase when the time goes back', () => {
  const timesMs = [5000, 1000];
  const clock = createLogicalClock(() => timesMs.shift());

  expect([clock.createTimestamp(), clock.createTimestamp()]).toEqual([5000, 5001]);
});

test('a timestamp exceeds one observed from a faster clock', () => {
  const clock = createLogicalClock(() => 5000);

  clock.observeTimestamp(9000);

  expect(clock.createTimestamp()).toBe(9001);
});
