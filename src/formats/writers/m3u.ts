import type { OutgoingList, OutgoingTrack } from '../collection';
import { EXACT_NAME } from '../libraries/m3u';
import { nameTrack } from '../naming';

const UNKNOWN_LENGTH = -1;

const oneLine = (text: string): string => text.replace(/[\r\n]+/g, ' ');

function entryLines({ title, artist, durationSeconds, location }: OutgoingTrack): string[] {
  if (!location) return [];
  const seconds = durationSeconds === undefined ? UNKNOWN_LENGTH : Math.round(durationSeconds);
  const label = oneLine(artist ? `${artist} - ${title}` : title);
  const guess = nameTrack({ title: label });
  const readsBack = guess.title === title && guess.artist === artist;
  return [
    ...(readsBack ? [] : [EXACT_NAME + [title, artist ?? ''].map(encodeURIComponent).join(',')]),
    `#EXTINF:${seconds},${label}`,
    // A line that opens with # would be a comment.
    location.replace(/^#/, './#'),
  ];
}

/** A playlist as rekordbox writes one. Tracks without a path are left out. */
export function writeM3u({ name, tracks }: OutgoingList): string {
  const lines = ['#EXTM3U', `#PLAYLIST:${name}`, ...tracks.flatMap(entryLines)];
  return lines.map((line) => `${oneLine(line)}\r\n`).join('');
}
