import { buffered, type ByteRanges } from './byteRanges';
import { bigEndian, hasCode, littleEndian } from './bytes';
import type { AudioFacts } from './tag';
import { readVorbisComment } from './vorbisComment';

const PAGE_HEADER_BYTES = 27;
const FULL_SEGMENT = 255;
const LARGEST_PAGE_BYTES = PAGE_HEADER_BYTES + FULL_SEGMENT * (FULL_SEGMENT + 1);
const OPENS_STREAM = 2;

interface Codec {
  signature: string;
  /** How many bytes of the second packet come before its comment. */
  commentAt: number;
  seconds(samples: number, header: Uint8Array): number;
}

const CODECS: Codec[] = [
  {
    signature: '\x01vorbis',
    commentAt: '\x03vorbis'.length,
    seconds: (samples, header) => samples / littleEndian(header, 12, 4),
  },
  {
    signature: 'OpusHead',
    commentAt: 'OpusTags'.length,
    // Opus always counts at 48 kHz, and its first samples are not played.
    seconds: (samples, header) => Math.max(0, samples - littleEndian(header, 10, 2)) / 48_000,
  },
  {
    signature: '\x7fFLAC',
    commentAt: 4,
    seconds: (samples, header) => samples / (bigEndian(header, 27, 3) >>> 4),
  },
];

interface Page {
  stream: number;
  opensStream: boolean;
  endsPacket: boolean;
  /** Where its data is in the file. */
  start: number;
  size: number;
}

async function pageAt(file: ByteRanges, at: number): Promise<Page | undefined> {
  const header = await file.read(at, PAGE_HEADER_BYTES + FULL_SEGMENT);
  if (!hasCode(header, 0, 'OggS')) return undefined;
  const headerBytes = PAGE_HEADER_BYTES + littleEndian(header, 26, 1);
  const segments = header.subarray(PAGE_HEADER_BYTES, headerBytes);
  return {
    stream: littleEndian(header, 14, 4),
    opensStream: (littleEndian(header, 5, 1) & OPENS_STREAM) !== 0,
    endsPacket: segments.some((size) => size < FULL_SEGMENT),
    start: at + headerBytes,
    size: segments.reduce((sum, size) => sum + size, 0),
  };
}

const pageAfter = (file: ByteRanges, page: Page): Promise<Page | undefined> =>
  pageAt(file, page.start + page.size);

/** The comment packet as one run of bytes, although a cover spreads it over many pages. */
async function commentPacket(file: ByteRanges, first: Page): Promise<ByteRanges> {
  const pages: Page[] = [];
  for (let page = await pageAfter(file, first); page; page = await pageAfter(file, page)) {
    if (page.stream !== first.stream) continue;
    pages.push(page);
    if (page.endsPacket) break;
  }

  async function read(at: number, length: number): Promise<Uint8Array> {
    const bytes = new Uint8Array(length);
    let filled = 0;
    let skip = at;
    for (const { start, size } of pages) {
      if (skip < size) {
        const part = await file.read(start + skip, Math.min(size - skip, length - filled));
        bytes.set(part, filled);
        filled += part.length;
        if (part.length < size - skip) break;
      }
      skip = Math.max(0, skip - size);
    }
    return bytes.subarray(0, filled);
  }

  return buffered({ size: pages.reduce((sum, page) => sum + page.size, 0), read });
}

/** A stream's last page holds the number of samples up to its end. */
async function countSamples(file: ByteRanges, stream: number): Promise<number> {
  const tail = await file.read(Math.max(0, file.size - LARGEST_PAGE_BYTES), LARGEST_PAGE_BYTES);
  const initial = 'O'.charCodeAt(0);
  let samples = 0;
  for (let at = tail.indexOf(initial); at >= 0; at = tail.indexOf(initial, at + 1)) {
    if (littleEndian(tail, at + 14, 4) !== stream || !hasCode(tail, at, 'OggS')) continue;
    // A page on which no packet ends has every bit set instead.
    const position = littleEndian(tail, at + 6, 8);
    if (Number.isSafeInteger(position)) samples = position;
  }
  return samples;
}

export async function readOgg(file: ByteRanges, start: number): Promise<AudioFacts> {
  // The audio may be one of several streams, which all open before any goes on.
  let page = await pageAt(file, start);
  for (; page?.opensStream; page = await pageAfter(file, page)) {
    const header = await file.read(page.start, page.size);
    const codec = CODECS.find(({ signature }) => hasCode(header, 0, signature));
    if (!codec) continue;
    const packet = await commentPacket(file, page);
    return {
      tags: [await readVorbisComment(packet, codec.commentAt, packet.size)],
      durationSeconds: codec.seconds(await countSamples(file, page.stream), header),
    };
  }
  return { tags: [] };
}
