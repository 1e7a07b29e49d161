import { format } from 'date-fns/format';
import { isMinor, type CamelotKey } from '@/domain/keys';
import { tonicOf } from '@/domain/keySpelling';
import type { BpmDelta } from '@/domain/tempo';
import { MINUTE_MS, type Timestamp } from '@/domain/time';
import { t } from '.';

export const MISSING = '—';

/** Joins the parts that are there: "6 tracks · 37 min". */
export function joinFacts(...facts: (string | false | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

export function formatTitle({ title }: { title: string }): string {
  return title || t('common.unknownTrack');
}

export function formatBpm(bpm: number | undefined): string {
  return bpm === undefined ? MISSING : bpm.toFixed(1);
}

/** "+1.6%", "0.0%", or "−1.1% ×2" at double tempo. */
export function formatDelta(delta: BpmDelta | undefined): string {
  if (!delta) return MISSING;
  const size = Math.abs(delta.percent).toFixed(1);
  const sign = size === '0.0' ? '' : delta.percent > 0 ? '+' : '−';
  return `${sign}${size}%${{ 0.5: ' ×½', 1: '', 2: ' ×2' }[delta.ratio]}`;
}

/** "A minor" */
export function formatKeyName(key: CamelotKey): string {
  return t(isMinor(key) ? 'common.key.minor' : 'common.key.major', { tonic: tonicOf(key) });
}

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** "3:12" or "1:04:09" */
export function formatClock(ms: number): string {
  const seconds = Math.max(0, Math.floor(ms / 1000));
  const minutes = Math.floor(seconds / 60);
  const lead = minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`;
  return `${lead}:${twoDigits(seconds % 60)}`;
}

/** "37 min" or "2 h 04" */
export function formatLength(ms: number): string {
  const minutes = Math.max(0, Math.round(ms / MINUTE_MS));
  if (minutes < 60) return t('common.minutes', { minutes });
  return t('common.hoursMinutes', {
    hours: Math.floor(minutes / 60),
    minutes: twoDigits(minutes % 60),
  });
}

/** "23:41" */
export function formatTime(time: Timestamp): string {
  return format(time, 'HH:mm');
}

/** "Thu 7 Jan" */
export function formatDay(time: Timestamp): string {
  return format(time, 'EEE d MMM');
}

/** "7 Jan 2027" */
export function formatDate(time: Timestamp): string {
  return format(time, 'd MMM yyyy');
}
