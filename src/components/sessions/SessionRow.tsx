import type { ReactNode } from 'react';
import { Spine } from '@/components/music';
import { Column, Icon, Row, RowFrame, Text } from '@/components/ui';
import type { SessionLog } from '@/domain/sessions';
import { placeSteps, summarizeSet } from '@/domain/sets';
import type { Timestamp } from '@/domain/time';
import { t } from '@/i18n';
import { formatDate, formatDay, joinFacts } from '@/i18n/format';
import { useFromLibrary } from '@/state/notebook';
import { describeSession, sessionTitle } from './describeSession';
import { useDeleteSession } from './useDeleteSession';

interface SessionRowProps {
  log: SessionLog;
  /** Given to the open session alone. */
  now: Timestamp | undefined;
  selected: boolean;
  onPress(): void;
}

export function SessionRow({ log, now, selected, onPress }: SessionRowProps): ReactNode {
  const { session, entries } = log;
  const deleteSession = useDeleteSession();
  const proven = useFromLibrary((library) => summarizeSet(placeSteps(library, entries, 0)).proven);
  const live = now !== undefined && t('mix.live.live');
  const title = sessionTitle(session);
  const summary = describeSession(log, proven, now);
  return (
    <RowFrame
      testID="session"
      aria-label={joinFacts(title, formatDate(session.startedAt), live, summary)}
      selected={selected}
      onPress={onPress}
      onLongPress={() => deleteSession(session)}
    >
      <Spine above="plain" below="plain" dot={live ? 'accent' : 'faint'}>
        <Row gap="sm" padY="md">
          <Column fill>
            <Text variant="label" color="accent">
              {joinFacts(formatDay(session.startedAt), live)}
            </Text>
            <Text variant="row" numberOfLines={1}>
              {title}
            </Text>
            <Text color="secondary">{summary}</Text>
          </Column>
          <Icon name="chevron-forward" size={16} color="faint" />
        </Row>
      </Spine>
    </RowFrame>
  );
}
