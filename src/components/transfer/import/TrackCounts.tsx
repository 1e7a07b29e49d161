import type { ReactNode } from 'react';
import { Column, Row, Text, Tile } from '@/components/ui';
import { t } from '@/i18n';
import type { ImportPlan } from '@/services/import/plan';

const TILES = ['new', 'known', 'skipped'] as const;
const SKIP_REASONS = ['repeats', 'samples', 'unticked', 'nameless'] as const;

function countRows({ rows, links }: ImportPlan) {
  const counts = {
    new: 0,
    known: 0,
    repeats: 0,
    samples: 0,
    unticked: 0,
    nameless: 0,
    adjusted: 0,
  };
  for (const file of links.files) counts.nameless += file.nameless;
  for (const { status, link } of rows) {
    if (status === 'repeat') counts.repeats++;
    else if (status === 'unticked' && link.item.factorySample) counts.samples++;
    else counts[status]++;
    if (link.track.adjusted?.length) counts.adjusted++;
  }
  return { ...counts, skipped: SKIP_REASONS.reduce((sum, reason) => sum + counts[reason], 0) };
}

export function TrackCounts({ plan }: { plan: ImportPlan }): ReactNode {
  const counts = countRows(plan);
  const reasons = SKIP_REASONS.filter((reason) => counts[reason] > 0)
    .map((reason) => t(`transfer.preview.${reason}`, { count: counts[reason] }))
    .join(', ');
  const notes = [
    reasons ? t('transfer.preview.skippedFor', { reasons }) : t('transfer.preview.noneSkipped'),
    counts.adjusted > 0 && t('transfer.preview.adjusted', { count: counts.adjusted }),
  ].filter(Boolean);

  return (
    <Column gap="sm" testID="import-counts">
      <Row wrap gap="sm">
        {TILES.map((kind) => (
          <Tile
            key={kind}
            value={t('transfer.preview.figure', { count: counts[kind] })}
            label={t(`transfer.preview.${kind}`)}
          />
        ))}
      </Row>
      <Text color="secondary">{notes.join(' ')}</Text>
    </Column>
  );
}
