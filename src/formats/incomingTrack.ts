import { readKey } from '@/domain/keySpelling';
import { ENERGY_RANGE, MAX_DURATION_SECONDS, MAX_LENGTH } from '@/domain/records';
import { BPM_RANGE, roundBpm } from '@/domain/tempo';
import { cleanText, cutText } from '@/domain/text';
import type { AdjustedField, IncomingTrack } from './collection';
import { nameTrack, type NameParts } from './naming';
import { isFactorySample, nativePath } from './paths';
import { readComment } from './values';

/** A track's fields as a file holds them, before any limit applies. A number of 0 means none. */
export interface RawTrack extends NameParts {
  bpm?: number;
  /** In any notation. */
  key?: string;
  energy?: number;
  genre?: string;
  mood?: string;
  comment?: string;
  durationSeconds?: number;
  location?: string;
}

// How programs say that a track has no key.
const NO_KEY = /^\s*(o|off|all|none|-|—)?$/i;

export function isBpm(value: number): boolean {
  return roundBpm(value) >= BPM_RANGE.min && roundBpm(value) <= BPM_RANGE.max;
}

export function isEnergy(value: number): boolean {
  return Number.isInteger(value) && value >= ENERGY_RANGE.min && value <= ENERGY_RANGE.max;
}

function isDuration(seconds: number): boolean {
  return seconds > 0 && seconds <= MAX_DURATION_SECONDS;
}

/** The track exactly as written, but for values past a record's limits. It needs a title. */
export function trackAsWritten(raw: RawTrack): IncomingTrack | undefined {
  const adjusted: AdjustedField[] = [];

  function text(field: AdjustedField, value: string | undefined, max: number): string | undefined {
    if (!value) return undefined;
    const whole = cleanText(value);
    const cut = cutText(whole, max);
    if (cut !== whole) adjusted.push(field);
    return cut || undefined;
  }

  function number(field: 'bpm' | 'energy' | 'durationSeconds', fits: typeof isBpm) {
    const value = raw[field];
    if (value && fits(value)) return value;
    if (value) adjusted.push(field);
    return undefined;
  }

  const title = text('title', raw.title, MAX_LENGTH.title);
  if (title === undefined) return undefined;
  const bpm = number('bpm', isBpm);
  const track: IncomingTrack = {
    title,
    artist: text('artist', raw.artist, MAX_LENGTH.artist),
    bpm: bpm && roundBpm(bpm),
    camelotKey: raw.key ? readKey(raw.key) : undefined,
    energy: number('energy', isEnergy),
    genre: text('genre', raw.genre, MAX_LENGTH.genre),
    mood: text('mood', raw.mood, MAX_LENGTH.mood),
    notes: text('notes', raw.comment, MAX_LENGTH.note),
    durationSeconds: number('durationSeconds', isDuration),
    location: text('location', raw.location, MAX_LENGTH.path),
  };
  if (!track.camelotKey && !NO_KEY.test(raw.key ?? '')) adjusted.push('camelotKey');
  if (adjusted.length > 0) track.adjusted = adjusted;
  return track;
}

/** The track that another program meant: named in full, with key and energy from its comment. */
export function interpretTrack(raw: RawTrack): IncomingTrack | undefined {
  const { camelotKey, energy, notes } = readComment(raw.comment);
  const location = raw.location && nativePath(raw.location);
  const track = trackAsWritten({
    ...raw,
    ...nameTrack({ fileName: location, ...raw }),
    location,
    key: camelotKey && !readKey(raw.key ?? '') ? camelotKey : raw.key,
    energy: energy && !isEnergy(raw.energy ?? 0) ? energy : raw.energy,
    comment: notes,
  });
  if (track?.location && isFactorySample(track.location)) track.factorySample = true;
  return track;
}
