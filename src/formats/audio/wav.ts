import type { ByteRanges } from './byteRanges';
import { hasCode, littleEndian } from './bytes';
import { FORM_HEADER_BYTES, listChunks, readChunk, readId3Chunks, readTextChunks } from './chunks';
import type { AudioFacts } from './tag';

// What a recorder writes when it cannot know how long the audio will be.
const OPEN_ENDED = 0xffffffff;

export async function readWav(file: ByteRanges, offset: number): Promise<AudioFacts> {
  const start = offset + FORM_HEADER_BYTES;
  const first = await file.read(start, 24);
  const dataSize = hasCode(first, 0, 'ds64') ? littleEndian(first, 16, 8) : undefined;
  const byteOrder = littleEndian;
  const chunks = await listChunks(file, { start, end: file.size, byteOrder, dataSize });

  const tags = await readId3Chunks(file, chunks);
  for (const list of chunks.filter(({ id }) => id === 'LIST')) {
    if (!hasCode(await file.read(list.start, 4), 0, 'INFO')) continue;
    const info = { start: list.start + 4, end: list.start + list.size, byteOrder };
    tags.push(await readTextChunks(file, await listChunks(file, info)));
  }

  const format = await readChunk(file, chunks, 'fmt ');
  const data = chunks.find(({ id }) => id === 'data');
  const audioBytes = data?.size === OPEN_ENDED ? file.size - data.start : (data?.size ?? 0);
  return { tags, durationSeconds: format && audioBytes / littleEndian(format, 8, 4) };
}
