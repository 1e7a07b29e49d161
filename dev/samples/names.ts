import type { Random } from './random';
import {
  ADJECTIVES,
  FIRST_NAMES,
  FOREIGN_TITLES,
  GROUP_ENDINGS,
  MIX_NAMES,
  NOUNS,
  PHRASES,
  SYLLABLES,
} from './words';

// Coined words give a large library the wide vocabulary of a real one.
function coinedWord({ int, pick }: Random): string {
  const word = Array.from({ length: int(2, 3) }, () => pick(SYLLABLES)).join('');
  return word.charAt(0).toUpperCase() + word.slice(1);
}

export function artistName(random: Random): string {
  const { chance, pick } = random;
  if (chance(0.5)) return `${pick(FIRST_NAMES)} ${coinedWord(random)}`;
  if (chance(0.35)) return `${coinedWord(random)} ${pick(GROUP_ENDINGS)}`;
  if (chance(0.3)) return `${coinedWord(random)} & ${coinedWord(random)}`;
  return chance(0.3) ? `DJ ${coinedWord(random)}` : coinedWord(random);
}

export function plainTitle({ pick }: Random): string {
  return `${pick(ADJECTIVES)} ${pick(NOUNS)}`;
}

function songName(random: Random): string {
  const { chance, pick } = random;
  if (chance(0.06)) return pick(FOREIGN_TITLES);
  if (chance(0.15)) return `${pick(PHRASES)} ${pick(NOUNS)}`;
  if (chance(0.25)) return coinedWord(random);
  return chance(0.3) ? `${coinedWord(random)} ${pick(NOUNS)}` : plainTitle(random);
}

export function trackTitle(random: Random, artists: readonly string[]): string {
  const { chance, pick } = random;
  const song = songName(random) + (chance(0.08) ? ` feat. ${pick(artists)}` : '');
  if (chance(0.15)) return `${song} (${pick(artists)} Remix)`;
  return chance(0.4) ? `${song} (${pick(MIX_NAMES)})` : song;
}
