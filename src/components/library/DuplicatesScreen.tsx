import { useState, type ReactNode } from 'react';
import {
  Button,
  Column,
  EmptyState,
  goBack,
  List,
  Screen,
  Text,
  TopBar,
  useAction,
} from '@/components/ui';
import { duplicateGroups, type DuplicateGroup } from '@/domain/duplicates';
import { t } from '@/i18n';
import { mergeTracks } from '@/services/mergeTracks';
import { useFromLibrary, useNotebook } from '@/state/notebook';
import { DuplicateCard } from './DuplicateCard';

export function DuplicatesScreen(): ReactNode {
  const notebook = useNotebook();
  const groups = useFromLibrary(duplicateGroups);
  const [unticked, setUnticked] = useState<ReadonlySet<string>>(new Set());
  const { run, busy } = useAction();

  const tickedIn = ({ tracks }: DuplicateGroup): string[] =>
    tracks.map(({ id }) => id).filter((id) => !unticked.has(id));
  const agreeing = groups
    .filter(({ conflicts }) => conflicts.length === 0)
    .map(tickedIn)
    .filter((ids) => ids.length > 1);

  function tick(id: string, ticked: boolean): void {
    const next = new Set(unticked);
    next[ticked ? 'delete' : 'add'](id);
    setUnticked(next);
  }

  function merge(chosen: string[][]): void {
    const count = chosen.flat().length - chosen.length;
    void run(() => mergeTracks(notebook, chosen), t('library.duplicates.merged', { count }));
  }

  const title = t('library.duplicates.title');
  return (
    <Screen narrow title={title}>
      <TopBar title={title} onBack={goBack} />
      {groups.length === 0 ? (
        <EmptyState
          icon="checkmark-done"
          title={t('library.duplicates.none')}
          body={t('library.duplicates.noneBody')}
        >
          <Button variant="tonal" label={t('common.done')} onPress={goBack} />
        </EmptyState>
      ) : (
        <List
          data={groups}
          keyExtractor={(group) => group.identity}
          estimatedItemSize={220}
          ListHeaderComponent={
            <Column gap="md" padX="lg" padY="md">
              <Text color="secondary">{t('library.duplicates.intro')}</Text>
              {agreeing.length > 1 && (
                <Button
                  label={t('library.duplicates.mergeAgreeing', { groups: agreeing.length })}
                  busy={busy}
                  onPress={() => merge(agreeing)}
                />
              )}
            </Column>
          }
          renderItem={({ item: group }) => (
            <DuplicateCard
              group={group}
              unticked={unticked}
              onTick={tick}
              onMerge={() => merge([tickedIn(group)])}
            />
          )}
        />
      )}
    </Screen>
  );
}
