import { findGenre } from '@/domain/genres';
import type { Library } from '@/domain/library';
import type { Track } from '@/domain/records';
import { COLUMN_FIELDS, type ColumnField } from '@/formats/reading';
import type { TrackItem } from './contents';

type TrackDetails = Partial<Pick<TrackItem, ColumnField>>;
type Analysis = Pick<Track, 'bpm' | 'camelotKey'>;

/** What rows would add to a known track, and where they disagree with it. */
export interface TrackChanges {
  fill?: TrackDetails;
  changed?: Analysis;
  movedTo?: string;
}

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

function emptyFieldsFilled(
  library: Library,
  stored: Track,
  rows: readonly TrackItem[],
): TrackDetails | undefined {
  // The track's own file describes it better than another copy does.
  const own = rows.filter(({ location }) => location && location === stored.location);
  const details = detailsFrom([...own, ...rows], stored);
  if (findGenre(library, stored.genreId)) delete details.genre;
  return Object.keys(details).length > 0 ? details : undefined;
}

/** The value that the rows give, where the track has another and no row agrees with it. */
function changedValue<Field extends keyof Analysis | 'location'>(
  stored: Track,
  rows: readonly Pick<Track, Field>[],
  field: Field,
): Track[Field] | undefined {
  const ours = stored[field];
  if (ours === undefined || rows.some((row) => row[field] === ours)) return undefined;
  return rows.find((row) => row[field] !== undefined)?.[field];
}

function changedAnalysis(stored: Track, rows: readonly TrackItem[]): Analysis | undefined {
  const bpm = changedValue(stored, rows, 'bpm');
  const camelotKey = changedValue(stored, rows, 'camelotKey');
  if (!bpm && !camelotKey) return undefined;
  return { ...(bpm && { bpm }), ...(camelotKey && { camelotKey }) };
}

export function changesTo(
  library: Library,
  stored: Track,
  rows: readonly TrackItem[],
): TrackChanges {
  return {
    fill: emptyFieldsFilled(library, stored, rows),
    changed: changedAnalysis(stored, rows),
    movedTo: changedValue(stored, rows, 'location'),
  };
}
