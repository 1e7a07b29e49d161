import { fitBetween } from '../fit';
import type { KeyRelation } from '../keys';
import type { PlayedPairs } from '../plays';
import type { TrackNode } from './graph';

// A neighbouring key costs no more than the same one, or a set would never leave it.
const KEY_ROUGHNESS: Record<KeyRelation | 'unknown', number> = {
  same: 0,
  adjacent: 0,
  relative: 0.5,
  unknown: 12,
  clash: 200,
};
const PER_TEMPO_PERCENT = 0.5;
const PER_ENERGY_LEVEL = 0.5;
const OTHER_GENRE = 6;
const NEVER_PLAYED = 8;

/** How much an unproven step is likely to be felt. Zero is seamless. */
export function roughness(from: TrackNode, to: TrackNode, played: PlayedPairs): number {
  const { relation = 'unknown', delta } = fitBetween(from.track, to.track, 0);
  const energyGap = from.track.energy && to.track.energy ? from.track.energy - to.track.energy : 1;
  return (
    KEY_ROUGHNESS[relation] +
    PER_TEMPO_PERCENT * Math.abs(delta?.percent ?? 0) +
    PER_ENERGY_LEVEL * Math.abs(energyGap) +
    (from.genre === to.genre ? 0 : OTHER_GENRE) +
    (played.get(from.track.id)?.has(to.track.id) ? 0 : NEVER_PLAYED)
  );
}
