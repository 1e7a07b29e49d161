import { derivedId } from '@/domain/ids';
import { cutText } from '@/domain/text';
import { addMs, MINUTE_MS, toTimestamp } from '@/domain/time';
import { sampleLibrary, type Sample } from '../../../dev/samples';
import { aTrack, STAMP } from '../../support/records';

const PHRASES = [
  'An Extended Late-Night Reconstruction ',
  '夜明けのハーバーライト',
  'Полуночный паром ',
  'ضوء الميناء ',
  'Unbreakable',
];

const longest = (at: number, length = 200) =>
  cutText(PHRASES[at % PHRASES.length].repeat(20), length);

const renamed = <T>(records: readonly T[]) =>
  records.map((record, at) => ({ ...record, name: longest(at) }));

/** The sample library with names of the greatest length, in several scripts, and a live session. */
export function awkwardLibrary(): Sample {
  const now = toTimestamp(Date.now());
  const sample = sampleLibrary(Date.now());
  const live = {
    id: derivedId('live'),
    status: 'open',
    startedAt: addMs(now, -9 * MINUTE_MS),
  } as const;
  const plays = [sample.track[9], sample.track[0]].map((track, at) => ({
    id: derivedId(`play ${at}`),
    sessionId: live.id,
    trackId: track.id,
    playedAt: addMs(live.startedAt, at * 5 * MINUTE_MS),
    ...STAMP,
  }));

  return {
    track: [
      ...sample.track.map((track, at) =>
        at < 12 ? { ...track, title: longest(at), artist: longest(at + 1) } : track,
      ),
      ...[0, 1].map((at) => aTrack(longest(at), { artist: longest(at), deletedAt: now })),
    ],
    genre: sample.genre.map((genre, at) => ({ ...genre, name: longest(at, 40) })),
    transition: sample.transition,
    playlist: renamed(sample.playlist),
    set: renamed(sample.set),
    session: [...renamed(sample.session), { ...live, ...STAMP }],
    sessionEntry: [...sample.sessionEntry, ...plays],
  };
}
