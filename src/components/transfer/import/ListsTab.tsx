import type { ReactElement, ReactNode } from 'react';
import { CheckRow, List, Pill, Row } from '@/components/ui';
import type { ListEntity } from '@/domain/trackLists';
import { t } from '@/i18n';
import { formatDate, joinFacts } from '@/i18n/format';
import type { PlannedList } from '@/services/import/plan';
import { size } from '@/theme';
import type { Preview } from './usePreview';

interface ListsTabProps {
  entity: ListEntity;
  preview: Preview;
  header: ReactElement | null;
}

function describeList({ entity, item, date, status, ticked, leftOut }: PlannedList): string {
  const night = entity === 'session';
  return joinFacts(
    status === 'edited' && ticked
      ? t('transfer.lists.replaces')
      : t(`transfer.lists.status.${status}`),
    t('common.tracks', { count: item.tracks.length }),
    ticked && leftOut.length > 0 && t('transfer.lists.leftOut', { count: leftOut.length }),
    date ? formatDate(date) : night && status === 'new' && t('transfer.lists.undated'),
    night && !item.times && t('transfer.lists.untimed'),
  );
}

/** The files' playlists, sets or nights, to choose among. */
export function ListsTab({ entity, preview, header }: ListsTabProps): ReactNode {
  const { plan, tick, choose } = preview;
  const lists = plan.lists.filter((list) => list.entity === entity);
  const anyTicked = lists.some((list) => list.ticked);
  // Replacing a list that was edited here is decided one list at a time.
  const bulk = lists
    .filter(({ status }) => anyTicked || status !== 'edited')
    .map(({ item }) => item);

  function toggleScope(): void {
    const ticks = new Map(plan.lists.map(({ item, ticked }) => [item, ticked]));
    choose({ everything: !plan.choices.everything, ticks });
  }

  return (
    <List
      data={lists}
      keyExtractor={(_, index) => String(index)}
      estimatedItemSize={size.target}
      renderItem={({ item: list }) => (
        <CheckRow
          title={list.name ?? t('transfer.files.asHistory')}
          subtitle={describeList(list)}
          checked={list.ticked}
          onChange={(ticked) => tick([list.item], ticked)}
        />
      )}
      ListHeaderComponent={
        <>
          {header}
          <Row wrap padX="lg" padY="xs" gap="sm">
            <Pill
              label={t(anyTicked ? 'transfer.rows.untickAll' : 'transfer.rows.tickAll')}
              onPress={() => tick(bulk, !anyTicked)}
            />
            <Pill
              role="checkbox"
              label={t('transfer.lists.onlyListed')}
              selected={!plan.choices.everything}
              onPress={toggleScope}
            />
          </Row>
        </>
      }
    />
  );
}
