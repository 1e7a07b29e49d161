import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Group, ListRow } from '@/components/ui';
import { t } from '@/i18n';

export function LibrarySection(): ReactNode {
  return (
    <Group title={t('settings.library')}>
      <ListRow
        chevron
        icon="pricetags-outline"
        title={t('settings.genres.title')}
        onPress={() => router.push('/settings/genres')}
      />
      <ListRow
        chevron
        icon="copy-outline"
        title={t('settings.duplicates')}
        onPress={() => router.push('/settings/duplicates')}
      />
      <ListRow
        chevron
        icon="trash-outline"
        title={t('deleted.title')}
        onPress={() => router.push('/settings/deleted')}
      />
    </Group>
  );
}
