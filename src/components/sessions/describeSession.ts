import { format } from 'date-fns/format';
import type { Session } from '@/domain/records';
import { sessionLengthMs, type SessionLog } from '@/domain/sessions';
import type { Timestamp } from '@/domain/time';
import { t } from '@/i18n';
import { formatLength, joinFacts } from '@/i18n/format';

export function sessionTitle({ name, startedAt }: Session): string {
  return name ?? t('session.unnamed', { weekday: format(startedAt, 'EEEE') });
}

/** "28 tracks · 2 h 04 · 19 proven". The open session is given `now`, and runs until then. */
export function describeSession(log: SessionLog, proven: number, now?: Timestamp): string {
  const length = sessionLengthMs(log, now);
  return joinFacts(
    t('common.tracks', { count: log.entries.length }),
    length !== undefined && formatLength(length),
    proven > 0 && t('session.proven', { count: proven }),
  );
}
