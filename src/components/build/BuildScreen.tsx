import type { ReactNode } from 'react';
import { ImportOrAdd } from '@/components/library/ImportOrAdd';
import {
  Button,
  Column,
  EmptyState,
  Header,
  IconButton,
  ProgressBar,
  Row,
  Screen,
  Scroll,
  Split,
  Text,
} from '@/components/ui';
import { findLive } from '@/domain/library';
import { t } from '@/i18n';
import { SET_DRAFT } from '@/services/setDraft';
import { useFromLibrary, useSlot } from '@/state/notebook';
import { useIsWide } from '@/theme';
import { BriefForm } from './BriefForm';
import { DraftBar } from './DraftBar';
import { DraftSteps } from './DraftSteps';
import { useBrief } from './useBrief';
import { useGenerator } from './useGenerator';

function NoTracks(): ReactNode {
  return (
    <Scroll>
      <Header title={t('build.title')} />
      <EmptyState
        icon="color-wand-outline"
        title={t('build.noTracks.title')}
        body={t('build.noTracks.body')}
      >
        <ImportOrAdd />
      </EmptyState>
    </Scroll>
  );
}

function Planning({ progress, onCancel }: { progress: number; onCancel(): void }): ReactNode {
  return (
    <Row gap="md" padX="lg" padY="sm">
      <Column fill gap="xs">
        <Text color="secondary">{t('build.generating')}</Text>
        <ProgressBar value={progress} label={t('build.generating')} />
      </Column>
      <Button variant="plain" label={t('common.cancel')} onPress={onCancel} />
    </Row>
  );
}

/** The inputs beside the set in a wide window; on a phone, one or the other. */
export function BuildScreen(): ReactNode {
  const wide = useIsWide();
  const draft = useSlot(SET_DRAFT);
  const original = useFromLibrary(
    (library) => draft?.source && findLive(library, 'set', draft.source.id),
  );
  const inputs = useBrief(draft);
  const generator = useGenerator(draft);
  const { brief, start, startRequested, requestStart } = inputs;
  const showSet = (): void => requestStart(undefined);

  async function generate(): Promise<void> {
    if (start && (await generator.generate({ brief, start, from: 0 }))) showSet();
  }

  const header = (
    <Header title={t('build.title')} subtitle={t('build.subtitle')}>
      {draft && !wide && <IconButton icon="close" label={t('build.backToSet')} onPress={showSet} />}
    </Header>
  );
  const form = <BriefForm header={header} inputs={inputs} onGenerate={generate} />;
  const set = draft ? (
    <>
      <DraftBar
        original={original}
        draft={draft}
        onAdjust={wide || !start ? undefined : () => requestStart(start.id)}
      />
      <DraftSteps draft={draft} name={original?.name} inputs={inputs} generator={generator} />
    </>
  ) : (
    <EmptyState
      icon="color-wand-outline"
      title={t('build.noSet.title')}
      body={t('build.noSet.body')}
    />
  );
  const onPhone = draft && !startRequested ? set : form;
  const panes = wide ? <Split side={form}>{set}</Split> : onPhone;

  return (
    <Screen title={t('build.title')}>
      {start || draft ? panes : <NoTracks />}
      {generator.progress !== undefined && (
        <Planning progress={generator.progress} onCancel={generator.cancel} />
      )}
    </Screen>
  );
}
