import type { ReactNode } from 'react';
import { Pill, useAction } from '@/components/ui';
import { isForgotten, sessionEnd, type SessionLog } from '@/domain/sessions';
import { unsavedLastPair } from '@/domain/suggestions';
import { MINUTE_MS } from '@/domain/time';
import { t } from '@/i18n';
import { formatDay, formatTime } from '@/i18n/format';
import { endSession } from '@/services/sessions';
import { useLibrary, useNotebook } from '@/state/notebook';
import { useNow } from '@/state/useNow';
import { Offer } from './Offer';
import { useSaveMatch } from './useSaveMatch';

/** Offers to end a forgotten session, or else to save the transition just played. */
export function SessionOffer({ log }: { log: SessionLog }): ReactNode {
  const notebook = useNotebook();
  const saveMatch = useSaveMatch();
  const { run } = useAction();
  const pair = unsavedLastPair(useLibrary(), log);

  if (isForgotten(log, useNow(MINUTE_MS))) {
    const end = sessionEnd(log);
    return (
      <Offer message={t('mix.forgotten.message', { day: formatDay(end), time: formatTime(end) })}>
        <Pill
          color="accent"
          label={t('mix.forgotten.end')}
          onPress={() => run(() => endSession(notebook), t('mix.live.ended'))}
        />
      </Offer>
    );
  }

  if (!pair) return null;
  return (
    <Offer message={t('mix.cameFrom', { name: pair.from.title })}>
      <Pill
        icon="checkmark"
        color="accent"
        label={t('mix.thatWorked')}
        onPress={() => saveMatch(pair.from.id, pair.to.id)}
      />
    </Offer>
  );
}
