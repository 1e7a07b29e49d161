import { useState, type ReactNode } from 'react';
import {
  Button,
  Column,
  Divider,
  EmptyState,
  goBack,
  Heading,
  List,
  Pill,
  RowFrame,
  Screen,
  Text,
  TopBar,
  useOpenTab,
} from '@/components/ui';
import { FREE_LIMITS, usage } from '@/domain/limits';
import { suggestedOpener } from '@/domain/planner/opener';
import { pairKey, proposedMatches, type PlayedPair } from '@/domain/plays';
import { t } from '@/i18n';
import { useLibrary, usePlan } from '@/state/notebook';
import { useTolerance } from '@/state/preferences';
import { NightsFilter } from './NightsFilter';
import { PairName } from './PairName';
import { useSaveMatches } from './useSaveMatches';

function Proposal({ pair, onAccept }: { pair: PlayedPair; onAccept(): void }): ReactNode {
  const names = { from: pair.from.title, to: pair.track.title };
  return (
    <RowFrame testID="proposal">
      <PairName pair={pair}>
        <Text variant="tag" color={pair.nights > 1 ? 'accent' : 'faint'}>
          {t('mix.nights', { count: pair.nights })}
        </Text>
      </PairName>
      <Pill
        color="accent"
        label={t('session.proposals.accept')}
        aria-label={t('session.proposals.acceptPair', names)}
        onPress={onAccept}
      />
    </RowFrame>
  );
}

/** Pairs from every session, most nights first. None becomes a match until the DJ accepts it. */
export function ProposalsScreen(): ReactNode {
  const library = useLibrary();
  const openTab = useOpenTab();
  const { save, busy } = useSaveMatches();
  const matches = usage(library).transition;
  const [matchesAtFirst] = useState(matches);
  const [wanted, setWanted] = useState(1);

  const proposals = proposedMatches(library, useTolerance());
  const mostNights = proposals[0]?.nights ?? 0;
  const fewestNights = wanted <= mostNights ? wanted : 1;
  const shown = proposals.filter(({ nights }) => nights >= fewestNights);
  const room = usePlan() === 'free' ? FREE_LIMITS.transition - matches : Infinity;
  const accepted = matches > matchesAtFirst;

  const header = shown.length > 0 && (
    <Column padX="lg" padY="xs" gap="sm">
      <Heading
        title={t('session.proposals.title')}
        subtitle={t('session.proposals.count', { count: proposals.length })}
      />
      <NightsFilter most={mostNights} value={fewestNights} onChange={setWanted} />
    </Column>
  );

  return (
    <Screen narrow title={t('session.proposals.title')}>
      <TopBar onBack={goBack} title={header ? undefined : t('session.proposals.title')} />
      {header ? (
        <List
          data={shown}
          keyExtractor={pairKey}
          estimatedItemSize={92}
          ListHeaderComponent={header}
          renderItem={({ item }) => <Proposal pair={item} onAccept={() => save([item])} />}
        />
      ) : (
        <EmptyState
          icon={accepted ? 'checkmark' : 'sparkles-outline'}
          title={accepted ? t('session.proposals.done') : t('session.proposals.none')}
          body={accepted ? t('session.proposals.doneBody') : t('session.proposals.noneBody')}
        />
      )}
      {header && <Divider />}
      <Column padX="lg" padY="sm" gap="sm">
        {room > 0 && room < shown.length && (
          <>
            <Text color="secondary">{t('session.proposals.room', { count: room })}</Text>
            <Button
              variant="tonal"
              label={t('session.proposals.acceptTop', { count: room })}
              onPress={() => save(shown.slice(0, room))}
            />
          </>
        )}
        {shown.length > 0 && (
          <Button
            variant={accepted ? 'tonal' : 'primary'}
            label={t('session.proposals.acceptAll', { count: shown.length })}
            busy={busy}
            onPress={() => save(shown)}
          />
        )}
        {accepted && (
          <Button
            icon="color-wand-outline"
            label={t('session.proposals.build')}
            onPress={() => openTab('build', { start: suggestedOpener(library)?.id })}
          />
        )}
      </Column>
    </Screen>
  );
}
