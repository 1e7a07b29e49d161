export type Part = string | Uint8Array | readonly number[];

/** Strings are taken as Latin-1, one byte to a character. */
export function join(...parts: Part[]) {
  return Buffer.concat(
    parts.map((part) =>
      typeof part === 'string' ? Buffer.from(part, 'latin1') : Buffer.from(part),
    ),
  );
}

export function be(value: number, length = 4) {
  return Array.from({ length }, (_, at) => Math.floor(value / 256 ** (length - 1 - at)) % 256);
}

export const le = (value: number, length = 4) => be(value, length).reverse();
export const utf8 = (text: string) => Buffer.from(text);
export const zeros = (length: number) => Buffer.alloc(length);

/** Stands for a picture or for audio: full of bytes that could be mistaken for structure. */
export const filler = (length: number) => Buffer.alloc(length, join('\xff\xd8\xff\0TIT2=OggS\x7f'));

export interface TagValues {
  title?: string;
  artist?: string;
  bpm?: number | string;
  key?: string;
  genre?: string;
  mood?: string;
  energy?: number | string;
  comment?: string;
}

export interface AudioShape {
  seconds?: number;
  coverBytes?: number;
  /** For formats whose duration does not follow from their size. */
  audioBytes?: number;
}

export function mapValues<T>(values: TagValues, make: (field: keyof TagValues, text: string) => T) {
  return Object.entries(values)
    .filter(([, value]) => value !== undefined)
    .map(([field, value]) => make(field as keyof TagValues, String(value)));
}
