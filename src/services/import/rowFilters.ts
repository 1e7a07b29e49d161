import { foldForSearch } from '@/domain/text';
import type { TrackItem } from './contents';
import type { PlannedRow } from './plan';

export const ROW_FILTERS = {
  all: () => true,
  new: ({ status }) => status === 'new',
  duplicate: ({ status, link }) => status === 'repeat' || link.twin !== undefined,
  changed: ({ planned }) => planned?.changes?.changed !== undefined,
  adjusted: ({ link }) => !!link.track.adjusted?.length,
  unticked: ({ status }) => status === 'unticked',
} satisfies Record<string, (row: PlannedRow) => boolean>;

export type RowFilter = keyof typeof ROW_FILTERS;

export function countRows(rows: readonly PlannedRow[], filter: RowFilter): number {
  const passes: (row: PlannedRow) => boolean = ROW_FILTERS[filter];
  return rows.reduce((count, row) => (passes(row) ? count + 1 : count), 0);
}

const folded = new WeakMap<TrackItem, string>();

function searchText(track: TrackItem): string {
  const text =
    folded.get(track) ?? foldForSearch([track.title, track.artist, track.genre].join('\n'));
  folded.set(track, text);
  return text;
}

export function findRows(
  rows: readonly PlannedRow[],
  filter: RowFilter,
  query: string,
): readonly PlannedRow[] {
  const words = foldForSearch(query).match(/\S+/g) ?? [];
  if (filter === 'all' && words.length === 0) return rows;
  return rows
    .filter(ROW_FILTERS[filter])
    .filter(({ link }) => words.every((word) => searchText(link.track).includes(word)));
}
