import { keyOrder, type CamelotKey } from '../keys';
import { derived } from '../library';
import type { NumberRange } from '../search';
import { roundBpm } from '../tempo';
import { liveTracks } from '../tracks';

/** How the library's tracks are spread over the values of one field. */
export interface Spread<Value> {
  /** In rising order of value. */
  counts: ReadonlyMap<Value, number>;
  commonest?: Value;
  known: number;
  missing: number;
}

export interface LibrarySpread {
  keys: Spread<CamelotKey>;
  tempos: Spread<number>;
  energies: Spread<number>;
}

function spreadOf<Value>(
  values: readonly (Value | undefined)[],
  rank: (value: Value) => number,
): Spread<Value> {
  const tally = new Map<Value, number>();
  let missing = 0;
  for (const value of values) {
    if (value === undefined) missing += 1;
    else tally.set(value, (tally.get(value) ?? 0) + 1);
  }
  const counts = new Map(Array.from(tally).sort(([a], [b]) => rank(a) - rank(b)));
  const [commonest] = Array.from(counts).sort(([, a], [, b]) => b - a)[0] ?? [];
  return { counts, commonest, known: values.length - missing, missing };
}

export const librarySpread = derived<LibrarySpread>(['track'], (library) => {
  const tracks = liveTracks(library);
  const keys = tracks.map((track) => track.camelotKey);
  const tempos = tracks.map((track) => track.bpm);
  const energies = tracks.map((track) => track.energy);
  return {
    keys: spreadOf(keys, keyOrder),
    tempos: spreadOf(tempos, Number),
    energies: spreadOf(energies, Number),
  };
});

/** The lowest tempo that this share of the tracks does not exceed. */
function tempoAt({ counts, known }: Spread<number>, share: number): number {
  let passed = 0;
  for (const [bpm, count] of counts) {
    passed += count;
    if (passed >= known * share) return bpm;
  }
  return 0;
}

/** Whole BPMs that enclose the middle half of the tracks. */
export function usualTempo(tempos: Spread<number>): Required<NumberRange> {
  return { min: Math.floor(tempoAt(tempos, 0.25)), max: Math.ceil(tempoAt(tempos, 0.75)) };
}

export interface TempoBand {
  range: NumberRange;
  count: number;
}

const MOST_BANDS = 9;
const BAND_WIDTHS = [2, 4, 5, 10, 15, 20];
const WIDEST_BAND = 40;
const OUTLIER_SHARE = 0.02;
// Gives even a library of one tempo a band on either side.
const MARGIN_BPM = 2;
const BPM_PRECISION = 0.1;

/**
 * Bands of one width, as narrow as the library's range allows. The few tracks far outside that
 * range fall into the first or last band, which is then open at that end.
 */
export function tempoBands(tempos: Spread<number>): TempoBand[] {
  if (tempos.known === 0) return [];
  const slowest = tempoAt(tempos, OUTLIER_SHARE) - MARGIN_BPM;
  const fastest = tempoAt(tempos, 1 - OUTLIER_SHARE) + MARGIN_BPM;
  const bandsAt = (size: number): number =>
    Math.floor(fastest / size) - Math.floor(slowest / size) + 1;
  const width = BAND_WIDTHS.find((size) => bandsAt(size) <= MOST_BANDS) ?? WIDEST_BAND;
  const first = Math.floor(slowest / width);

  const bands = Array.from({ length: bandsAt(width) }, (_, at): TempoBand => {
    const min = (first + at) * width;
    return { range: { min, max: roundBpm(min + width - BPM_PRECISION) }, count: 0 };
  });
  for (const [bpm, count] of tempos.counts) {
    const at = Math.floor(bpm / width) - first;
    const band = bands[Math.max(0, Math.min(at, bands.length - 1))] as TempoBand;
    band.count += count;
    if (at < 0) band.range.min = undefined;
    if (at >= bands.length) band.range.max = undefined;
  }
  return bands;
}
