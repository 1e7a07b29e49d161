import { withChanges } from '@/domain/library';
import {
  entryLengthMs,
  openSession,
  sessionEnd,
  sessionLengthMs,
  sessionLogs,
  sessionTotals,
} from '@/domain/sessions';
import { addMs, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { aNight, historyOf } from '../../support/nights';
import { aTrack, libraryOf } from '../../support/records';

const [a, b, c] = ['A', 'B', 'C'].map((title) => aTrack(title));
const at = (hours) => addMs('2027-01-07T22:00:00.000Z', hours * HOUR_MS);
const logOf = (night) => [...sessionLogs(libraryOf(night)).values()][0];
const minutesOf = (log) => log.entries.map((_, place) => entryLengthMs(log, place) / MINUTE_MS);

describe('a session’s log', () => {
  it('orders plays by time and then id, however they arrived', () => {
    const night = aNight(at(0), [a, [b, 5], [c, 5]]);
    const [first, ...tied] = night.sessionEntry.map(({ id }) => id);
    night.sessionEntry.reverse();
    expect(logOf(night).entries.map(({ id }) => id)).toEqual([first, ...tied.sort()]);
  });

  it('lets a play last until the next, and the last until the end', () => {
    const log = logOf(aNight(at(0), [a, [b, 4], [c, 10]], { endedAt: at(0.5) }));
    expect(minutesOf(log)).toEqual([4, 6, 20]);
    expect(sessionLengthMs(log)).toBe(30 * MINUTE_MS);
  });

  it.each([
    ['was never ended', { status: 'open' }],
    ['was played into after another device ended it', { endedAt: at(0.05) }],
  ])('ends at its last play if it %s', (_, fields) => {
    const log = logOf(aNight(at(0), [a, [b, 30]], fields));
    expect(sessionEnd(log)).toBe(at(0.5));
    expect(entryLengthMs(log, 1)).toBeUndefined();
  });

  it('gives an untimed history no lengths, and counts no hours for it', () => {
    const untimed = aNight(at(0), [a, b], { untimed: true });
    expect(entryLengthMs(logOf(untimed), 0)).toBeUndefined();
    expect(sessionLengthMs(logOf(untimed))).toBeUndefined();
    const library = libraryOf(historyOf(untimed, aNight(at(24), [a, b])));
    expect(sessionTotals(library)).toEqual({ count: 2, ms: 10 * MINUTE_MS });
  });

  it('counts no hours for a silence of days', () => {
    const library = libraryOf(aNight(at(0), [a, b, [c, 3000]]));
    expect(sessionTotals(library).ms).toBe(10 * MINUTE_MS);
  });

  it('is left alone by a play in another session', () => {
    const [earlier, tonight] = [aNight(at(-24), [a, b]), aNight(at(0), [a, b])];
    const payload = tonight.sessionEntry.pop();
    const library = libraryOf(historyOf(earlier, tonight));
    const before = [...sessionLogs(library).values()];
    const played = withChanges(library, [{ entity: 'sessionEntry', op: 'upsert', payload }]);
    const after = [...sessionLogs(played).values()];
    expect(after[0].entries).toHaveLength(2);
    expect(after[1]).toBe(before[1]);
  });
});

describe('the open session', () => {
  const phone = aNight(at(0), [a], { status: 'open', deviceId: 'phone', name: 'phone' });
  const tablet = aNight(at(1), [b], { status: 'open', deviceId: 'tablet', name: 'tablet' });
  const openOn = (deviceId, hours, ...nights) =>
    openSession(libraryOf(historyOf(...nights)), deviceId, at(hours))?.session.name;

  it('is each device’s own when two started one offline', () => {
    expect(openOn('phone', 2, phone, tablet)).toBe('phone');
    expect(openOn('tablet', 2, phone, tablet)).toBe('tablet');
  });

  it('is the most recently active one on a device that played into neither', () => {
    expect(openOn('laptop', 2, phone, tablet)).toBe('tablet');
  });

  it('stays a device’s own for exactly eight hours', () => {
    expect(openOn('phone', 8, phone, tablet)).toBe('phone');
    expect(openOn('phone', 8.001, phone, tablet)).toBe('tablet');
  });

  it('stays open for days when nothing has happened since', () => {
    expect(openOn('phone', 72, phone)).toBe('phone');
  });

  it('is not an older unended one once a later one has ended', () => {
    const ended = aNight(at(0), [a], { deviceId: 'phone', endedAt: at(2) });
    expect(openOn('phone', 2, ended, tablet)).toBeUndefined();
  });

  it('is one just started here, even if an imported night is dated later', () => {
    const started = aNight(at(0), [], { status: 'open', deviceId: 'phone', name: 'started' });
    expect(openOn('phone', 0, started, aNight(at(500), [a]))).toBe('started');
  });

  it('is never a deleted one', () => {
    const deleted = aNight(at(0), [a], { ...phone.session[0], deletedAt: at(1) });
    expect(openOn('phone', 2, deleted)).toBeUndefined();
  });
});
