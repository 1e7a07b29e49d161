import { COLUMN_FIELDS, type ColumnField } from '../reading';
import { foldHeading } from './columns';

const HEADINGS: Record<ColumnField, string> = {
  title: 'Title',
  artist: 'Artist',
  bpm: 'BPM',
  camelotKey: 'Key',
  energy: 'Energy',
  genre: 'Genre',
  mood: 'Mood',
  notes: 'Notes',
  durationSeconds: 'Length (s)',
  location: 'Location',
};

export const OWN_HEADER = COLUMN_FIELDS.map((field) => HEADINGS[field]);

/** Also after a spreadsheet has moved the columns or added some. */
export function isOwnHeader(header: readonly string[]): boolean {
  const headings = header.map(foldHeading);
  return OWN_HEADER.every((heading) => headings.includes(foldHeading(heading)));
}

// Text that looks guarded already is guarded again, so that it too reads back unchanged.
const FORMULA = /^'*[=+\-@\t\r＝＋－＠]/;

/** An apostrophe in front keeps a spreadsheet from running the text as a formula. */
export function guardCell(text: string): string {
  return FORMULA.test(text) ? `'${text}` : text;
}

export function unguardCell(text: string): string {
  return text.startsWith("'") && FORMULA.test(text) ? text.slice(1) : text;
}
