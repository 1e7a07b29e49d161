import type { ReactNode } from 'react';
import { CheckRow, Column, Dialog, Divider } from '@/components/ui';
import { SORT_FIELDS, type TrackSort } from '@/domain/trackOrder';
import { t } from '@/i18n';
import { useFilters } from '@/state/filters';

export function SortDialog({ onClose }: { onClose(): void }): ReactNode {
  const sort = useFilters((state) => state.sort);
  const setSort = useFilters((state) => state.setSort);

  function choose(next: TrackSort): void {
    setSort(next);
    onClose();
  }

  return (
    <Dialog flush title={t('library.sort.label')} onClose={onClose}>
      <Column role="radiogroup" aria-label={t('library.sort.label')}>
        {SORT_FIELDS.map((by) => (
          <CheckRow
            key={by}
            role="radio"
            title={t(`library.sort.${by}`)}
            checked={by === sort.by}
            onChange={() => choose({ by })}
          />
        ))}
      </Column>
      <Divider />
      <CheckRow
        title={t('library.sort.reversed')}
        checked={sort.reversed ?? false}
        onChange={(reversed) => choose({ ...sort, reversed })}
      />
    </Dialog>
  );
}
