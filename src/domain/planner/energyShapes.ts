import { ENERGY_RANGE } from '../records';

export const ENERGY_SHAPES = ['rise', 'peak', 'windDown', 'steady'] as const;

export type EnergyShape = (typeof ENERGY_SHAPES)[number];

const LOW = 3;
const MIDDLE = 5;
const HIGH = 9;
const PEAK_AT = 0.7;

function between(from: number, to: number, progress: number): number {
  return from + (to - from) * progress;
}

/** The energy that a shape asks for at `progress` (0 to 1) through a set that opens at `first`. */
export function targetEnergy(shape: EnergyShape, progress: number, first = MIDDLE): number {
  const top = Math.min(ENERGY_RANGE.max, Math.max(HIGH, first + 1));
  const bottom = Math.max(ENERGY_RANGE.min, Math.min(LOW, first - 1));
  switch (shape) {
    case 'rise':
      return between(first, top, progress);
    case 'peak':
      return progress <= PEAK_AT
        ? between(first, top, progress / PEAK_AT)
        : between(top, MIDDLE, (progress - PEAK_AT) / (1 - PEAK_AT));
    case 'windDown':
      return between(first, bottom, progress);
    case 'steady':
      return first;
  }
}
