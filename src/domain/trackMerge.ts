import { findGenre } from './genres';
import { groupBy } from './groupBy';
import type { Library } from './library';
import { matchIndex, type Match } from './matches';
import type { Track, Transition } from './records';
import { compareText } from './text';

export interface Revision<R> {
  record: R;
  /** Only the fields that change. */
  patch: Partial<R>;
}

/**
 * What a merge writes. Playlists, sets, sessions and matches keep the ids that they hold,
 * which `resolveTrackId` leads to the survivor.
 */
export interface MergePlan {
  survivors: Revision<Track>[];
  absorbed: { track: Track; into: string }[];
  transitions: Revision<Transition>[];
}

const FILLED_FIELDS = [
  'bpm',
  'camelotKey',
  'energy',
  'mood',
  'durationSeconds',
  'location',
] as const;

function revise<R extends object>(record: R, values: Partial<R>): Revision<R>[] {
  const changed = Object.entries(values).filter(
    ([field, value]) => value !== undefined && value !== record[field as keyof R],
  );
  return changed.length > 0 ? [{ record, patch: Object.fromEntries(changed) as Partial<R> }] : [];
}

function joinNotes(notes: readonly (string | undefined)[]): string | undefined {
  return Array.from(new Set(notes.filter(Boolean))).join('\n') || undefined;
}

function combineTracks(library: Library, tracks: Track[], between: Match[]): Partial<Track> {
  const filled = FILLED_FIELDS.map((field) => [
    field,
    tracks.find((track) => track[field])?.[field],
  ]);
  const sourceKeys = new Set([
    ...tracks.flatMap((track) => track.mergedKeys ?? []),
    ...tracks.slice(1).flatMap(({ sourceKey = [], location = [] }) => [sourceKey, location].flat()),
  ]);
  return {
    ...Object.fromEntries(filled),
    genreId: tracks.find((track) => findGenre(library, track.genreId))?.genreId,
    // A match between two of the tracks disappears, so its note moves to the track.
    notes: joinNotes([
      ...tracks.map((track) => track.notes),
      ...between.map((match) => match.transition.note),
    ]),
    mergedKeys: sourceKeys.size > 0 ? Array.from(sourceKeys).sort() : undefined,
  };
}

/** Matches that become one pair all get its best priority and every note, whichever is shown. */
function combineMatches(matches: Match[]): Revision<Transition>[] {
  const transitions = matches.map((match) => match.transition);
  const priority = Math.min(...transitions.map((transition) => transition.priority));
  const note = joinNotes(transitions.map((transition) => transition.note));
  return transitions.flatMap((transition) => revise(transition, { priority, note }));
}

/** In each group the smallest id survives, as it would on any other device. */
export function planMerge(library: Library, groups: readonly (readonly Track[])[]): MergePlan {
  const merges = groups.flatMap((group) => {
    const [survivor, ...others] = [...group].sort((a, b) => compareText(a.id, b.id));
    return survivor && others.length > 0 ? { survivor, others } : [];
  });
  const absorbed = merges.flatMap(({ survivor, others }) =>
    others.map((track) => ({ track, into: survivor.id })),
  );

  const successors = new Map(absorbed.map(({ track, into }) => [track.id, into]));
  const pairOf = (...ends: Track[]): string =>
    ends.map(({ id }) => successors.get(id) ?? id).join();
  const matches = Array.from(matchIndex(library).outgoing.values()).flat();
  const byPair = groupBy(matches, ({ from, to }) => pairOf(from, to));

  const survivors = merges.flatMap(({ survivor, others }) => {
    const between = byPair.get(pairOf(survivor, survivor)) ?? [];
    byPair.delete(pairOf(survivor, survivor));
    return revise(survivor, combineTracks(library, [survivor, ...others], between));
  });
  return { survivors, absorbed, transitions: Array.from(byPair.values()).flatMap(combineMatches) };
}
