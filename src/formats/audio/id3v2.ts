import { inMemory, type ByteRanges } from './byteRanges';
import { bigEndian, codeAt, hasCode } from './bytes';
import { addFrame, isWantedFrame } from './id3Text';
import { MAX_VALUE_BYTES, type Tag } from './tag';

const HEADER_BYTES = 10;
const UNSYNCHRONISED = 0x80;
const EXTENDED_HEADER = 0x40;
const FOOTER = 0x10;
const MOST_TAGS_IN_A_ROW = 8;

// iTunes has written three-letter ids, padded, in tags that call for four.
const FRAME_ID = /^[A-Z][A-Z\d]{2}[A-Z\d \0]?$/;

// `opaque` frames are compressed or encrypted.
const V3_FLAGS = { opaque: 0xc0, group: 0x20, unsynchronised: 0, dataLength: 0 };
const V4_FLAGS = { opaque: 0x0c, group: 0x40, unsynchronised: 0x02, dataLength: 0x01 };

interface Frames {
  file: ByteRanges;
  start: number;
  end: number;
  version: number;
  tagFlags: number;
}

/** A number with seven bits to the byte. */
function synchsafe(bytes: Uint8Array, at: number): number {
  return bytes.subarray(at, at + 4).reduce((value, byte) => value * 128 + (byte & 0x7f), 0);
}

/** Drops the zero that was put after each 0xFF so that no tag looks like audio. */
function resynchronise(bytes: Uint8Array): Uint8Array {
  const result = new Uint8Array(bytes.length);
  let length = 0;
  bytes.forEach((byte, at) => {
    if (byte !== 0 || bytes[at - 1] !== 0xff) result[length++] = byte;
  });
  return result.subarray(0, length);
}

/** How much `at` looks like the end of a frame: 2 before a frame, 1 before padding, else 0. */
async function boundaryScore({ file, end }: Frames, at: number): Promise<number> {
  if (at >= end) return at === end ? 2 : 0;
  const next = await file.read(at, Math.min(HEADER_BYTES, end - at));
  if (FRAME_ID.test(codeAt(next, 0, 4)) && at + synchsafe(next, 4) < end) return 2;
  return next.every((byte) => byte === 0) ? 1 : 0;
}

async function frameSize(frames: Frames, header: Uint8Array, dataStart: number): Promise<number> {
  if (frames.version === 2) return bigEndian(header, 3, 3);
  const plain = bigEndian(header, 4, 4);
  const safe = synchsafe(header, 4);
  if (frames.version === 3 || plain === safe || plain & 0x80808080) return plain;
  // iTunes has written 2.4 tags with the plain sizes of 2.3.
  const score = await boundaryScore(frames, dataStart + safe);
  return score < 2 && (await boundaryScore(frames, dataStart + plain)) > score ? plain : safe;
}

async function firstFrame({ file, start, version, tagFlags }: Frames): Promise<number> {
  if (version === 2 || !(tagFlags & EXTENDED_HEADER)) return start;
  const size = await file.read(start, 4);
  // Some taggers set the flag and write no extended header.
  if (FRAME_ID.test(codeAt(size, 0, 4))) return start;
  return start + (version === 3 ? 4 + bigEndian(size, 0, 4) : synchsafe(size, 0));
}

function unwrap({ version, tagFlags }: Frames, flags: number, data: Uint8Array): Uint8Array {
  const bits = version === 4 ? V4_FLAGS : V3_FLAGS;
  if (flags & bits.opaque) return new Uint8Array();
  const unsynchronised = flags & bits.unsynchronised || tagFlags & UNSYNCHRONISED;
  const extraBytes = (flags & bits.group ? 1 : 0) + (flags & bits.dataLength ? 4 : 0);
  return (unsynchronised ? resynchronise(data) : data).subarray(extraBytes);
}

async function walkFrames(frames: Frames): Promise<Tag> {
  const { file, end, version } = frames;
  const tag: Tag = new Map();
  const [idBytes, headerBytes] = version === 2 ? [3, 6] : [4, HEADER_BYTES];
  for (let at = await firstFrame(frames); at + headerBytes <= end;) {
    const header = await file.read(at, headerBytes);
    const id = codeAt(header, 0, idBytes).replace(/[ \0]$/, '');
    // Taggers also invent frames, such as `Date`.
    if (!FRAME_ID.test(id.toUpperCase())) break;
    at += headerBytes;
    const size = Math.min(await frameSize(frames, header, at), end - at);
    if (isWantedFrame(id)) {
      const data = await file.read(at, Math.min(size, MAX_VALUE_BYTES));
      addFrame(tag, id, unwrap(frames, header[9] ?? 0, data));
    }
    at += size;
  }
  return tag;
}

async function readFrames(frames: Frames): Promise<Tag> {
  const { file, start, end, version, tagFlags } = frames;
  if (version === 4 || !(tagFlags & UNSYNCHRONISED)) return walkFrames(frames);

  // Before 2.4, frame sizes should count the bytes as they were before unsynchronisation.
  // Some taggers count them after it, and then only that reading finds the later frames.
  const stored = await file.read(start, end - start);
  const walkBytes = (bytes: Uint8Array, flags: number): Promise<Tag> =>
    walkFrames({ file: inMemory(bytes), start: 0, end: bytes.length, version, tagFlags: flags });
  const standard = await walkBytes(resynchronise(stored), tagFlags & ~UNSYNCHRONISED);
  const miscounted = await walkBytes(stored, tagFlags);
  return miscounted.size > standard.size ? miscounted : standard;
}

/** The ID3v2 tags that follow one another from `offset`, and where they end. */
export async function readId3v2(
  file: ByteRanges,
  offset: number,
): Promise<{ tags: Tag[]; end: number }> {
  const tags: Tag[] = [];
  let at = offset;
  while (tags.length < MOST_TAGS_IN_A_ROW) {
    const header = await file.read(at, HEADER_BYTES);
    const [version = 0, , tagFlags = 0] = header.subarray(3);
    if (!hasCode(header, 0, 'ID3') || version < 2 || version > 4) break;
    const start = at + HEADER_BYTES;
    const end = start + synchsafe(header, 6);
    tags.push(await readFrames({ file, start, end, version, tagFlags }));
    at = end + (version === 4 && tagFlags & FOOTER ? HEADER_BYTES : 0);
  }
  return { tags, end: at };
}
