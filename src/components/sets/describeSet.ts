import type { SetSummary } from '@/domain/sets';
import { t } from '@/i18n';
import { formatLength, joinFacts } from '@/i18n/format';

/** "16 of 19 proven" */
export function describeProven({ proven, transitions }: SetSummary): string {
  return t('set.provenShort', { proven, count: transitions });
}

/** "6 tracks · 37 min · 4 of 5 transitions proven" */
export function describeSet(summary: SetSummary, { short = false } = {}): string {
  const { tracks, transitions, proven, runningTime } = summary;
  const length = runningTime && formatLength(runningTime.seconds * 1000);
  return joinFacts(
    t('common.tracks', { count: tracks }),
    length && runningTime.estimated ? t('set.about', { length }) : length,
    transitions > 0 &&
      (short ? describeProven(summary) : t('set.proven', { proven, count: transitions })),
  );
}
