import type { ReactNode } from 'react';
import { EnergyCurve } from '@/components/charts/EnergyCurve';
import { Column, Heading, Row } from '@/components/ui';
import type { SessionEntry } from '@/domain/records';
import { sessionEnd, type SessionLog } from '@/domain/sessions';
import { summarizeSet, type PlacedStep } from '@/domain/sets';
import { MINUTE_MS } from '@/domain/time';
import { t } from '@/i18n';
import { formatDate, formatTime, joinFacts } from '@/i18n/format';
import { useOpenSession } from '@/state/nowPlaying';
import { useNow } from '@/state/useNow';
import { describeSession, sessionTitle } from './describeSession';

interface SessionHeroProps {
  log: SessionLog;
  plays: readonly PlacedStep<SessionEntry>[];
  /** The main actions. */
  children: ReactNode;
}

function describeHours(log: SessionLog, live: boolean): string {
  if (log.session.untimed) return t('session.untimed');
  const start = formatTime(log.session.startedAt);
  return live ? joinFacts(start, t('mix.live.live')) : `${start}–${formatTime(sessionEnd(log))}`;
}

export function SessionHero({ log, plays, children }: SessionHeroProps): ReactNode {
  const live = useOpenSession() === log;
  const now = useNow(MINUTE_MS);
  return (
    <Column padX="lg">
      <Column gap="md">
        <Heading
          eyebrow={joinFacts(formatDate(log.session.startedAt), describeHours(log, live))}
          title={sessionTitle(log.session)}
          subtitle={describeSession(log, summarizeSet(plays).proven, live ? now : undefined)}
        />
        <Row wrap gap="sm">
          {children}
        </Row>
      </Column>
      <EnergyCurve tracks={plays.map((play) => play.ref.track)} />
    </Column>
  );
}
