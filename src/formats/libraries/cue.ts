import { toTimestamp } from '@/domain/time';
import { readClock } from '../clocks';
import { addFileList, addTrack, emptyCollection, finishCollection } from '../collecting';
import type { IncomingHistory } from '../collection';
import { dayInName, localTime, noonOf } from '../dates';
import { FileError } from '../fileError';
import { interpretTrack } from '../incomingTrack';
import { forEachLine } from '../lines';
import type { ReadResult, TextFile } from '../reading';

const COMMAND = /^(TRACK|TITLE|PERFORMER|FILE|INDEX 01|REM DATE|REM RECORDED_BY)\s+/i;
const FRAMES_PER_SECOND = 75;

/** The commands of the sheet's header or of one track, by name. */
type Section = Partial<Record<string, string>>;

export function isCueSheet(lines: readonly string[]): boolean {
  return (
    /^(REM|TITLE|PERFORMER|FILE|CATALOG) /i.test(lines[0] ?? '') &&
    lines.some((line) => /^TRACK \d+ AUDIO$/i.test(line))
  );
}

/** rekordbox writes hours, minutes and seconds where the standard has minutes, seconds, frames. */
function startSeconds(index: string | undefined, fromRekordbox: boolean): number | undefined {
  const [, a, b = 0, c = 0] = /^(\d{1,4}):(\d\d):(\d\d)$/.exec(index ?? '')?.map(Number) ?? [];
  if (a === undefined) return undefined;
  return fromRekordbox ? (a * 60 + b) * 60 + c : a * 60 + b + c / FRAMES_PER_SECOND;
}

/** The cue sheet beside a recorded mix. It is a night's history if it says which night. */
export async function readCueSheet(file: TextFile): Promise<ReadResult> {
  const header: Section = {};
  const sections: Section[] = [];
  await forEachLine(file, (text) => {
    const line = text.trim();
    const [opening, command] = COMMAND.exec(line) ?? [];
    if (!opening || !command) return;
    if (command.toUpperCase() === 'TRACK') sections.push({});
    const value = line.slice(opening.length);
    const section = sections.at(-1) ?? header;
    // A FILE after a track's INDEX belongs to the tracks that follow.
    if (!section['INDEX 01']) section[command.toUpperCase()] = /^"(.*)"/.exec(value)?.[1] ?? value;
  });
  if (!sections.at(-1)?.['INDEX 01']) throw new FileError('truncated');

  const { 'REM DATE': recorded = '', 'REM RECORDED_BY': program = '' } = header;
  const day = dayInName(recorded);
  const clock = readClock(recorded);
  const start = day && clock && localTime(day, clock.seconds);

  const collection = emptyCollection();
  const plays: IncomingHistory['plays'] = [];
  for (const { TITLE: title, PERFORMER: artist, FILE: location, 'INDEX 01': index } of sections) {
    const track = addTrack(collection, interpretTrack({ title, artist, location }));
    const seconds = startSeconds(index, program.startsWith('rekordbox'));
    const timed = start !== undefined && seconds !== undefined;
    if (track === undefined) continue;
    plays.push({ track, playedAt: timed ? toTimestamp(start + seconds * 1000) : undefined });
  }

  const name = header.TITLE || file.name;
  if (day) {
    const date = start === undefined ? noonOf(day) : toTimestamp(start);
    collection.histories.push({ name, sourceKey: `${recorded}/${name}`, date, plays });
  } else if (plays.length > 0) {
    addFileList(collection, name, { maybeHistory: true });
  }
  return finishCollection('cue', collection);
}
