import { useState, type ReactNode } from 'react';
import { Button, CheckRow, Dialog } from '@/components/ui';
import { CamelotWheel } from '@/components/wheel/CamelotWheel';
import { compatibleKeys } from '@/components/wheel/shading';
import type { CamelotKey } from '@/domain/keys';
import { t } from '@/i18n';
import { useFilters } from '@/state/filters';

export function KeyFilter({ onClose }: { onClose(): void }): ReactNode {
  const { keys = [] } = useFilters((state) => state.filters);
  const changeFilters = useFilters((state) => state.changeFilters);
  const [widened, setWidened] = useState(keys.length > 1);
  const [current] = keys;

  function filterBy(key: CamelotKey | undefined, withCompatible: boolean): void {
    setWidened(withCompatible);
    changeFilters({ keys: key && [key, ...(withCompatible ? compatibleKeys(key) : [])] });
  }

  function pick(key?: CamelotKey): void {
    filterBy(key, widened);
    onClose();
  }

  return (
    <Dialog
      flush
      title={t('library.filter.key')}
      onClose={onClose}
      actions={current && <Button variant="plain" label={t('common.clear')} onPress={pick} />}
    >
      <CheckRow
        title={t('library.filter.compatible')}
        subtitle={t('library.filter.compatibleHint')}
        checked={widened}
        onChange={(on) => filterBy(current, on)}
      />
      <CamelotWheel current={current} onPress={pick} />
    </Dialog>
  );
}
