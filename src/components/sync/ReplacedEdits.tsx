import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { listReplaced, REPLACED_DAYS } from '@/services/sync/review';
import { Button, Column, SectionLabel, Text } from '../ui';
import { ReplacedEditCard } from './ReplacedEditCard';
import { useQueueList } from './useQueueList';

export function ReplacedEdits(): ReactNode {
  const { items, count, showMore } = useQueueList('replaced', listReplaced);
  if (count === 0) return null;
  return (
    <Column gap="md">
      <Column>
        <SectionLabel flush title={t('sync.replaced.title')} aside={count} />
        <Text color="secondary">{t('sync.replaced.hint', { days: REPLACED_DAYS })}</Text>
      </Column>
      {items.map((edit) => (
        <ReplacedEditCard key={edit.id} edit={edit} />
      ))}
      {showMore && <Button variant="plain" label={t('sync.showMore')} onPress={showMore} />}
    </Column>
  );
}
