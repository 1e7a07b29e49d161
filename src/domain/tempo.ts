export const BPM_RANGE = { min: 20, max: 300 } as const;
export const TOLERANCE_RANGE = { min: 0, max: 50 } as const;
export const DEFAULT_TOLERANCE = 6;

export interface BpmDelta {
  /** Signed, and taken against the outgoing tempo times `ratio`. */
  percent: number;
  ratio: 0.5 | 1 | 2;
}

/** Drops floating-point noise, so that 120 → 127.2 is exactly 6% and equal scores tie. */
export function denoise(value: number): number {
  return Math.round(value * 1e9) / 1e9;
}

export function bpmDelta(from: number, to: number): BpmDelta {
  // The deltas to a tempo and to its double are equal at 4/3 of it, and to its half at 2/3.
  const thirds = denoise((3 * to) / from);
  const ratio = thirds > 4 ? 2 : thirds < 2 ? 0.5 : 1;
  return { percent: denoise((to / (from * ratio) - 1) * 100), ratio };
}

export function isWithinTolerance(delta: BpmDelta, tolerance: number): boolean {
  return Math.abs(delta.percent) <= tolerance;
}

export function roundBpm(bpm: number): number {
  return Math.round(denoise(bpm * 10)) / 10;
}

/** A number as people type it, with a decimal point or comma. */
export function readDecimal(text: string): number | undefined {
  const number = text.trim().replace(',', '.');
  return /^\d+(\.\d*)?$/.test(number) ? Number(number) : undefined;
}
