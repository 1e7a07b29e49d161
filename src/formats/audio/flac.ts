import type { ByteRanges } from './byteRanges';
import { bigEndian } from './bytes';
import type { AudioFacts } from './tag';
import { readVorbisComment } from './vorbisComment';

const HEADER_BYTES = 4;
const LAST_BLOCK = 0x80;
const STREAM_INFO = 0;
const STREAM_INFO_BYTES = 34;
const VORBIS_COMMENT = 4;

function durationOf(info: Uint8Array): number {
  const sampleRate = bigEndian(info, 10, 3) >>> 4;
  const samples = bigEndian(info, 13, 5) % 2 ** 36;
  return samples / sampleRate;
}

export async function readFlac(file: ByteRanges, start: number): Promise<AudioFacts> {
  const facts: AudioFacts = { tags: [] };
  for (let at = start + 'fLaC'.length, last = false; !last;) {
    const header = await file.read(at, HEADER_BYTES);
    const [kind] = header;
    if (kind === undefined) break;
    const size = bigEndian(header, 1, 3);
    const type = kind & ~LAST_BLOCK;
    at += HEADER_BYTES;
    if (type === STREAM_INFO) {
      if (size < STREAM_INFO_BYTES || at + size > file.size) break;
      facts.durationSeconds ??= durationOf(await file.read(at, STREAM_INFO_BYTES));
    } else if (type === VORBIS_COMMENT) {
      facts.tags.push(await readVorbisComment(file, at, at + size));
    }
    at += size;
    last = kind >= LAST_BLOCK;
  }
  return facts;
}
