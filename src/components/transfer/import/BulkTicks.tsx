import type { ReactNode } from 'react';
import { Button, Column, Row, Text } from '@/components/ui';
import { t } from '@/i18n';
import type { TrackItem } from '@/services/import/contents';
import { freeRoom, type PlannedRow } from '@/services/import/plan';
import { usePlan } from '@/state/notebook';
import type { Preview } from './usePreview';

interface BulkTicksProps {
  preview: Preview;
  shown: readonly PlannedRow[];
}

const itemsOf = (rows: readonly PlannedRow[]): TrackItem[] => rows.map(({ link }) => link.item);

/** Ticks or unticks the rows in view. On the free plan it ticks no more than there is room for. */
export function BulkTicks({
  preview: { plan, tick, startFrom },
  shown,
}: BulkTicksProps): ReactNode {
  const room = usePlan() === 'free' ? freeRoom(plan, 'track') - plan.growth.track : Infinity;
  if (shown.length === 0) return null;

  const ticking = !shown.some((row) => row.planned);
  const fresh = ticking
    ? shown.filter(({ link }) => !link.target.stored && !link.item.factorySample)
    : [];
  const capped = room > 0 && fresh.length > room;
  const label = capped
    ? t('transfer.rows.tickFirst', { count: room })
    : t(ticking ? 'transfer.rows.tickAll' : 'transfer.rows.untickAll');

  function tickShown(): void {
    if (capped) {
      tick(itemsOf(fresh.slice(0, room)), true);
      tick(itemsOf(fresh.slice(room)), false);
    } else if (shown.length === plan.rows.length) {
      startFrom(ticking ? 'everything' : 'nothing');
    } else {
      tick(itemsOf(shown), ticking);
    }
  }

  return (
    <Row gap="sm">
      <Column fill>
        <Text color="secondary">{t('transfer.rows.hint')}</Text>
      </Column>
      <Button variant="plain" label={label} onPress={tickShown} />
    </Row>
  );
}
