import Papa from 'papaparse';
import { FileError } from '../fileError';
import type { TextFile } from '../reading';
import { addRow, findHeader, HEADER_SEARCH_ROWS, type Row } from './rows';

const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 32 * 1024;
const CHUNK_LENGTH = 256 * 1024;

// The CR of a CRLF is trimmed with the last cell, so one file may mix the two.
const lineEndOf = (text: string): '\n' | '\r' => (text.includes('\n') ? '\n' : '\r');

/** The separator that reveals the most column names or, with none, splits the most rows alike. */
function chooseDelimiter(text: string): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const ranked = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(sample, {
      delimiter,
      newline: lineEndOf(text),
      skipEmptyLines: 'greedy',
    });
    const rows = data.slice(0, HEADER_SEARCH_ROWS);
    const widths = rows.map((cells) => cells.length).filter((width) => width > 1);
    const alike = widths.map((width) => widths.filter((other) => other === width).length);
    return { delimiter, known: findHeader(rows)?.known ?? 0, alike: Math.max(0, ...alike) };
  });
  ranked.sort((a, b) => b.known - a.known || b.alike - a.alike);
  return ranked[0]?.delimiter ?? ',';
}

/** The rows of a CSV or of tab-separated text, a chunk at a time. */
export function delimitedRows({ text, pace }: TextFile): Promise<Row[]> {
  const rows: Row[] = [];
  const newline = lineEndOf(text);
  let line = 1;

  async function take({ data, errors, meta }: Papa.ParseResult<string[]>): Promise<void> {
    // No row is as long as a chunk, unless a quote has swallowed the rows after it.
    if (data.length === 0 && text.length - meta.cursor > CHUNK_LENGTH) {
      const quoted = text.slice(meta.cursor, meta.cursor + CHUNK_LENGTH).includes(newline);
      throw quoted ? new FileError('openQuote', { line }) : new FileError('unsupported');
    }
    const faults = new Map(errors.map(({ row, code }) => [row, code]));
    data.forEach((cells, at) => {
      const lines = cells.join('').split(newline).length;
      // A stray quote, as in 12" Mix, does no harm while it stays on its own line.
      if (faults.get(at) === 'MissingQuotes' || (faults.has(at) && lines > 1)) {
        throw new FileError('openQuote', { line });
      }
      addRow(rows, cells, line);
      line += lines;
    });
    await pace(meta.cursor / text.length);
  }

  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(text, {
      delimiter: chooseDelimiter(text),
      newline,
      chunkSize: CHUNK_LENGTH,
      chunk(result: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        parser.pause();
        take(result)
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve(rows),
    });
  });
}
