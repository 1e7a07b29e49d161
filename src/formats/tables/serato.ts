import { DAY_MS } from '@/domain/time';
import { placeClocks, readClock, secondsIntoNight, type Clock } from '../clocks';
import { addTrack, emptyCollection, finishCollection } from '../collecting';
import { findDate, noonOf, utcMidnight, type Day, type WrittenDate } from '../dates';
import { forEachPaced } from '../pacer';
import type { DateOrder, ReadResult, TextFile } from '../reading';
import { readSeconds } from '../values';
import type { Cells } from './columns';
import { interpretRow, isTotal } from './rowTrack';

interface Play {
  track: number;
  clock?: Clock;
}

/** The first row of a Serato history is the session, which has times and nothing of a track. */
export function isSessionRow(first: Cells, second: Cells): boolean {
  if (first.artist || first.deck || first.bpm) return false;
  if (first.startTime) return !!findDate(first.startTime) && !findDate(second.startTime ?? '');
  const differs = second.deck || second.artist || findDate(first.title ?? '');
  return first.playtime !== undefined && !!differs;
}

/** The order in which the date reads, if it has one reading or the session's end tells. */
function evidentOrder(start: WrittenDate, end: WrittenDate | undefined): DateOrder | undefined {
  if (utcMidnight(start.dayFirst) === utcMidnight(start.monthFirst)) return 'dayFirst';
  return (['dayFirst', 'monthFirst'] as const).find(
    (order) => end && utcMidnight(end[order]) - utcMidnight(start[order]) === DAY_MS,
  );
}

/** Serato exports rows as they are sorted on screen, which may be by any column. */
function inPlayedOrder(plays: Play[], start: Clock | undefined, session: Cells): Play[] {
  const overADay = (readSeconds(session.playtime) ?? 0) * 1000 > 0.9 * DAY_MS;
  if (!start || overADay || !plays.every(({ clock }) => clock)) return plays;
  const place = ({ clock = start }: Play): number => secondsIntoNight(clock, start);
  const stepsBack = plays.filter((play, at) => place(play) < place(plays[at - 1] ?? play));
  // One step back is the end of summer time.
  return stepsBack.length > 1 ? plays.sort((a, b) => place(a) - place(b)) : plays;
}

/** The same after a rename, and after a spreadsheet has dropped the session's seconds. */
function sessionKey(session: Cells, day: Day | undefined, start: Clock | undefined): string {
  if (!day || !start) return `${session.title}/${readSeconds(session.playtime)}`;
  return `${day.year}-${day.month}-${day.day}/${Math.floor(start.seconds / 60)}`;
}

export async function readSeratoHistory(
  { name, answers, pace }: TextFile,
  session: Cells,
  rows: readonly Cells[],
): Promise<ReadResult> {
  const { startTime = '', endTime = '', title = '' } = session;
  const written = findDate(startTime || title);
  let day: Day | undefined;
  if (written) {
    const order = evidentOrder(written, findDate(endTime)) ?? answers.dateOrder;
    if (!order) {
      const days = { dayFirst: noonOf(written.dayFirst), monthFirst: noonOf(written.monthFirst) };
      return { kind: 'question', question: { topic: 'dateOrder', text: written.text, ...days } };
    }
    day = written[order];
  }

  const collection = emptyCollection();
  const listed: Play[] = [];
  await forEachPaced(rows, pace, (cells) => {
    if (cells === rows.at(-1) && isTotal(cells)) return;
    const track = addTrack(collection, interpretRow(cells));
    if (track !== undefined) listed.push({ track, clock: readClock(cells.startTime) });
  });

  const start = readClock(startTime.replace(written?.text ?? '', ''));
  const played = inPlayedOrder(listed, start, session);
  const [began, ...times] = day ? placeClocks(day, [start, ...played.map((p) => p.clock)]) : [];
  collection.histories.push({
    name: title || name,
    sourceKey: sessionKey(session, day, start),
    date: began ?? (day && noonOf(day)),
    plays: played.map(({ track }, at) => ({ track, playedAt: times[at] })),
  });
  return finishCollection('serato', collection);
}
