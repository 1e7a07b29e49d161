import { keyAt, type CamelotKey } from '@/domain/keys';
import { readKey, readWheelKey } from '@/domain/keySpelling';
import { readDecimal } from '@/domain/tempo';

/** The number that a field begins with: `128 BPM`, `123,5`, `7/10`. */
export function leadingNumber(text = ''): number | undefined {
  return readDecimal(/^\s*\d+(?:[.,]\d+)?/.exec(text)?.[0] ?? '');
}

/** A length given in seconds, as `m:ss` or as `h:mm:ss`. */
export function readSeconds(text = ''): number | undefined {
  const seconds = text.split(':').reduce((sum, part) => sum * 60 + (readDecimal(part) ?? NaN), 0);
  return Number.isNaN(seconds) ? undefined : seconds;
}

const C_MAJOR = 8;
const C_MINOR = 5;
const HOURS_PER_SEMITONE = 7;

/** Traktor and Spotify count a key's note in semitones from C. */
export function keyFromPitch(semitones: number, minor: boolean): CamelotKey | undefined {
  if (!Number.isInteger(semitones) || semitones < 0 || semitones > 11) return undefined;
  return keyAt((minor ? C_MINOR : C_MAJOR) + semitones * HOURS_PER_SEMITONE, minor);
}

export interface CommentParts {
  camelotKey?: CamelotKey;
  energy?: number;
  /** What is left: the DJ's own words. */
  notes?: string;
}

const ENERGY_PART = /^\s*Energy (\d+)\s*$/i;

/** Takes apart a comment in Mixed In Key's style: `8A - Energy 6 - long intro`. */
export function readComment(comment: string | undefined): CommentParts {
  if (!comment) return {};
  const parts = ` ${comment}`.split(' - ');
  const energyAt = parts.slice(0, 3).findIndex((part) => ENERGY_PART.test(part));
  const first = parts[0]?.trim() ?? '';
  // A note name could be a word, so it counts only when the energy follows.
  const opensWithKey = energyAt > 0 || first.split('/').every(readWheelKey);
  const camelotKey = opensWithKey ? readKey(first) : undefined;
  const words = parts.filter(
    (part, at) => at !== energyAt && !(at === 0 && camelotKey) && part.trim() !== '',
  );
  return {
    camelotKey,
    energy: leadingNumber(ENERGY_PART.exec(parts[energyAt] ?? '')?.[1]),
    notes: words.join(' - ').trim(),
  };
}
