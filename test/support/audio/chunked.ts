import { be, join, le, zeros, type AudioShape, type Part, type TagValues } from './bytes';
import { id3Of } from './id3';

const SAMPLE_RATE = 8000;
// 8000 as an 80-bit float.
const EXTENDED_RATE = [0x40, 0x0b, 0xfa, 0, 0, 0, 0, 0, 0, 0];

function chunk(size: typeof be, id: string, parts: Part[]) {
  const data = join(...parts);
  return join(id, size(data.length), data, zeros(data.length % 2));
}

export const wavChunk = (id: string, ...parts: Part[]) => chunk(le, id, parts);
export const aiffChunk = (id: string, ...parts: Part[]) => chunk(be, id, parts);

/** Mono, one byte to a sample. */
export const WAV_FORMAT = wavChunk(
  'fmt ',
  [1, 0, 1, 0],
  le(SAMPLE_RATE),
  le(SAMPLE_RATE),
  [1, 0, 8, 0],
);

export function wav(chunks: Part[], seconds = 3) {
  const audio = wavChunk('data', zeros(seconds * SAMPLE_RATE));
  return wavChunk('RIFF', 'WAVE', WAV_FORMAT, audio, ...chunks);
}

export function aiff(chunks: Part[], seconds = 3, form = 'AIFF') {
  const format = aiffChunk('COMM', be(1, 2), be(seconds * SAMPLE_RATE), be(8, 2), EXTENDED_RATE);
  const audio = aiffChunk('SSND', zeros(8 + seconds * SAMPLE_RATE));
  return aiffChunk('FORM', form, format, audio, ...chunks);
}

export const taggedWav = (values: TagValues, { seconds, coverBytes }: AudioShape = {}) =>
  wav([wavChunk('id3 ', id3Of(values, coverBytes))], seconds);

export const taggedAiff = (values: TagValues, { seconds, coverBytes }: AudioShape = {}) =>
  aiff([aiffChunk('ID3 ', id3Of(values, coverBytes))], seconds);
