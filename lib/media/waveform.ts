import { clamp } from '@/lib/numbers/clamp';

export const WAVEFORM_BAR_COUNT = 32;

/** About the noise of a quiet room. */
const SILENCE_DECIBELS = -55;

/** Converts decibels relative to full scale to a level from 0 to 1. */
export function convertDecibelsToLevel(decibels = SILENCE_DECIBELS): number {
  return clamp(1 - decibels / SILENCE_DECIBELS, 0, 1);
}

/** Averages `levels` into `WAVEFORM_BAR_COUNT` bars from 0 to 1. */
export function createWaveform(levels: readonly number[]): number[] {
  const levelsPerBar = levels.length / WAVEFORM_BAR_COUNT;
  return Array.from({ length: WAVEFORM_BAR_COUNT }, (_, index) => {
    const barLevels = levels.slice(
      Math.floor(index * levelsPerBar),
      Math.ceil((index + 1) * levelsPerBar),
    );
    const mean = barLevels.reduce((sum, level) => sum + level, 0) / Math.max(barLevels.length, 1);
    return Math.round(mean * 100) / 100;
  });
}
