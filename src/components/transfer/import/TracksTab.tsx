import { useDeferredValue, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Choice, Column, EmptyState, List, SearchField } from '@/components/ui';
import { t } from '@/i18n';
import type { TrackItem } from '@/services/import/contents';
import { countRows, findRows, ROW_FILTERS, type RowFilter } from '@/services/import/rowFilters';
import { BulkTicks } from './BulkTicks';
import { EditRowDialog } from './EditRowDialog';
import { PreviewRow, usePreviewRowHeight } from './PreviewRow';
import type { Preview } from './usePreview';

/** Up to this many rows are taken in at a glance, and need no search or filters. */
const FEW_ROWS = 8;
const PAGE_ROWS = 10_000;

function usePlaces(length: number): number[] {
  'use memo';
  return Array.from({ length }, (_, at) => at);
}

interface TracksTabProps {
  preview: Preview;
  header: ReactElement | null;
}

export function TracksTab({ preview, header }: TracksTabProps): ReactNode {
  const { rows, links } = preview.plan;
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<RowFilter>('all');
  const [editing, setEditing] = useState<TrackItem>();
  const [reach, setReach] = useState(PAGE_ROWS);
  const rowHeight = usePreviewRowHeight();
  const shown = findRows(rows, filter, useDeferredValue(query));
  const edited = editing && links.tracks.rows.get(editing);
  // The list lays out every row when its data changes, so it gets places, which a tick leaves alone.
  const places = usePlaces(Math.min(shown.length, reach));

  const filters = (Object.keys(ROW_FILTERS) as RowFilter[])
    .map((value) => ({ value, count: countRows(rows, value) }))
    .filter(({ value, count }) => value === 'all' || value === filter || count > 0)
    .map(({ value, count }) => ({ value, label: t(`transfer.rows.filter.${value}`, { count }) }));

  return (
    <>
      <List
        data={places}
        keyExtractor={String}
        onEndReached={() => setReach(places.length + PAGE_ROWS)}
        estimatedItemSize={rowHeight}
        getFixedItemSize={() => rowHeight}
        renderItem={({ item: at }) =>
          shown[at] && <PreviewRow row={shown[at]} onEdit={setEditing} onTick={preview.tick} />
        }
        ListHeaderComponent={
          <>
            {header}
            {(rows.length > FEW_ROWS || shown.length < rows.length) && (
              <Column padX="lg" padY="sm" gap="xs">
                <SearchField
                  placeholder={t('track.search')}
                  value={query}
                  onChangeText={setQuery}
                />
                {/* Always one line, so that a tick never moves the rows under the finger. */}
                <ScrollView horizontal keyboardShouldPersistTaps="handled">
                  <Choice
                    label={t('transfer.rows.show')}
                    options={filters}
                    value={filter}
                    onChange={setFilter}
                  />
                </ScrollView>
                <BulkTicks preview={preview} shown={shown} />
              </Column>
            )}
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title={t('transfer.rows.nothingFound')}
            body={t('transfer.rows.nothingFoundBody')}
          />
        }
      />
      {edited && (
        <EditRowDialog link={edited} preview={preview} onClose={() => setEditing(undefined)} />
      )}
    </>
  );
}
