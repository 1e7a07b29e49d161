import { toTimestamp, type Timestamp } from '@/domain/time';
import type { DateOrder } from './reading';

/** A day on the calendar, in no zone. January is month 1. */
export interface Day {
  year: number;
  month: number;
  day: number;
}

const YEARS = { min: 1970, max: 2200 };
const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const MONTH_NAME = `(?:${MONTHS.join('|')})[a-z]{0,6}`;
const GAP = '[-/., 年月]{1,2}';
const DATE = new RegExp(
  `(\\d{1,4}|${MONTH_NAME})(${GAP})(\\d{1,2}|${MONTH_NAME})${GAP}(\\d{1,4})(?![\\d:])`,
  'i',
);
const DATE_IN_NAME = /(?:^|\D)(\d{4})([-._]?)(\d{2})\2(\d{2})(?!\d)/;

export function utcMidnight({ year, month, day }: Day): number {
  return Date.UTC(year, month - 1, day);
}

export function dayOf(year: number, month: number, day: number): Day | undefined {
  if (year < YEARS.min || year > YEARS.max || day > 31) return undefined;
  const exists = new Date(utcMidnight({ year, month, day })).getUTCMonth() === month - 1;
  return exists ? { year, month, day } : undefined;
}

/** The instant at which the device's clock shows this day and time. */
export function localTime({ year, month, day }: Day, seconds: number): number {
  return new Date(year, month - 1, day, 0, 0, seconds).getTime();
}

/** Stands for a day with no time: noon is on that same day in nearly every zone. */
export function noonOf(day: Day): Timestamp {
  return toTimestamp(localTime(day, 12 * 60 * 60));
}

/** The night that a name such as `HISTORY 2024-01-10` or `20240110 Tresor` gives. */
export function dayInName(name: string): Day | undefined {
  const [, year, , month, day] = DATE_IN_NAME.exec(name) ?? [];
  return year === undefined ? undefined : dayOf(Number(year), Number(month), Number(day));
}

export function dateInName(name: string): Timestamp | undefined {
  const day = dayInName(name);
  return day && noonOf(day);
}

export interface WrittenDate extends Record<DateOrder, Day> {
  text: string;
}

function readings(first: string, gap: string, second: string, third: string): (Day | undefined)[] {
  const [a = 0, b = 0, c = 0] = [first, second, third].map(
    (part) => Number(part) || MONTHS.indexOf(part.slice(0, 3).toLowerCase()) + 1,
  );
  if (/^\d{4}$/.test(first)) return [dayOf(a, b, c)];
  const year = third.length <= 2 ? 2000 + c : c;
  if (/\D/.test(first)) return [dayOf(year, a, b)];
  // No locale that writes dates with dots puts the month first.
  if (/\D/.test(second) || gap.startsWith('.')) return [dayOf(year, b, a)];
  return [dayOf(year, b, a), dayOf(year, a, b)];
}

/** The first date in a text, read both ways. The two are the same day unless it is ambiguous. */
export function findDate(text: string): WrittenDate | undefined {
  const [found, first = '', gap = '', second = '', third = ''] = DATE.exec(text) ?? [];
  if (found === undefined) return undefined;
  const [dayFirst, monthFirst] = readings(first, gap, second, third).filter(Boolean);
  return dayFirst && { text: found, dayFirst, monthFirst: monthFirst ?? dayFirst };
}
