import { FileError } from '../fileError';
import { COLUMN_FIELDS, type ColumnAnswer, type Question } from '../reading';
import type { Columns } from './columns';
import { filledCells, findHeader, HEADER_SEARCH_ROWS, type Header, type Row } from './rows';

export interface Layout {
  /** Empty where the table has none. */
  header: readonly string[];
  columns: Columns;
  body: readonly Row[];
}

const SAMPLE = { rows: 5, columns: 60, cellLength: 200 };
// A narrower table may have been typed, with empty cells left off the end of a row.
const EXPORTED_WIDTH = 6;

/** Titles come from file names only if no unknown column could be holding them. */
function namesTracks({ columns, known }: Header, cells: readonly string[]): boolean {
  if (columns.title !== undefined) return true;
  return columns.location !== undefined && known === filledCells(cells);
}

/** Where a table without a known header begins, under any lines of title. */
function firstTableRow(top: readonly string[][]): number {
  const widest = Math.max(...top.map(filledCells));
  return widest > 2 ? top.findIndex((cells) => filledCells(cells) > 1) : 0;
}

function askForColumns(top: readonly string[][], columns: Columns): Question {
  const width = Math.min(SAMPLE.columns, Math.max(...top.map((cells) => cells.length)));
  const places = Array.from({ length: width }, (_, at) => at);
  const rows = top
    .slice(0, SAMPLE.rows)
    .map((cells) => places.map((at) => (cells[at] ?? '').slice(0, SAMPLE.cellLength)));
  const fields = places.map((at) =>
    width === 1 ? 'title' : COLUMN_FIELDS.find((field) => columns[field] === at),
  );
  // Tempos and keys begin with a digit, and headings do not.
  const [firstHasFigures, secondHasFigures] = rows.map((row) => row.some((c) => /^\d/.test(c)));
  const hasHeader = !firstHasFigures && (secondHasFigures || Object.keys(columns).length > 0);
  return { topic: 'columns', rows, suggested: { fields, hasHeader } };
}

export function findLayout(rows: readonly Row[], answer?: ColumnAnswer): Layout | Question {
  if (rows.length === 0) throw new FileError('noTracks');
  const top = rows.slice(0, HEADER_SEARCH_ROWS).map(({ cells }) => cells);
  const found = findHeader(top);
  const start = found?.at ?? firstTableRow(top);
  const header = top[start] ?? [];
  if (found && namesTracks(found, header)) {
    // Exports that were pasted together repeat their header.
    const isData = ({ cells }: Row): boolean => header.some((heading, at) => heading !== cells[at]);
    return { header, columns: found.columns, body: rows.slice(start + 1).filter(isData) };
  }
  if (!answer?.fields.includes('title'))
    return askForColumns(top.slice(start), found?.columns ?? {});

  const columns: Columns = {};
  answer.fields.forEach((field, at) => field && (columns[field] ??= at));
  return answer.hasHeader
    ? { header, columns, body: rows.slice(start + 1) }
    : { header: [], columns, body: rows.slice(start) };
}

/** Refuses a table whose values would land in the wrong columns, or whose last row is cut off. */
export function checkShape({ header, body }: Layout, text: string): void {
  const width = header.length;
  if (width === 0) return;
  const wide = body.find(({ cells }) => cells.length > width && cells.slice(width).some(Boolean));
  if (wide?.line) throw new FileError('extraCells', { line: wide.line });

  const firstShort = body.findIndex(({ cells }) => cells.length < width);
  const endsMidRow =
    firstShort > 0 && firstShort === body.length - 1 && !/[\r\n]/.test(text.slice(-1));
  if (endsMidRow && width >= EXPORTED_WIDTH) throw new FileError('truncated');
}
