import { t } from '@/i18n';
import { formatBpm, joinFacts } from '@/i18n/format';
import type { TrackItem } from '@/services/import/contents';
import type { PlannedRow } from '@/services/import/plan';

type Flag = 'new' | 'known' | 'duplicate' | 'both' | 'sample' | 'unticked';

export function flagOf({ status, link: { item, twin, target } }: PlannedRow): Flag {
  if (status === 'unticked') return item.factorySample ? 'sample' : 'unticked';
  if (twin && twin !== target) return 'both';
  return status === 'repeat' || (status === 'known' && twin) ? 'duplicate' : status;
}

/** "Yours has 124.0, 8A", where the file has another BPM or key. */
export function describeChange({ planned }: PlannedRow): string | undefined {
  const stored = planned?.target.stored;
  if (!planned?.changes?.changed || !stored) return undefined;
  const { bpm, camelotKey } = planned.changes.changed;
  const values = [bpm && formatBpm(stored.bpm), camelotKey && stored.camelotKey];
  return t('transfer.rows.flag.changed', { values: values.filter(Boolean).join(', ') });
}

/** "Title cut · BPM left out" */
export function describeAdjustments(track: TrackItem): string {
  const remarks = track.adjusted?.map((field) =>
    t(`transfer.rows.flag.${typeof track[field] === 'string' ? 'cut' : 'dropped'}`, {
      field: t(`transfer.field.${field}`),
    }),
  );
  return joinFacts(...(remarks ?? []));
}
