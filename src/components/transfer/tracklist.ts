import type { Library } from '@/domain/library';
import { sessionEntries } from '@/domain/sessions';
import { msBetween } from '@/domain/time';
import type { TrackList } from '@/domain/trackLists';
import type { OutgoingTrack } from '@/formats/collection';
import { formatClock, formatTitle } from '@/i18n/format';
import { outgoingTracks } from '@/services/export/files';

/** "Artist - Title" on one line, as DJs post it and as mix hosts read it. */
export function credit(track: OutgoingTrack): string {
  return [track.artist, formatTitle(track)].filter(Boolean).join(' - ').replace(/\s+/g, ' ');
}

/** A line for each track: after its time from the start if there is one, else after its number. */
export function tracklist(library: Library, list: TrackList): string {
  const times =
    'startedAt' in list && !list.untimed
      ? sessionEntries(library, list.id).map(({ playedAt }) =>
          formatClock(msBetween(list.startedAt, playedAt)),
        )
      : [];
  return outgoingTracks(library, list)
    .map((track, at) => `${times[at] ?? `${at + 1}.`} ${credit(track)}`)
    .join('\n');
}
