import { findGenre } from '@/domain/genres';
import type { Library } from '@/domain/library';
import type { Track } from '@/domain/records';
import { COLUMN_FIELDS, type ColumnField } from '@/formats/reading';
import type { TrackItem } from './contents';

export type TrackDetails = Partial<Pick<TrackItem, ColumnField>>;
export type Analysis = Pick<Track, 'bpm' | 'camelotKey'>;

/** For each detail that `known` lacks, the first value that one of the rows has. */
export function detailsFrom(rows: readonly TrackItem[], known: TrackDetails = {}): TrackDetails {
  const details: Record<string, unknown> = {};
  for (const row of rows) {
    for (const field of COLUMN_FIELDS) {
      if (row[field] && known[field] === undefined) details[field] ??= row[field];
    }
  }
  return details;
}

const unlessEmpty = <T extends object>(fields: T): T | undefined =>
  Object.keys(fields).length > 0 ? fields : undefined;

export function emptyFieldsFilled(
  library: Library,
  stored: Track,
  rows: readonly TrackItem[],
): TrackDetails | undefined {
  const details = detailsFrom(rows, stored);
  if (findGenre(library, stored.genreId)) delete details.genre;
  return unlessEmpty(details);
}

/** The BPM and key that the rows give, where the track has another and no row agrees with it. */
export function changedAnalysis(stored: Track, rows: readonly TrackItem[]): Analysis | undefined {
  const changed: Record<string, unknown> = {};
  for (const field of ['bpm', 'camelotKey'] as const) {
    if (stored[field] === undefined || rows.some((row) => row[field] === stored[field])) continue;
    const value = rows.find((row) => row[field] !== undefined)?.[field];
    if (value !== undefined) changed[field] = value;
  }
  return unlessEmpty(changed);
}
