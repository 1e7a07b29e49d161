import { genreIndex, type Genre } from '../genres';
import { CAMELOT_KEYS, keyRelation } from '../keys';
import { derived } from '../library';
import { matchIndex } from '../matches';
import type { Track } from '../records';
import { compareText } from '../text';
import { liveTracks } from '../tracks';

/** A live track, with what a search asks of it as small integers. */
export interface TrackNode {
  track: Track;
  /** Its place in `Graph.nodes`, and in any array of per-track values. */
  index: number;
  /** Its place in `KEY_SLOTS`. */
  key: number;
  /** Its place in `Graph.tempos`, or one past the end without a BPM. */
  tempo: number;
  genre: Genre | undefined;
  /** Its saved matches, better priorities first. */
  matches: { to: TrackNode; priority: number }[];
}

export interface Graph {
  nodes: readonly TrackNode[];
  byId: ReadonlyMap<string, TrackNode>;
  /** Each BPM in the library once, ascending. */
  tempos: readonly number[];
}

/** 1 at the index of each track that a search may take. */
export type Available = Uint8Array;

export const KEY_SLOTS = [...CAMELOT_KEYS, undefined];

const CLASHES = KEY_SLOTS.map((from) =>
  KEY_SLOTS.map((to) => Boolean(from && to && keyRelation(from, to) === 'clash')),
);

/** A missing key clashes with nothing. */
export function keysClash(from: number, to: number): boolean {
  return CLASHES[from]?.[to] === true;
}

export const trackGraph = derived<Graph>(['track', 'transition', 'genre'], (library) => {
  const tracks = liveTracks(library);
  const tempos = Array.from(new Set(tracks.map(({ bpm }) => bpm)))
    .filter((bpm) => bpm !== undefined)
    .sort((a, b) => a - b);
  const tempoPlaces = new Map<Track['bpm'], number>(tempos.map((bpm, at) => [bpm, at]));
  const genres = genreIndex(library).byId;

  const byId = new Map<string, TrackNode>();
  const nodes = tracks.map((track, index) => {
    const key = KEY_SLOTS.indexOf(track.camelotKey);
    const tempo = tempoPlaces.get(track.bpm) ?? tempos.length;
    const genre = track.genreId === undefined ? undefined : genres.get(track.genreId);
    const node: TrackNode = { track, index, key, tempo, genre, matches: [] };
    byId.set(track.id, node);
    return node;
  });

  const graph = { nodes, byId, tempos };
  for (const [id, matches] of matchIndex(library).outgoing) {
    nodeOf(graph, { id }).matches = matches
      .map(({ to, transition }) => ({ to: nodeOf(graph, to), priority: transition.priority }))
      .sort((a, b) => a.priority - b.priority || compareIds(a.to, b.to));
  }
  return graph;
});

export function nodeOf(graph: Graph, { id }: Pick<Track, 'id'>): TrackNode {
  const node = graph.byId.get(id);
  if (!node) throw new Error(`Track ${id} is not in the library`);
  return node;
}

/** The last word in a tie. Unlike `index`, it is the same on every device. */
export function compareIds(a: TrackNode, b: TrackNode): number {
  return compareText(a.track.id, b.track.id);
}

export function matchPriority(from: TrackNode, to: TrackNode): number | undefined {
  return from.matches.find((match) => match.to === to)?.priority;
}

export function availableTracks(
  graph: Graph,
  pool: readonly Track[] | undefined,
  exceptIds: Iterable<string>,
): Available {
  const available = new Uint8Array(graph.nodes.length).fill(pool ? 0 : 1);
  const mark = (id: string, value: number): void => {
    const node = graph.byId.get(id);
    if (node) available[node.index] = value;
  };
  for (const { id } of pool ?? []) mark(id, 1);
  for (const id of exceptIds) mark(id, 0);
  return available;
}
