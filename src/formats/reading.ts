import type { Timestamp } from '@/domain/time';
import type { Collection } from './collection';
import type { Pacer, Progress } from './pacer';

export type FileFormat =
  'audio' | 'rekordbox' | 'traktor' | 'virtualDj' | 'serato' | 'm3u' | 'cue' | 'table';

export const COLUMN_FIELDS = [
  'title',
  'artist',
  'bpm',
  'camelotKey',
  'energy',
  'genre',
  'mood',
  'notes',
  'durationSeconds',
  'location',
] as const;

export type ColumnField = (typeof COLUMN_FIELDS)[number];

export interface ColumnAnswer {
  /** What each column holds. One of them must be the title. */
  fields: readonly (ColumnField | undefined)[];
  hasHeader: boolean;
}

export type DateOrder = 'dayFirst' | 'monthFirst';

/** What only the user can settle. The file is then read again with the answer. */
export type Question =
  | { topic: 'columns'; rows: string[][]; suggested: ColumnAnswer }
  | ({ topic: 'dateOrder'; text: string } & Record<DateOrder, Timestamp>);

export interface Answers {
  columns?: ColumnAnswer;
  dateOrder?: DateOrder;
}

export interface ReadOptions extends Progress {
  answers?: Answers;
}

/** What each reader of a text format is handed. */
export interface TextFile {
  /** Without its extension. */
  name: string;
  text: string;
  answers: Answers;
  pace: Pacer;
}

export type ReadResult =
  | { kind: 'collection'; format: FileFormat; collection: Collection }
  | { kind: 'archive'; text: string }
  | { kind: 'question'; question: Question };
