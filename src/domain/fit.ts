import { keyRelation, type KeyRelation } from './keys';
import type { Track } from './records';
import { bpmDelta, denoise, isWithinTolerance, type BpmDelta } from './tempo';
import { compareText, foldForSearch } from './text';

export type Mixable = Pick<Track, 'bpm' | 'camelotKey' | 'energy'>;

/** How well one track follows another. A part is absent where either track lacks its data. */
export interface Fit {
  relation: KeyRelation | undefined;
  delta: BpmDelta | undefined;
  withinTolerance: boolean;
  /** From 0 to 6: up to 3 for key, 2 for tempo and 1 for energy. */
  score: number;
}

export interface Candidate {
  track: Track;
  fit: Fit;
}

const KEY_POINTS: Record<KeyRelation, number> = { same: 3, adjacent: 2, relative: 2, clash: 0 };
const TEMPO_POINTS = 2;

export function fitBetween(from: Mixable, to: Mixable, tolerance: number): Fit {
  const relation = from.camelotKey && to.camelotKey && keyRelation(from.camelotKey, to.camelotKey);
  const delta = from.bpm && to.bpm ? bpmDelta(from.bpm, to.bpm) : undefined;
  const withinTolerance = delta !== undefined && isWithinTolerance(delta, tolerance);
  const score =
    (relation ? KEY_POINTS[relation] : 0) +
    (withinTolerance ? TEMPO_POINTS : 0) +
    (from.energy && to.energy ? 1 - Math.abs(from.energy - to.energy) / 9 : 0);
  return { relation, delta, withinTolerance, score: denoise(score) };
}

function tempoGap({ delta }: Fit): number {
  return delta ? Math.abs(delta.percent) : Number.MAX_VALUE;
}

export function compareFits(a: Fit, b: Fit): number {
  return b.score - a.score || tempoGap(a) - tempoGap(b);
}

/** Best first. The order is total, so the same library always gives the same answer. */
export function compareCandidates(a: Candidate, b: Candidate): number {
  return (
    compareFits(a.fit, b.fit) ||
    compareText(foldForSearch(a.track.title), foldForSearch(b.track.title)) ||
    compareText(a.track.id, b.track.id)
  );
}
