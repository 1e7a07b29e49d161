import { fitBetween, type Fit } from './fit';
import { derived, liveRecords, type Library } from './library';
import { findMatch } from './matches';
import type { DjSet, SetStep } from './records';
import { compareText } from './text';
import { trackRef, type TrackFacts, type TrackRef } from './tracks';

/** How many tracks the generator can be asked for, the start track included. */
export const SET_LENGTH_RANGE = { min: 2, max: 60 } as const;

/** What a track of unknown length counts for in a set's running time. */
export const ASSUMED_TRACK_SECONDS = 300;

/** A step before its place in a set has made it Manual or Auto. */
export type LooseStep = Pick<SetStep, 'trackId' | 'note'> & Partial<Pick<SetStep, 'id' | 'origin'>>;

/** A step with its track, and the transition that leads to it from the step before. */
export interface PlacedStep<Step extends LooseStep = SetStep> {
  step: Step;
  ref: TrackRef;
  arrival: Arrival | undefined;
}

export interface Arrival {
  from: TrackRef;
  origin: SetStep['origin'];
  fit: Fit;
}

export interface SetSummary {
  tracks: number;
  transitions: number;
  proven: number;
  /** Absent when no track has a length, and `estimated` when only some have. */
  runningTime: { seconds: number; estimated: boolean } | undefined;
}

/** Most recently changed first. */
export const savedSets = derived<readonly DjSet[]>(['set'], (library) =>
  liveRecords(library, 'set').sort(
    (a, b) => compareText(b.updatedAt, a.updatedAt) || compareText(a.id, b.id),
  ),
);

function originOf(
  library: Library,
  from: TrackRef,
  to: TrackRef,
  step: LooseStep,
): SetStep['origin'] {
  // A deleted track hides its matches, so the label beside it stays as it was saved.
  if (from.state !== 'live' || to.state !== 'live') return step.origin ?? 'auto';
  return findMatch(library, from.track.id, to.track.id) ? 'manual' : 'auto';
}

/** A step is Manual while a saved match leads to it from the step before. */
export function placeSteps<Step extends LooseStep>(
  library: Library,
  steps: readonly Step[],
  tolerance: number,
): PlacedStep<Step>[] {
  let from: TrackRef | undefined;
  return steps.map((step) => {
    const ref = trackRef(library, step.trackId);
    const arrival = from && {
      from,
      origin: originOf(library, from, ref, step),
      fit: fitBetween(from.track, ref.track, tolerance),
    };
    from = ref;
    return { step, ref, arrival };
  });
}

export function playingSeconds(track: TrackFacts): number {
  return track.durationSeconds ?? ASSUMED_TRACK_SECONDS;
}

export function totalSeconds(tracks: readonly TrackFacts[]): number {
  return tracks.reduce((sum, track) => sum + playingSeconds(track), 0);
}

export function summarizeSet(steps: readonly PlacedStep<LooseStep>[]): SetSummary {
  const tracks = steps.map(({ ref }) => ref.track);
  const timed = tracks.filter((track) => track.durationSeconds !== undefined).length;
  return {
    tracks: tracks.length,
    transitions: Math.max(0, tracks.length - 1),
    proven: steps.filter(({ arrival }) => arrival?.origin === 'manual').length,
    runningTime:
      timed > 0 ? { seconds: totalSeconds(tracks), estimated: timed < tracks.length } : undefined,
  };
}

/** An unproven transition, which leads to step `at`. */
export interface Rehearsal {
  at: number;
  from: TrackFacts;
  to: TrackFacts;
  fit: Fit;
}

/** The unproven transitions that could be saved as matches. */
export function toRehearse(steps: readonly PlacedStep<LooseStep>[]): Rehearsal[] {
  return steps.flatMap(({ ref, arrival }, at) =>
    arrival?.origin === 'auto' &&
    arrival.from.state === 'live' &&
    ref.state === 'live' &&
    arrival.from.track !== ref.track
      ? [{ at, from: arrival.from.track, to: ref.track, fit: arrival.fit }]
      : [],
  );
}
