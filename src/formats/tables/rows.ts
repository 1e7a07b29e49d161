import { FileError } from '../fileError';
import { FILE_LIMITS } from '../limits';
import { findColumns, type Columns } from './columns';

/** A row that is not empty, with its cells trimmed. */
export interface Row {
  cells: string[];
  line?: number;
}

/** How far down a header may be, under titles and remarks. */
export const HEADER_SEARCH_ROWS = 25;

export function addRow(rows: Row[], untrimmed: readonly string[], line?: number): void {
  const cells = untrimmed.map((cell) => cell.trim());
  // A table pasted from a chat comes between lines of backticks.
  if (cells.some(Boolean) && !(cells.length === 1 && cells[0]?.startsWith('```')))
    rows.push({ cells, line });
  if (rows.length > FILE_LIMITS.tracks + HEADER_SEARCH_ROWS) throw new FileError('tooManyTracks');
}

export function filledCells(cells: readonly string[]): number {
  return cells.filter(Boolean).length;
}

export interface Header {
  at: number;
  columns: Columns;
  /** How many of its names are known. */
  known: number;
}

/** The row with the most column names in it. */
export function findHeader(rows: readonly (readonly string[])[]): Header | undefined {
  let best: Header | undefined;
  let widest = 0;
  for (const [at, cells] of rows.entries()) {
    const columns = findColumns(cells);
    const known = Object.keys(columns).length;
    // One known word may be a track called "Energy", unless it is where the table begins.
    const opensTable = filledCells(cells) > widest;
    if (known > (best?.known ?? 0) && (known > 1 || opensTable)) best = { at, columns, known };
    widest = Math.max(widest, filledCells(cells));
  }
  return best;
}
