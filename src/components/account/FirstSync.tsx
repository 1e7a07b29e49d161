import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { t } from '@/i18n';
import { useHasOldCopy } from '@/state/account';
import { useSyncStatus } from '@/state/sync';
import { SyncProblemNotice } from '../sync/SyncProblemNotice';
import { SyncProgressBar } from '../sync/SyncProgressBar';
import { Button, Column, Text } from '../ui';
import { OldCopyOffer } from './OldCopyOffer';

interface FirstSyncProps {
  doneLabel: string;
  onDone(): void;
}

/** Moves on by itself once the notebook has arrived. The DJ need not wait for that. */
export function FirstSync({ doneLabel, onDone }: FirstSyncProps): ReactNode {
  const hasOldCopy = useHasOldCopy();
  const finished = useSyncStatus(({ caughtUp }) => caughtUp) && !hasOldCopy;
  const starting = useSyncStatus((status) => !status.progress && status.caughtUp === undefined);

  const moveOn = useEffectEvent(onDone);
  useEffect(() => {
    if (finished) moveOn();
  }, [finished]);

  return (
    <Column gap="md">
      {starting && <Text color="secondary">{t('account.firstSync.starting')}</Text>}
      <SyncProgressBar />
      <SyncProblemNotice />
      <OldCopyOffer />
      <Button variant="tonal" label={doneLabel} onPress={() => onDone()} />
    </Column>
  );
}
