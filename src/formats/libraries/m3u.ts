import { toTimestamp, type Timestamp } from '@/domain/time';
import { placeClocks, readClock, type Clock } from '../clocks';
import { addFileList, addTrack, emptyCollection, finishCollection } from '../collecting';
import type { IncomingHistory, IncomingTrack } from '../collection';
import { dateInName, dayInName } from '../dates';
import { FileError } from '../fileError';
import { interpretTrack, trackAsWritten } from '../incomingTrack';
import { forEachLine } from '../lines';
import { hasAudioExtension, nativePath, unescapePercents } from '../paths';
import type { ReadResult, TextFile } from '../reading';
import { leadingNumber } from '../values';

/** Our exports give the title and artist apart wherever `Artist - Title` would be misread. */
export const EXACT_NAME = '#BLENDLINE:';

const DIRECTIVE = /^#(EXTM3U|EXTINF|EXTVDJ|TIME|PLAYLIST|BLENDLINE)\b:?/i;
const EXTINF = /^(-?[\d.]*)(?:\s+[\w-]+="[^"]*")*\s*,/;

/** The lines that come before a path, by directive. */
type Directives = Partial<Record<string, string>>;

interface Play {
  track: number;
  clock?: Clock;
  playedAt?: Timestamp;
}

/** An M3U has directives, or else is nothing but paths. */
export function isM3u(lines: readonly string[]): boolean {
  if (lines.some((line) => /^#(EXTM3U|EXTINF|EXTVDJ:|TIME:)/i.test(line))) {
    return /^#|[\\/]/.test(lines[0] ?? '');
  }
  const paths = lines.filter((line) => !/^#(?![\t,;])/.test(line));
  return paths.length > 0 && paths.every(hasAudioExtension);
}

/** VirtualDJ's tags only look like XML: nothing in them is escaped. */
function virtualDjTag({ EXTVDJ = '' }: Directives, name: string): string | undefined {
  const start = EXTVDJ.indexOf(`<${name}>`);
  const end = EXTVDJ.indexOf(`</${name}>`, start);
  return start < 0 || end < 0 ? undefined : EXTVDJ.slice(start + name.length + 2, end);
}

function trackOf(directives: Directives, path: string): IncomingTrack | undefined {
  const { EXTINF: info = '', BLENDLINE: exactName } = directives;
  const [opening, seconds] = EXTINF.exec(info) ?? [];
  const file = {
    durationSeconds: leadingNumber(virtualDjTag(directives, 'songlength') ?? seconds),
    location: nativePath(path),
  };
  if (exactName !== undefined) {
    const [title, artist] = exactName.split(',', 2).map(unescapePercents);
    return trackAsWritten({ title, artist, ...file });
  }
  return interpretTrack({
    title: virtualDjTag(directives, 'title') ?? (opening && info.slice(opening.length)),
    artist: virtualDjTag(directives, 'artist'),
    mix: virtualDjTag(directives, 'remix'),
    ...file,
  });
}

function playOf(directives: Directives, track: number): Play {
  const unixTime = virtualDjTag(directives, 'lastplaytime') ?? '';
  return {
    track,
    clock: readClock(directives.TIME ?? virtualDjTag(directives, 'time')),
    playedAt: /^\d{9,10}$/.test(unixTime) ? toTimestamp(Number(unixTime) * 1000) : undefined,
  };
}

function historyOf(name: string, played: Play[]): IncomingHistory {
  // Older histories have times of day alone, and the date in their name.
  const day = dayInName(name);
  const clocks = played.map(({ clock }) => clock);
  const times =
    day && !played.every(({ playedAt }) => playedAt)
      ? placeClocks(day, clocks)
      : played.map(({ playedAt }) => playedAt);
  return {
    name,
    sourceKey: played[0]?.playedAt ?? name,
    date: times[0] ?? dateInName(name),
    plays: played.map(({ track }, at) => ({ track, playedAt: times[at] })),
  };
}

export async function readM3u(file: TextFile): Promise<ReadResult> {
  const collection = emptyCollection();
  const plays: Play[] = [];
  const seen: Directives = {};
  let pending: Directives = {};

  await forEachLine(file, (text) => {
    const line = text.trim();
    const [opening, directive] = DIRECTIVE.exec(line) ?? [];
    if (opening && directive) {
      const name = directive.toUpperCase();
      seen[name] = pending[name] = line.slice(opening.length).trim();
    } else if (!line.startsWith('#')) {
      const track = addTrack(collection, trackOf(pending, line));
      if (track !== undefined) plays.push(playOf(pending, track));
      pending = {};
    }
  });
  if ((pending.EXTINF ?? pending.EXTVDJ) !== undefined) throw new FileError('truncated');

  const name = seen.PLAYLIST || file.name;
  const format = (seen.EXTVDJ ?? seen.TIME) === undefined ? 'm3u' : 'virtualDj';
  // A saved playlist can have `lastplaytime` too, but only a history has the time of day.
  if (plays.some(({ clock }) => clock)) {
    // The oldest histories, those with #TIME, run from the last play to the first.
    collection.histories.push(historyOf(name, seen.TIME ? plays.reverse() : plays));
  } else if (plays.length > 0) {
    addFileList(collection, name, { maybeHistory: format === 'm3u' });
  }
  return finishCollection(format, collection);
}
