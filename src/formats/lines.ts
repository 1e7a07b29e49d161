import type { TextFile } from './reading';

const LINES_PER_STEP = 256;
// Well above all of a track's fields at their longest.
const LONGEST_LINE = 32 * 1024;

/** Visits each line that is not empty, without ever holding them all. */
export async function forEachLine(
  { text, pace }: TextFile,
  visit: (line: string) => void,
): Promise<void> {
  let count = 0;
  for (const { 0: line, index } of text.matchAll(/[^\r\n]+/g)) {
    if (count++ % LINES_PER_STEP === 0) await pace(index / text.length);
    if (line.trim() !== '') visit(line.slice(0, LONGEST_LINE));
  }
}
