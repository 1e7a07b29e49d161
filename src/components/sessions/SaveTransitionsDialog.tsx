import { useState, type ReactNode } from 'react';
import { Button, Column, Dialog, List, Text } from '@/components/ui';
import { findMatch } from '@/domain/matches';
import { pairKey, type PlayedPair } from '@/domain/plays';
import { DEFAULT_PRIORITY } from '@/domain/records';
import { t } from '@/i18n';
import { useLibrary } from '@/state/notebook';
import { TransitionChoice, type Choice } from './TransitionChoice';
import { useSaveMatches } from './useSaveMatches';

interface SaveTransitionsDialogProps {
  pairs: readonly PlayedPair[];
  onClose(): void;
}

export function SaveTransitionsDialog({ pairs, onClose }: SaveTransitionsDialogProps): ReactNode {
  const library = useLibrary();
  const { save, busy } = useSaveMatches();
  const [choices, setChoices] = useState<Record<string, Partial<Choice>>>({});

  const rows = pairs.map((pair) => {
    const match = findMatch(library, pair.from.id, pair.track.id);
    if (match) return { ...pair, saved: true, chosen: false, priority: match.transition.priority };
    const choice = { chosen: true, priority: DEFAULT_PRIORITY, ...choices[pairKey(pair)] };
    return { ...pair, saved: false, ...choice };
  });
  const chosen = rows.filter((row) => row.chosen);
  const allSaved = rows.every((row) => row.saved);
  const none = chosen.length === 0;

  function choose(changed: readonly PlayedPair[], change: Partial<Choice>): void {
    const updates = changed.map(pairKey).map((key) => [key, { ...choices[key], ...change }]);
    setChoices({ ...choices, ...Object.fromEntries(updates) });
  }

  const actions = (
    <>
      <Button
        variant="plain"
        label={none ? t('session.transitions.chooseAll') : t('session.transitions.chooseNone')}
        onPress={() => choose(pairs, { chosen: none })}
      />
      <Button
        label={t('session.transitions.save', { count: chosen.length })}
        disabled={none}
        busy={busy}
        onPress={async () => (await save(chosen)) && onClose()}
      />
    </>
  );

  return (
    <Dialog
      tall
      sticky={Object.keys(choices).length > 0}
      title={t('session.transitions.title')}
      onClose={onClose}
      actions={allSaved ? <Button label={t('common.done')} onPress={onClose} /> : actions}
    >
      <List
        data={rows}
        keyExtractor={pairKey}
        estimatedItemSize={140}
        ListHeaderComponent={
          <Column padX="lg" padY="sm">
            <Text color="secondary">
              {allSaved ? t('session.transitions.allSaved') : t('session.transitions.hint')}
            </Text>
          </Column>
        }
        renderItem={({ item }) => (
          <TransitionChoice pair={item} onChange={(change) => choose([item], change)} />
        )}
      />
    </Dialog>
  );
}
