import { t } from '@/i18n';

export function formatCount(count: number): string {
  return t('insights.number', { value: count });
}

/** A count that fits above a bar: "950", "1.2k", "34k". */
export function formatShortCount(count: number): string {
  if (count < 1000) return String(count);
  return t('insights.thousands', { value: Number((count / 1000).toFixed(count < 10_000 ? 1 : 0)) });
}
