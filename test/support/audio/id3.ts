import { be, filler, join, mapValues, utf8, zeros, type Part, type TagValues } from './bytes';

export type Id3Version = 2 | 3 | 4;

export const synchsafe = (size: number) => [21, 14, 7, 0].map((shift) => (size >> shift) & 0x7f);
export const utf16 = (text: string) => Buffer.from(`\uFEFF${text}`, 'utf16le');
export const unsynchronise = (bytes: Uint8Array) =>
  Buffer.from([...bytes].flatMap((byte) => (byte === 0xff ? [0xff, 0] : [byte])));

export function frame(version: Id3Version, id: string, content: Part, flags = 0) {
  const data = join(content);
  if (version === 2) return join(id, be(data.length, 3), data);
  return join(id, version === 4 ? synchsafe(data.length) : be(data.length), [0, flags], data);
}

export function id3v2(version: Id3Version, frames: Part[], flags = 0) {
  const body = join(...frames, zeros(32));
  return join('ID3', [version, 0, flags], synchsafe(body.length), body);
}

// A frame's id, and what stands between its encoding and its text.
const FRAMES = {
  title: ['TIT2', ''],
  artist: ['TPE1', ''],
  bpm: ['TBPM', ''],
  key: ['TKEY', ''],
  genre: ['TCON', ''],
  mood: ['TMOO', ''],
  energy: ['TXXX', 'EnergyLevel\0'],
  comment: ['COMM', 'eng\0'],
} as const;

/** An ID3v2.4 tag whose cover, if it has one, comes before its text. */
export function id3Of(values: TagValues, coverBytes = 0) {
  const cover = coverBytes
    ? frame(4, 'APIC', join('\0image/jpeg\0\x03\0', filler(coverBytes)))
    : '';
  const texts = mapValues(values, (field, text) =>
    frame(4, FRAMES[field][0], join([3], FRAMES[field][1], utf8(text))),
  );
  return id3v2(4, [cover, ...texts]);
}
