import { router } from 'expo-router';
import type { ReactNode } from 'react';
import {
  Button,
  Column,
  Divider,
  EmptyState,
  Scroll,
  Text,
  useAction,
  useOpenTab,
} from '@/components/ui';
import { t } from '@/i18n';
import { formatTime, joinFacts } from '@/i18n/format';
import { endSession, startSession } from '@/services/sessions';
import { useNotebook } from '@/state/notebook';
import { useOpenSession } from '@/state/nowPlaying';
import { Elapsed } from './Elapsed';
import { LiveLog } from './LiveLog';

/** The open session from Start to End: a screen of its own, or `beside` the Mix Assistant. */
export function LiveSession({ beside }: { beside?: boolean }): ReactNode {
  const notebook = useNotebook();
  const openTab = useOpenTab();
  const log = useOpenSession();
  const { run, busy } = useAction();

  if (!log) {
    return (
      <Scroll>
        <EmptyState icon="time-outline" title={t('mix.live.none')} body={t('mix.live.noneBody')}>
          <Button
            variant={beside ? 'tonal' : 'primary'}
            label={t('mix.live.start')}
            busy={busy}
            onPress={() => run(() => startSession(notebook))}
          />
        </EmptyState>
      </Scroll>
    );
  }

  const { id, name, startedAt } = log.session;
  const count = log.entries.length;
  const end = async (): Promise<void> => {
    const ended = await run(() => endSession(notebook), t('mix.live.ended'));
    if (ended && count > 0) router[beside ? 'push' : 'replace'](`/mix/session/${id}`);
  };

  return (
    <Column fill testID="live-session">
      <Column padX="lg" padY={beside ? 'xl' : 'md'} gap="xxs">
        <Text variant="label" color="accent" numberOfLines={1}>
          {joinFacts(t('mix.live.live'), name)}
        </Text>
        <Text variant={beside ? 'hero' : 'ghost'} role="timer">
          <Elapsed since={startedAt} />
        </Text>
        <Text color="secondary">
          {joinFacts(
            t('common.tracks', { count }),
            t('mix.live.since', { time: formatTime(startedAt) }),
          )}
        </Text>
      </Column>
      <Divider />
      {count > 0 ? (
        <LiveLog log={log} />
      ) : (
        <Scroll>
          <EmptyState
            icon="play-outline"
            title={t('mix.live.nothingYet')}
            body={t('mix.live.nothingYetBody')}
          >
            {!beside && <Button label={t('mix.live.pick')} onPress={() => openTab('mix')} />}
          </EmptyState>
        </Scroll>
      )}
      <Column padX="lg" padY="sm">
        <Button variant="danger" icon="stop" label={t('mix.live.end')} busy={busy} onPress={end} />
      </Column>
    </Column>
  );
}
