import type { Pacer } from './pacer';

/** Paces one stage of longer work, which fills the progress bar between two fractions. */
export function stage(pace: Pacer, from: number, to: number): Pacer {
  return (fraction) => pace(from + (to - from) * fraction);
}
