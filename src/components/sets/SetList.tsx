import type { ReactNode } from 'react';
import { attempt, Button, EmptyState, List, ListRow, Scroll, useOpenTab } from '@/components/ui';
import { placeSteps, savedSets, summarizeSet } from '@/domain/sets';
import { t } from '@/i18n';
import { deleteRecords } from '@/services/deleting';
import { useLibrary, useNotebook } from '@/state/notebook';
import { describeSet } from './describeSet';

interface SetListProps {
  selectedId?: string;
  onOpen(id: string): void;
}

export function SetList({ selectedId, onOpen }: SetListProps): ReactNode {
  const notebook = useNotebook();
  const openTab = useOpenTab();
  const library = useLibrary();
  const sets = savedSets(library);
  const openBuild = (): void => openTab('build');

  if (sets.length === 0) {
    return (
      <Scroll>
        <EmptyState icon="color-wand-outline" title={t('set.none.title')} body={t('set.none.body')}>
          <Button label={t('set.build')} onPress={openBuild} />
        </EmptyState>
      </Scroll>
    );
  }
  return (
    <List
      data={sets}
      keyExtractor={({ id }) => id}
      estimatedItemSize={62}
      ListHeaderComponent={
        <ListRow icon="add" color="accent" title={t('set.build')} onPress={openBuild} />
      }
      renderItem={({ item: { id, name, steps, bpmTolerance } }) => (
        <ListRow
          chevron
          icon="git-commit-outline"
          title={name}
          subtitle={describeSet(summarizeSet(placeSteps(library, steps, bpmTolerance)), {
            short: true,
          })}
          selected={id === selectedId}
          onPress={() => onOpen(id)}
          onLongPress={() =>
            attempt(() => deleteRecords(notebook, 'set', [id]), t('common.deletedNamed', { name }))
          }
        />
      )}
    />
  );
}
