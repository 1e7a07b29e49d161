import { forEachLine } from '../lines';
import type { TextFile } from '../reading';
import { addRow, type Row } from './rows';

const RULE = /^-{10,}\s*$/;
// What a spreadsheet makes of a cell with a comma, a quote or a line break in it.
const QUOTED_CELL = /\t"[^",\t\n]*(?:""|[,\t\n])(?:[^"]|""){0,2000}"(?:[\t\r\n]|$)/;
const MOST_COLUMNS = 256;

/** As rekordbox wrote it: once a spreadsheet has saved it again, it is CSV with tabs. */
export function isRekordboxText(lines: readonly string[], text: string): boolean {
  return /^#\t/.test(lines[0] ?? '') && /^\d+\t/.test(lines[1] ?? '') && !QUOTED_CELL.test(text);
}

/** rekordbox quotes nothing, not even a comment with a line break in it. */
export async function rekordboxRows(file: TextFile): Promise<Row[]> {
  const rows: Row[] = [];
  await forEachLine(file, (line) => {
    const cells = line.split('\t', MOST_COLUMNS);
    const last = rows.at(-1)?.cells ?? [];
    const width = rows[0]?.cells.length ?? 0;
    const continues = !/^\d+\t/.test(line) && last.length + cells.length - 1 <= width;
    if (rows.length < 2 || !continues) return addRow(rows, cells);
    const [rest, ...others] = cells.map((cell) => cell.trim());
    last.push(`${last.pop()}\n${rest}`, ...others);
  });
  return rows;
}

export function isFixedWidth(lines: readonly string[]): boolean {
  return / {2}/.test(lines[0] ?? '') && RULE.test(lines[1] ?? '');
}

/** Serato's text export: each column begins where its heading does, counted in characters. */
export async function fixedWidthRows(file: TextFile): Promise<Row[]> {
  const rows: Row[] = [];
  let starts: number[] | undefined;
  await forEachLine(file, (line) => {
    if (RULE.test(line)) return;
    starts ??= Array.from(line.matchAll(/\S+(?: \S+)*/g), ({ index }) => index).slice(
      0,
      MOST_COLUMNS,
    );
    const characters = Array.from(line);
    const cells = starts.map((start, at, all) => characters.slice(start, all[at + 1]).join(''));
    addRow(rows, cells);
  });
  return rows;
}
