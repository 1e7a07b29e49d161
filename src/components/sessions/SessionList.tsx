import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, Divider, EmptyState, List, ListRow, Scroll, useOpenTab } from '@/components/ui';
import { groupBy } from '@/domain/groupBy';
import { hasProposals } from '@/domain/plays';
import { sessionLogs } from '@/domain/sessions';
import { MINUTE_MS } from '@/domain/time';
import { t } from '@/i18n';
import { useFromLibrary } from '@/state/notebook';
import { useOpenSession } from '@/state/nowPlaying';
import { useNow } from '@/state/useNow';
import { SessionRow } from './SessionRow';
import { YearHeading } from './YearHeading';

interface SessionListProps {
  selectedId?: string;
  onOpen(id: string): void;
}

function ProposalsLink(): ReactNode {
  if (!useFromLibrary(hasProposals)) return null;
  return (
    <>
      <ListRow
        chevron
        icon="sparkles-outline"
        iconColor="accent"
        title={t('session.proposals.title')}
        subtitle={t('session.proposals.hint')}
        onPress={() => router.push('/library/proposals')}
      />
      <Divider />
    </>
  );
}

/** The history: sessions on a spine beneath their year, the latest first. */
export function SessionList({ selectedId, onOpen }: SessionListProps): ReactNode {
  const logs = useFromLibrary(sessionLogs);
  const openTab = useOpenTab();
  const open = useOpenSession();
  const now = useNow(MINUTE_MS);

  if (logs.size === 0) {
    return (
      <Scroll>
        <EmptyState
          icon="time-outline"
          title={t('session.none.title')}
          body={t('session.none.body')}
        >
          <Button label={t('session.none.mix')} onPress={() => openTab('mix')} />
          <Button
            variant="tonal"
            label={t('session.none.import')}
            onPress={() => router.push('/import')}
          />
        </EmptyState>
      </Scroll>
    );
  }

  const years = groupBy(logs.values(), ({ session }) => new Date(session.startedAt).getFullYear());
  return (
    <List
      data={Array.from(years).flat(2)}
      keyExtractor={(item) => (typeof item === 'number' ? String(item) : item.session.id)}
      estimatedItemSize={82}
      ListHeaderComponent={ProposalsLink}
      renderItem={({ item }) =>
        typeof item === 'number' ? (
          <YearHeading year={item} />
        ) : (
          <SessionRow
            log={item}
            now={item === open ? now : undefined}
            selected={item.session.id === selectedId}
            onPress={() => onOpen(item.session.id)}
          />
        )
      }
    />
  );
}
