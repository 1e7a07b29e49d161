import { ensureString } from 'ensure-string';
import type { ByteRanges } from './byteRanges';
import { codeAt, littleEndian } from './bytes';
import { addValues, isWanted, MAX_VALUE_BYTES, type Tag } from './tag';

const LENGTH_BYTES = 4;
const LONGEST_WANTED_NAME = 16;

/** The `NAME=value` fields that FLAC, Ogg Vorbis and Opus share. */
export async function readVorbisComment(
  file: ByteRanges,
  start: number,
  end: number,
): Promise<Tag> {
  const tag: Tag = new Map();
  const numberAt = async (at: number): Promise<number> =>
    littleEndian(await file.read(at, LENGTH_BYTES), 0, LENGTH_BYTES);

  const afterVendor = start + LENGTH_BYTES + (await numberAt(start));
  let at = afterVendor + LENGTH_BYTES;
  for (let left = await numberAt(afterVendor); left > 0; left -= 1) {
    const opening = await file.read(at, LENGTH_BYTES + LONGEST_WANTED_NAME);
    const fieldEnd = at + LENGTH_BYTES + littleEndian(opening, 0, LENGTH_BYTES);
    if (opening.length <= LENGTH_BYTES || fieldEnd > end) break;
    const [name = ''] = codeAt(opening, LENGTH_BYTES, LONGEST_WANTED_NAME).split('=');
    if (isWanted(name)) {
      const valueAt = at + LENGTH_BYTES + name.length + 1;
      const value = await file.read(valueAt, Math.min(fieldEnd - valueAt, MAX_VALUE_BYTES));
      addValues(tag, name, ensureString(value));
    }
    at = fieldEnd;
  }
  return tag;
}
