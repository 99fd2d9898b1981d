export const WAVEFORM_BAR_COUNT = 40;
export const MAX_WAVEFORM_LEVEL = 100;

const SILENCE_DECIBELS = -55;

/** Maps a recorder's metering in dBFS to an integer from 0 to `MAX_WAVEFORM_LEVEL`. */
export function convertDecibelsToLevel(decibels) {
  const fraction = 1 - decibels / SILENCE_DECIBELS;
  return Math.round(Math.min(1, Math.max(0, fraction)) * MAX_WAVEFORM_LEVEL);
}

/** Resamples `levels` to `barCount` averages, scaled so that the loudest is full height. */
export function buildWaveform(levels, barCount = WAVEFORM_BAR_COUNT) {
  const levelsPerBar = levels.length / barCount;
  const averages = Array.from({ length: barCount }, (_, barIndex) => {
    const start = Math.floor(barIndex * levelsPerBar);
    const end = Math.max(start + 1, Math.floor((barIndex + 1) * levelsPerBar));
    return levels.slice(start, end).reduce((sum, level) => sum + level, 0) / (end - start);
  });
  const peak = Math.max(1, ...averages);
  return averages.map(average => Math.round((average / peak) * MAX_WAVEFORM_LEVEL));
}
