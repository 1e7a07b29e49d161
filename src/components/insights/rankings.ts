import {
  mostPlayedPairs,
  mostPlayedTracks,
  playedDeadEnds,
  type CountedPair,
  type CountedTrack,
} from '@/domain/insights/rankings';

export type Ranked = CountedTrack | CountedPair;

/** What a track's count is of. */
export type CountUnit = 'plays' | 'nights';

export const RANKINGS = {
  played: { select: mostPlayedTracks, href: '/insights/played' },
  transitions: { select: mostPlayedPairs, href: '/insights/transitions' },
  deadEnds: { select: playedDeadEnds, href: '/insights/dead-ends' },
} as const;

export type RankingName = keyof typeof RANKINGS;

export function rankedKey(item: Ranked): string {
  return 'from' in item ? item.from.id + item.to.id : item.track.id;
}
