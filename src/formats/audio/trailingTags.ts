import { ensureString } from 'ensure-string';
import type { ByteRanges } from './byteRanges';
import { codeAt, hasCode, littleEndian } from './bytes';
import { addValues, isWanted, MAX_VALUE_BYTES, type Tag } from './tag';

const ID3V1_BYTES = 128;
const ID3V1_TEXTS = { TITLE: 3, ARTIST: 33, COMMENT: 97 };
const ID3V1_TEXT_BYTES = 30;
const LYRICS_FOOTER_BYTES = 15;
const APE_FOOTER_BYTES = 32;
const APE_ITEM_HEADER_BYTES = 8;
const APE_LONGEST_NAME = 256;
// Enough for one read to hold all of a usual file's trailing tags.
const TAIL_BYTES = 4096;

interface TrailingTag {
  tag: Tag;
  start: number;
}

async function readId3v1(file: ByteRanges): Promise<TrailingTag> {
  const tag: Tag = new Map();
  const tail = await file.read(Math.max(0, file.size - TAIL_BYTES), TAIL_BYTES);
  const start = tail.length - ID3V1_BYTES;
  const isTag = start >= 0 && hasCode(tail, start, 'TAG');
  if (!isTag || hasCode(tail, start - 3, 'APETAGEX')) return { tag, start: file.size };
  for (const [name, at] of Object.entries(ID3V1_TEXTS)) {
    const text = tail.subarray(start + at, start + at + ID3V1_TEXT_BYTES);
    addValues(tag, name, ensureString(text.includes(0) ? text.subarray(0, text.indexOf(0)) : text));
  }
  addValues(tag, 'GENRE', String(tail[tail.length - 1]));
  return { tag, start: file.size - ID3V1_BYTES };
}

async function skipLyrics(file: ByteRanges, end: number): Promise<number> {
  const footer = await file.read(end - LYRICS_FOOTER_BYTES, LYRICS_FOOTER_BYTES);
  const [, size] = /^(\d{6})LYRICS200$/.exec(codeAt(footer, 0, footer.length)) ?? [];
  return size === undefined ? end : end - LYRICS_FOOTER_BYTES - Number(size);
}

async function readApe(file: ByteRanges, end: number): Promise<TrailingTag> {
  const tag: Tag = new Map();
  const footer = await file.read(end - APE_FOOTER_BYTES, APE_FOOTER_BYTES);
  const start = end - littleEndian(footer, 12, 4);
  if (!hasCode(footer, 0, 'APETAGEX') || start < 0) return { tag, start: end };

  for (let at = start; at < end - APE_FOOTER_BYTES;) {
    const item = await file.read(at, APE_ITEM_HEADER_BYTES + APE_LONGEST_NAME);
    const nameEnd = item.indexOf(0, APE_ITEM_HEADER_BYTES);
    if (nameEnd <= APE_ITEM_HEADER_BYTES) break;
    const name = codeAt(item, APE_ITEM_HEADER_BYTES, nameEnd - APE_ITEM_HEADER_BYTES);
    const size = littleEndian(item, 0, 4);
    at += nameEnd + 1;
    if (isWanted(name) && at + size <= end) {
      addValues(tag, name, ensureString(await file.read(at, Math.min(size, MAX_VALUE_BYTES))));
    }
    at += size;
  }
  return { tag, start };
}

/** The APEv2 and ID3v1 tags at the end of an MP3, and where they begin. */
export async function readTrailingTags(file: ByteRanges): Promise<{ tags: Tag[]; start: number }> {
  const id3v1 = await readId3v1(file);
  const ape = await readApe(file, await skipLyrics(file, id3v1.start));
  return { tags: [ape.tag, id3v1.tag], start: ape.start };
}
