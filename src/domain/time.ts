/** An instant as `Date#toISOString` writes it, so that text order is time order. */
export type Timestamp = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function toTimestamp(epochMs: number): Timestamp {
  return new Date(epochMs).toISOString();
}

export function addMs(time: Timestamp, ms: number): Timestamp {
  return toTimestamp(Date.parse(time) + ms);
}

export function msBetween(from: Timestamp, to: Timestamp): number {
  return Date.parse(to) - Date.parse(from);
}

/** `now`, unless a wrong clock would put it at or before `previous`. */
export function nowOrAfter(now: Timestamp, previous: Timestamp | undefined): Timestamp {
  return previous === undefined || now > previous ? now : addMs(previous, 1);
}
