import { useState, type ReactNode } from 'react';
import { FitBadges } from '@/components/music';
import {
  attempt,
  Button,
  Column,
  Dialog,
  EmptyState,
  List,
  Pill,
  Row,
  Text,
} from '@/components/ui';
import {
  summarizeSet,
  toRehearse,
  type LooseStep,
  type PlacedStep,
  type Rehearsal,
} from '@/domain/sets';
import { t } from '@/i18n';
import { deleteMatches, saveMatch } from '@/services/matches';
import { useNotebook } from '@/state/notebook';
import { describeProven } from './describeSet';

function RehearsalRow({ from, to, fit }: Rehearsal): ReactNode {
  const notebook = useNotebook();

  async function save(): Promise<unknown> {
    const match = await saveMatch(notebook, { fromTrackId: from.id, toTrackId: to.id });
    return () => deleteMatches(notebook, [match]);
  }

  return (
    <Column padX="lg" padY="sm">
      <Text color="secondary" numberOfLines={1}>
        {from.title}
      </Text>
      <Text variant="row" numberOfLines={1}>
        {t('set.rehearse.into', { name: to.title })}
      </Text>
      <Row wrap justify="space-between">
        <Row gap="sm">
          <FitBadges fit={fit} />
        </Row>
        <Pill
          color="accent"
          label={t('set.rehearse.save')}
          aria-label={t('set.rehearse.saveSpoken', { from: from.title, to: to.title })}
          onPress={() => attempt(save, t('set.rehearse.saved'))}
        />
      </Row>
    </Column>
  );
}

/** Leads to a set's unproven transitions, each one tap from being a match. */
export function RehearseButton({ steps }: { steps: readonly PlacedStep<LooseStep>[] }): ReactNode {
  const [open, setOpen] = useState(false);
  const rehearsals = toRehearse(steps);
  const any = rehearsals.length > 0;
  const proven = describeProven(summarizeSet(steps));
  return (
    <>
      {any && (
        <Button
          variant="tonal"
          label={t('set.rehearse.open', { count: rehearsals.length })}
          onPress={() => setOpen(true)}
        />
      )}
      {open && (
        <Dialog tall={any} title={t('set.rehearse.title')} onClose={() => setOpen(false)}>
          {any ? (
            <List
              data={rehearsals}
              keyExtractor={({ at }) => String(at)}
              estimatedItemSize={102}
              ListHeaderComponent={
                <Column padX="lg" padY="sm">
                  <Text variant="strong" color="accent">
                    {proven}
                  </Text>
                  <Text color="secondary">{t('set.rehearse.hint')}</Text>
                </Column>
              }
              renderItem={({ item }) => <RehearsalRow {...item} />}
            />
          ) : (
            <EmptyState icon="checkmark" title={t('set.rehearse.none.title')} body={proven} />
          )}
        </Dialog>
      )}
    </>
  );
}
