import { ensureString } from 'ensure-string';
import { hasCode } from './audio/bytes';
import { readAudio } from './audio/readAudio';
import { emptyCollection, finishCollection } from './collecting';
import type { FileSource } from './collection';
import { FileError, type FileErrorCode } from './fileError';
import { isCueSheet, readCueSheet } from './libraries/cue';
import { isM3u, readM3u } from './libraries/m3u';
import { rekordboxReader } from './libraries/rekordbox';
import { traktorReader } from './libraries/traktor';
import { virtualDjReader } from './libraries/virtualDj';
import { readXml } from './libraries/xml';
import { FILE_LIMITS } from './limits';
import { createPacer } from './pacer';
import { hasAudioExtension, withoutExtension } from './paths';
import type { ReadOptions, ReadResult, TextFile } from './reading';
import { readTable } from './tables/readTable';

const OPENING_LENGTH = 4096;
const OPENING_LINES = 30;
// One character in ten is a control character in arbitrary bytes, and next to none in text.
const MOST_CONTROLS = 0.03;

const XML_READERS = new Map([
  ['DJ_PLAYLISTS', rekordboxReader],
  ['NML', traktorReader],
  ['VirtualDJ_Database', virtualDjReader],
]);

// Files that people pick by mistake, and that deserve better advice than "unsupported".
const NEAR_MISSES: [signature: string, code: FileErrorCode][] = [
  ['PK\x03\x04', 'workbook'],
  ['\xd0\xcf\x11\xe0', 'workbook'],
  ['SQLite format 3', 'database'],
  ['vrsn\0', 'database'],
];

/** Judges a file by its size and its opening, before the rest is read. */
function refuseUnlessText(opening: Uint8Array, size: number): void {
  const nearMiss = NEAR_MISSES.find(([signature]) => hasCode(opening, 0, signature));
  if (nearMiss) throw new FileError(nearMiss[1]);
  if (size > FILE_LIMITS.textBytes) throw new FileError('tooLarge');
  const text = ensureString(opening);
  const controls = text.match(/[^\s -\uFFFF]/g)?.length ?? 0;
  if (controls > text.length * MOST_CONTROLS || text.startsWith('%PDF')) {
    throw new FileError('unsupported');
  }
}

function openingLines(text: string): string[] {
  const lines = text.slice(0, 4 * OPENING_LENGTH).split(/[\r\n]/);
  if (text.length > 4 * OPENING_LENGTH && lines.length > 1) lines.pop();
  return lines
    .map((line) => line.trim())
    .filter(Boolean)
    .slice(0, OPENING_LINES);
}

async function readText(file: TextFile): Promise<ReadResult> {
  const opening = openingLines(file.text.trimStart());
  const [first] = opening;
  if (first === undefined) throw new FileError('empty');
  if (/^(\{|\[\s*($|[[\]{"]))/.test(first)) return { kind: 'archive', text: file.text };
  if (/^<[?!a-z]/i.test(first)) return readXml(file, XML_READERS);
  if (isM3u(opening)) return readM3u(file);
  if (isCueSheet(opening)) return readCueSheet(file);
  return readTable(file, opening);
}

/**
 * Reads any file that a DJ might pick, telling its format by its content.
 * A file that cannot be used is refused with a `FileError`.
 */
export async function readFile(source: FileSource, options: ReadOptions = {}): Promise<ReadResult> {
  const pace = createPacer(options);
  await pace(0);
  const track = await readAudio(source);
  if (track) return finishCollection('audio', { ...emptyCollection(), tracks: [track] });

  refuseUnlessText(await source.read(0, OPENING_LENGTH), source.size);
  const text = ensureString(await source.read(0, source.size));
  const answers = options.answers ?? {};
  const result = await readText({ name: withoutExtension(source.name), text, answers, pace });
  // Nobody wants to assign columns to the error page that a failed download left as an .mp3.
  if (result.kind === 'question' && hasAudioExtension(source.name)) {
    throw new FileError('unsupported');
  }
  return result;
}
