import { CAMELOT_KEYS, keyRelation, type CamelotKey } from '@/domain/keys';

export interface Shading {
  /** Highlighted, with the keys that it mixes with tinted. */
  current?: CamelotKey;
  /** Shades each key by its number of tracks instead. */
  counts?: ReadonlyMap<CamelotKey, number>;
}

const RESTING = 0.16;

/** From this opacity up, a segment is bright enough to need dark text. */
export const BRIGHT = 0.7;

// No step lies between 0.45 and BRIGHT, where neither light nor dark text could be read.
const BY_COUNT = [0.08, 0.3, 0.45, BRIGHT, 0.85, 1];

/** A key's two neighbours and its relative. */
export function compatibleKeys(key: CamelotKey): CamelotKey[] {
  return CAMELOT_KEYS.filter((other) => other !== key && keyRelation(key, other) !== 'clash');
}

/** The opacity of a key's colour: by its share of the tracks, or by how it fits the current key. */
export function shadeOf(key: CamelotKey, { current, counts }: Shading): number {
  if (counts) {
    const share = (counts.get(key) ?? 0) / Math.max(1, ...counts.values());
    return BY_COUNT[Math.ceil(share * (BY_COUNT.length - 1))] as number;
  }
  if (key === current) return 1;
  return !current || compatibleKeys(current).includes(key) ? BRIGHT : RESTING;
}
