import { WAVEFORM_BAR_COUNT, buildWaveform, convertDecibelsToLevel } from './waveform.js';

const repeatLevel = (level, count) => Array(count).fill(level);

test.each([
  [-Infinity, 0],
  [-160, 0],
  [-27.5, 50],
  [0, 100],
  [3, 100],
])('%d dBFS is level %d', (decibels, expectedLevel) => {
  expect(convertDecibelsToLevel(decibels)).toBe(expectedLevel);
});

test.each([1, 1500])('a quiet and a loud half of %d levels each keep their proportions', count => {
  const waveform = buildWaveform([...repeatLevel(10, count), ...repeatLevel(40, count)]);

  expect(waveform).toEqual([
    ...repeatLevel(25, WAVEFORM_BAR_COUNT / 2),
    ...repeatLevel(100, WAVEFORM_BAR_COUNT / 2),
  ]);
});

test('a recording without levels has a flat waveform', () => {
  expect(buildWaveform([])).toEqual(repeatLevel(0, WAVEFORM_BAR_COUNT));
});
