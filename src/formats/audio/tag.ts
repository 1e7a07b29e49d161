import { readKey } from '@/domain/keySpelling';
import { isBpm, isEnergy, type RawTrack } from '../incomingTrack';
import { leadingNumber } from '../values';
import { genreName } from './id3Genres';

/** The text values of one tag, by field name in capitals. */
export type Tag = Map<string, string[]>;

export interface AudioFacts {
  /** The most trusted first. */
  tags: Tag[];
  durationSeconds?: number;
}

/** Longer values are cut: no field that we read is meant to hold more. */
export const MAX_VALUE_BYTES = 16 * 1024;
export const MAX_VALUES = 64;

// Each field's names in ID3v2, in free-form tags, in M4A, in WAV and in AIFF, best first.
const NAMES = {
  title: ['TIT2', 'TT2', '©NAM', 'TITLE', 'INAM', 'NAME'],
  artist: ['TPE1', 'TP1', '©ART', 'ARTIST', 'IART', 'AUTH', 'ARTISTS'],
  bpm: ['TBPM', 'TBP', 'BPM', 'TEMPO', 'FBPM', 'TMPO', 'IBPM'],
  key: ['TKEY', 'TKE', 'INITIALKEY', 'INITIAL_KEY', 'INITIAL KEY', 'KEY'],
  genre: ['TCON', 'TCO', '©GEN', 'GNRE', 'GENRE', 'IGNR'],
  mood: ['TMOO', 'MOOD'],
  energy: ['ENERGYLEVEL', 'ENERGY'],
  comment: ['COMM', 'COMMENT', 'DESCRIPTION', '©CMT', 'ICMT', 'ANNO'],
};

const WANTED = new Set(Object.values(NAMES).flat());

/** Parsers ask before they read a value, and so step over covers and private data. */
export function isWanted(name: string): boolean {
  return WANTED.has(name.toUpperCase());
}

/** NULs in `text` separate several values. */
export function addValues(tag: Tag, name: string, text: string): void {
  const values = tag.get(name.toUpperCase()) ?? [];
  for (const value of text.split('\0', MAX_VALUES - values.length)) {
    // `trim` takes a byte order mark for white space.
    if (value.trim() !== '') values.push(value.trim());
  }
  if (values.length > 0) tag.set(name.toUpperCase(), values);
}

/** The first usable value; failing that the first, so that the preview can say it was dropped. */
function best<T>(values: T[], usable: (value: T) => unknown): T | undefined {
  return values.find(usable) ?? values[0];
}

/** Settles each field on its own, since a file's tags often fill each other's gaps. */
export function resolveTags(tags: readonly Tag[]): RawTrack {
  const lists = (field: keyof typeof NAMES): string[][] =>
    tags.flatMap((tag) => NAMES[field].map((name) => tag.get(name) ?? []));
  const texts = (field: keyof typeof NAMES): string[] => lists(field).flat();
  const numbers = (field: keyof typeof NAMES): number[] =>
    texts(field).flatMap((text) => leadingNumber(text) ?? []);
  // Mixed In Key keeps JSON in base64 under KEY.
  const keys = texts('key').filter((text) => !text.startsWith('eyJ'));

  return {
    title: texts('title')[0],
    artist: [...new Set(lists('artist').find((names) => names.length > 0))].join(', '),
    bpm: best(numbers('bpm'), isBpm),
    key: best(keys, readKey),
    genre: texts('genre').map(genreName).find(Boolean),
    mood: texts('mood')[0],
    energy: best(numbers('energy'), isEnergy),
    comment: texts('comment')[0],
  };
}
