import { HOUR_MS, toTimestamp, type Timestamp } from '@/domain/time';
import { localTime, utcMidnight, type Day } from './dates';

/** A time of day as a file gives it. */
export interface Clock {
  seconds: number;
  /** Hours ahead of UTC, where the file names a zone. */
  offset?: number;
}

const HOUR = 60 * 60;
const DAY = 24 * HOUR;
// The clocks going back in autumn is not yet a new day.
const LONGEST_STEP_BACK = 1.5 * HOUR;

const TIME = /(\d{1,2})[:.](\d{2})(?:[:.](\d{2}))?/;
const MORNING = /(?:^|[\d\s])a\.?\s?m\b|午前|上午|오전/i;
const AFTERNOON = /(?:^|[\d\s])p\.?\s?m\b|午後|下午|오후/i;
const NUMBERED_ZONE = /(?:GMT|UTC|\d) ?([+−-])(\d{1,2})(?::?(\d{2}))?$/;

// An abbreviation that several zones share, such as IST, is left to the device's own zone.
// prettier-ignore
const ZONES: Record<string, number> = {
  Z: 0, UTC: 0, GMT: 0, WET: 0, BST: 1, WEST: 1, CET: 1, MEZ: 1, WAT: 1, CEST: 2, MESZ: 2, EET: 2,
  SAST: 2, EEST: 3, MSK: 3, EAT: 3, SGT: 8, HKT: 8, AWST: 8, JST: 9, KST: 9, ACST: 9.5, AEST: 10,
  ACDT: 10.5, AEDT: 11, NZST: 12, NZDT: 13, NDT: -2.5, BRT: -3, ADT: -3, NST: -3.5, EDT: -4,
  EST: -5, CDT: -5, CST: -6, MDT: -6, MST: -7, PDT: -7, PST: -8, AKDT: -8, AKST: -9, HST: -10,
};

function zoneOffset(text: string): number | undefined {
  const [, sign, hours, minutes = 0] = NUMBERED_ZONE.exec(text) ?? [];
  if (sign) return (sign === '+' ? 1 : -1) * (Number(hours) + Number(minutes) / 60);
  return ZONES[/[A-Z]{1,5}$/.exec(text)?.[0] ?? ''];
}

/** Reads `21:36`, `9:36:42 PM EDT` and `18.38.31 GMT+2`. */
export function readClock(text = ''): Clock | undefined {
  const [, hours, minutes = 0, seconds = 0] =
    TIME.exec(text)?.map((part) => Number(part ?? 0)) ?? [];
  if (hours === undefined || hours > 23 || minutes > 59 || seconds > 59) return undefined;
  const hour = AFTERNOON.test(text) ? (hours % 12) + 12 : MORNING.test(text) ? hours % 12 : hours;
  return { seconds: hour * HOUR + minutes * 60 + seconds, offset: zoneOffset(text.trim()) };
}

/** Orders the times of a night that began at `start` and lasted less than a day. */
export function secondsIntoNight(clock: Clock, start: Clock): number {
  return (clock.seconds - start.seconds + LONGEST_STEP_BACK + DAY) % DAY;
}

function instantOf(day: Day, { seconds, offset }: Clock, previous: number): number {
  if (offset !== undefined) return utcMidnight(day) + seconds * 1000 - offset * HOUR_MS;
  const time = localTime(day, seconds);
  // When the clocks go back an hour comes twice, and `Date` takes the first.
  const comesTwice = new Date(time + HOUR_MS).getHours() === new Date(time).getHours();
  return time < previous && comesTwice ? time + HOUR_MS : time;
}

/** Dates a run of times that begins on `first`, going on to the next day at each midnight. */
export function placeClocks(
  first: Day,
  clocks: readonly (Clock | undefined)[],
): (Timestamp | undefined)[] {
  let day = first;
  let previous = { seconds: 0, time: 0 };
  return clocks.map((clock) => {
    if (!clock) return undefined;
    if (clock.seconds < previous.seconds - LONGEST_STEP_BACK) day = { ...day, day: day.day + 1 };
    previous = { seconds: clock.seconds, time: instantOf(day, clock, previous.time) };
    return toTimestamp(previous.time);
  });
}
