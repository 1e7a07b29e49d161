import { derived } from '../library';
import { matchIndex } from '../matches';
import type { Track } from '../records';
import { compareText } from '../text';
import { findLiveTrack, liveTracks } from '../tracks';

/** A good track to start from: the one with the most matches out, and then the fewest in. */
export const suggestedOpener = derived<Track | undefined>(['track', 'transition'], (library) => {
  const { outgoing, incoming } = matchIndex(library);
  const [best] = Array.from(outgoing, ([id, matches]) => ({
    id,
    out: matches.length,
    into: incoming.get(id)?.length ?? 0,
  })).sort((a, b) => b.out - a.out || a.into - b.into || compareText(a.id, b.id));
  if (best) return findLiveTrack(library, best.id);

  const tracks = liveTracks(library);
  return tracks.find(({ bpm, camelotKey }) => bpm && camelotKey) ?? tracks[0];
});
