import { groupBy } from '../groupBy';
import { derived, type Library } from '../library';
import { playTimes } from '../plays';
import { playedMs, sessionLogs, type SessionLog } from '../sessions';
import { rankTracks, type CountedTrack } from './rankings';

/** A month of the device's calendar. A night belongs to the month in which it began. */
export interface PlayedMonth {
  /** `2027-01` */
  id: string;
  start: Date;
  nights: readonly SessionLog[];
  /** Nights imported without times add nothing. */
  ms: number;
}

function monthId(date: Date): string {
  return `${date.getFullYear()}-${String(date.getMonth() + 1).padStart(2, '0')}`;
}

const nightsByMonth = derived(['session', 'sessionEntry'], (library) =>
  groupBy(sessionLogs(library).values(), ({ session }) => monthId(new Date(session.startedAt))),
);

function monthAt(library: Library, year: number, monthIndex: number): PlayedMonth {
  const start = new Date(year, monthIndex);
  const nights = nightsByMonth(library).get(monthId(start)) ?? [];
  const ms = nights.reduce((total, log) => total + playedMs(log), 0);
  return { id: monthId(start), start, nights, ms };
}

export function findMonth(library: Library, id: string): PlayedMonth | undefined {
  const [, year, month] = /^(\d{4})-(0[1-9]|1[0-2])$/.exec(id) ?? [];
  return year === undefined ? undefined : monthAt(library, Number(year), Number(month) - 1);
}

/** The months with a night in them, newest first. */
export function playedMonths(library: Library): PlayedMonth[] {
  return Array.from(nightsByMonth(library).keys()).flatMap((id) => findMonth(library, id) ?? []);
}

/** Runs of `length` months, the latest run first. Each ends with a night, so none is empty. */
export function monthPages(library: Library, length: number): PlayedMonth[][] {
  const pages: PlayedMonth[][] = [];
  for (const { id, start } of playedMonths(library)) {
    if (pages.at(-1)?.some((month) => month.id === id)) continue;
    const first = start.getMonth() - length + 1;
    pages.push(
      Array.from({ length }, (_, at) => monthAt(library, start.getFullYear(), first + at)),
    );
  }
  return pages;
}

/** A month's tracks, by the number of nights on which each was played. */
export function tracksOfMonth(library: Library, { nights }: PlayedMonth): CountedTrack[] {
  const counts = new Map<string, number>();
  for (const log of nights) {
    for (const id of playTimes(library, log).keys()) counts.set(id, (counts.get(id) ?? 0) + 1);
  }
  return rankTracks(library, counts);
}
