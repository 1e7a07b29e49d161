import { useState, type ReactNode } from 'react';
import { MissingRecord } from '@/components/deleted/MissingRecord';
import { PlayRow } from '@/components/sessions/PlayRow';
import { SaveTransitionsDialog } from '@/components/sessions/SaveTransitionsDialog';
import { SessionHero } from '@/components/sessions/SessionHero';
import { SessionTools } from '@/components/sessions/SessionTools';
import {
  attempt,
  Button,
  Column,
  EmptyState,
  List,
  SectionLabel,
  TopBar,
  useOpenTrack,
} from '@/components/ui';
import { sessionPairs } from '@/domain/plays';
import type { SessionEntry } from '@/domain/records';
import { sessionLogs } from '@/domain/sessions';
import { placeSteps, type PlacedStep } from '@/domain/sets';
import { t } from '@/i18n';
import { formatTitle } from '@/i18n/format';
import { deleteRecords } from '@/services/deleting';
import { useLibrary, useNotebook } from '@/state/notebook';
import { useTolerance } from '@/state/preferences';
import type { PaneProps } from './PaneScreen';

export function SessionPane({ id, onClose }: PaneProps): ReactNode {
  const notebook = useNotebook();
  const library = useLibrary();
  const tolerance = useTolerance();
  const openTrack = useOpenTrack();
  const [task, setTask] = useState<'removePlays' | 'saveTransitions'>();
  const finish = (): void => setTask(undefined);
  const log = sessionLogs(library).get(id);

  if (!log) {
    return (
      <>
        <TopBar onBack={onClose} />
        <MissingRecord entity="session" id={id} />
      </>
    );
  }

  const plays = placeSteps(library, log.entries, tolerance);
  const pairs = sessionPairs(library, log, tolerance);
  const remove = (play: PlacedStep<SessionEntry>): Promise<boolean> =>
    attempt(
      () => deleteRecords(notebook, 'sessionEntry', [play.step.id]),
      t('session.removed', { name: formatTitle(play.ref.track) }),
    );

  const header = (
    <>
      <SessionHero log={log} plays={plays}>
        {pairs.length > 0 && (
          <Button
            variant="tonal"
            label={t('session.transitions.title')}
            onPress={() => setTask('saveTransitions')}
          />
        )}
      </SessionHero>
      {plays.length > 0 && <SectionLabel title={t('session.played')} aside={plays.length} />}
    </>
  );

  return (
    <Column fill testID="session-pane">
      <TopBar onBack={onClose}>
        {task === 'removePlays' ? (
          <Button variant="plain" label={t('common.done')} onPress={finish} />
        ) : (
          <SessionTools
            log={log}
            onRemovePlays={() => setTask('removePlays')}
            onDeleted={onClose}
          />
        )}
      </TopBar>
      <List
        data={plays}
        keyExtractor={({ step }) => step.id}
        estimatedItemSize={94}
        ListHeaderComponent={header}
        ListEmptyComponent={<EmptyState icon="time-outline" title={t('session.nothingPlayed')} />}
        renderItem={({ item, index }) => (
          <PlayRow
            log={log}
            play={item}
            position={index}
            onOpen={openTrack}
            onRemove={task === 'removePlays' ? () => remove(item) : undefined}
          />
        )}
      />
      {task === 'saveTransitions' && <SaveTransitionsDialog pairs={pairs} onClose={finish} />}
    </Column>
  );
}
