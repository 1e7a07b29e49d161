// prettier-ignore
export const CAMELOT_KEYS = [
  '1A', '1B', '2A', '2B', '3A', '3B', '4A', '4B', '5A', '5B', '6A', '6B',
  '7A', '7B', '8A', '8B', '9A', '9B', '10A', '10B', '11A', '11B', '12A', '12B',
] as const;

export type CamelotKey = (typeof CAMELOT_KEYS)[number];

/** `adjacent` is the relation that the app shows as "±1". */
export type KeyRelation = 'same' | 'adjacent' | 'relative' | 'clash';

export function keyNumber(key: CamelotKey): number {
  return parseInt(key, 10);
}

export function isMinor(key: CamelotKey): boolean {
  return key.endsWith('A');
}

/** The wheel wraps, so 13 is 1 and 0 is 12. */
export function keyAt(number: number, minor: boolean): CamelotKey {
  return `${((((number - 1) % 12) + 12) % 12) + 1}${minor ? 'A' : 'B'}` as CamelotKey;
}

/** The key's place in `CAMELOT_KEYS`: by number, then letter. */
export function keyOrder(key: CamelotKey): number {
  return keyNumber(key) * 2 - (isMinor(key) ? 2 : 1);
}

export function keyRelation(from: CamelotKey, to: CamelotKey): KeyRelation {
  if (from === to) return 'same';
  const hours = Math.abs(keyNumber(from) - keyNumber(to));
  if (hours === 0) return 'relative';
  return (hours === 1 || hours === 11) && isMinor(from) === isMinor(to) ? 'adjacent' : 'clash';
}
