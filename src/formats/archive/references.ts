import type { Archive } from './schema';

type Holders = Pick<Archive, 'matches' | 'playlists' | 'sets' | 'sessions'>;

/** Calls `visit` with each track id that a match or a list names, and the path to it. */
export function visitTrackIds(
  { matches, playlists, sets, sessions }: Holders,
  visit: (id: string, path: PropertyKey[]) => void,
): void {
  matches.forEach((match, at) => {
    visit(match.fromTrackId, ['matches', at, 'fromTrackId']);
    visit(match.toTrackId, ['matches', at, 'toTrackId']);
  });
  playlists.forEach(({ trackIds }, at) => {
    trackIds.forEach((id, place) => visit(id, ['playlists', at, 'trackIds', place]));
  });
  sets.forEach(({ startTrackId, steps }, at) => {
    visit(startTrackId, ['sets', at, 'startTrackId']);
    steps.forEach(({ trackId }, place) => visit(trackId, ['sets', at, 'steps', place, 'trackId']));
  });
  sessions.forEach(({ entries }, at) => {
    entries.forEach(({ trackId }, place) => {
      visit(trackId, ['sessions', at, 'entries', place, 'trackId']);
    });
  });
}
