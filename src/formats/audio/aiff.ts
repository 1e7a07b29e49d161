import type { ByteRanges } from './byteRanges';
import { bigEndian } from './bytes';
import { FORM_HEADER_BYTES, listChunks, readChunk, readId3Chunks, readTextChunks } from './chunks';
import type { AudioFacts } from './tag';

const EXPONENT_BIAS = 16_383;

function durationOf(format: Uint8Array): number {
  // The rate is an 80-bit float, of which the first 32 bits of the mantissa are plenty.
  const exponent = bigEndian(format, 8, 2) - EXPONENT_BIAS;
  const sampleRate = bigEndian(format, 10, 4) * 2 ** (exponent - 31);
  return bigEndian(format, 2, 4) / sampleRate;
}

export async function readAiff(file: ByteRanges, offset: number): Promise<AudioFacts> {
  const start = offset + FORM_HEADER_BYTES;
  const chunks = await listChunks(file, { start, end: file.size, byteOrder: bigEndian });
  // Here COMM describes the audio; only in ID3 is it a comment.
  const format = await readChunk(file, chunks, 'COMM');
  const others = chunks.filter(({ id }) => id !== 'COMM');
  return {
    tags: [...(await readId3Chunks(file, others)), await readTextChunks(file, others)],
    durationSeconds: format && durationOf(format),
  };
}
