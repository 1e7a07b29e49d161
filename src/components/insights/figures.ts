import { format } from 'date-fns/format';
import type { PlayedMonth } from '@/domain/insights/months';
import { HOUR_MS } from '@/domain/time';
import { t } from '@/i18n';

export function formatCount(count: number): string {
  return t('insights.number', { value: count });
}

/** A count that fits above a bar: "950", "1.2k", "34k". */
export function formatShortCount(count: number): string {
  if (count < 1000) return String(count);
  return t('insights.thousands', { value: Number((count / 1000).toFixed(count < 10_000 ? 1 : 0)) });
}

/** "0.5", "7.5" or "71". Any time at all is at least "0.1". */
export function formatHours(ms: number): string {
  const hours = ms / HOUR_MS;
  return formatCount(Math.max(ms > 0 ? 0.1 : 0, Number(hours.toFixed(hours < 10 ? 1 : 0))));
}

const MONTH_PATTERNS = { bare: 'MMM', short: 'MMM yyyy', full: 'MMMM yyyy' };

export function formatMonth({ start }: PlayedMonth, form: keyof typeof MONTH_PATTERNS): string {
  return format(start, MONTH_PATTERNS[form]);
}
