import { derived } from '../library';
import type { Track } from '../records';
import { SET_LENGTH_RANGE } from '../sets';
import { chainLength } from './chains';
import { availableTracks, compareIds, trackGraph, type TrackNode } from './graph';

const CONTENDERS = 500;

/** A good track to start from: the one that opens the longest run of saved matches. */
export const suggestedOpener = derived<Track | undefined>(['track', 'transition'], (library) => {
  const graph = trackGraph(library);
  const available = availableTracks(graph, undefined, []);
  const byMatches = (a: TrackNode, b: TrackNode): number =>
    b.matches.length - a.matches.length || compareIds(a, b);

  const [best] = graph.nodes
    .filter(({ matches }) => matches.length > 0)
    .sort(byMatches)
    .slice(0, CONTENDERS)
    .map((node) => ({ node, chain: chainLength(node, available, SET_LENGTH_RANGE.max) }))
    .sort((a, b) => b.chain - a.chain || byMatches(a.node, b.node));
  const analysed = graph.nodes.find(({ track }) => track.bpm && track.camelotKey);
  return (best?.node ?? analysed ?? graph.nodes[0])?.track;
});
