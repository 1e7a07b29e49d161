import { useState, type ReactNode } from 'react';
import {
  Button,
  Column,
  ConfirmDialog,
  EmptyState,
  goBack,
  List,
  Screen,
  Scroll,
  Text,
  TopBar,
} from '@/components/ui';
import { recentlyDeleted, RETENTION_DAYS, type RecentlyDeleted } from '@/domain/deleted';
import { t } from '@/i18n';
import { deleteForever } from '@/services/purge';
import { useLibrary, useNotebook } from '@/state/notebook';
import { deletedName } from './deletedName';
import { DeletedRow } from './DeletedRow';

export function DeletedScreen(): ReactNode {
  const notebook = useNotebook();
  const library = useLibrary();
  const items = recentlyDeleted(library);
  const [doomed, setDoomed] = useState<readonly RecentlyDeleted[]>([]);
  const days = RETENTION_DAYS;

  return (
    <Screen narrow title={t('deleted.title')}>
      <TopBar title={t('deleted.title')} onBack={() => goBack('/settings')}>
        {items.length > 1 && (
          <Button variant="plain" label={t('deleted.all')} onPress={() => setDoomed(items)} />
        )}
      </TopBar>
      {items.length === 0 ? (
        <Scroll>
          <EmptyState
            icon="trash-outline"
            title={t('deleted.empty.title')}
            body={t('deleted.empty.body', { days })}
          />
        </Scroll>
      ) : (
        <List
          data={items}
          keyExtractor={({ entity, payload }) => entity + payload.id}
          estimatedItemSize={62}
          ListHeaderComponent={
            <Column padX="lg" padY="sm">
              <Text color="secondary">{t('deleted.explanation', { days })}</Text>
            </Column>
          }
          renderItem={({ item }) => <DeletedRow item={item} onErase={() => setDoomed([item])} />}
        />
      )}
      {doomed[0] && (
        <ConfirmDialog
          title={t('deleted.confirm', {
            count: doomed.length,
            name: deletedName(library, doomed[0]),
          })}
          body={t('deleted.warning')}
          confirmLabel={t('deleted.forever')}
          onConfirm={() =>
            deleteForever(
              notebook,
              doomed.map(({ entity, payload }) => ({ entity, id: payload.id })),
            )
          }
          onClose={() => setDoomed([])}
        />
      )}
    </Screen>
  );
}
