import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { LeaveGuard } from '@/components/editor/LeaveGuard';
import { Column, Divider, Scroll, Segments, Split } from '@/components/ui';
import { groupBy } from '@/domain/groupBy';
import { LIST_ENTITIES } from '@/domain/trackLists';
import { t } from '@/i18n';
import { contentsOf } from '@/services/import/pickedFiles';
import type { ImportPlan } from '@/services/import/plan';
import { useIsWide } from '@/theme';
import { FilesTab } from './FilesTab';
import { ImportButton } from './ImportButton';
import { ListsTab } from './ListsTab';
import { Summary } from './Summary';
import { TaskProgress } from '../TaskProgress';
import { TracksTab } from './TracksTab';
import { createLongTask, type LongTask } from '../useLongTask';
import type { PickedFiles } from './usePickedFiles';
import { usePreview } from './usePreview';

const TABS = ['tracks', ...LIST_ENTITIES, 'files'] as const;

export type PreviewTab = (typeof TABS)[number];

interface ImportPreviewProps {
  picked: PickedFiles;
  task: LongTask | undefined;
  onImport(plan: ImportPlan): void;
}

export function ImportPreview({ picked, task, onImport }: ImportPreviewProps): ReactNode {
  const wide = useIsWide();
  const [chosenTab, setTab] = useState<PreviewTab>('tracks');
  const [linking] = useState(() => createLongTask('linking'));
  const { files } = picked;
  const preview = usePreview(contentsOf(files), linking.progress.onProgress);
  if (!preview) {
    return <TaskProgress centred task={{ ...linking, cancel: () => picked.remove(files) }} />;
  }

  const { rows, lists } = preview.plan;
  const contents = new Map<PreviewTab, readonly unknown[]>(groupBy(lists, (list) => list.entity))
    .set('tracks', rows)
    .set('files', files);
  const countIn = (tab: PreviewTab): number => contents.get(tab)?.length ?? 0;
  const tabs = TABS.filter((tab) => countIn(tab) > 0);
  const tab = tabs.includes(chosenTab) ? chosenTab : (tabs[0] ?? 'files');

  const summary = <Summary preview={preview} picked={picked} tab={tab} onOpenTab={setTab} />;
  const shared = { preview, header: wide ? null : summary };
  const main = (
    <>
      <Segments
        label={t('transfer.preview.parts')}
        options={tabs.map((value) => ({
          value,
          label: t(`transfer.preview.tab.${value}`, { count: countIn(value) }),
        }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'tracks' && <TracksTab {...shared} />}
      {tab === 'files' && <FilesTab {...shared} picked={picked} />}
      {tab !== 'tracks' && tab !== 'files' && <ListsTab key={tab} {...shared} entity={tab} />}
    </>
  );

  return (
    <>
      {wide && <Divider />}
      <Column fill aria-busy={!!task} style={task && styles.held}>
        {wide ? <Split side={<Scroll>{summary}</Scroll>}>{main}</Split> : main}
      </Column>
      <Divider />
      <Column padX="lg" padY="md">
        {task ? (
          <TaskProgress task={task} />
        ) : (
          <ImportButton preview={preview} picked={picked} onImport={onImport} />
        )}
      </Column>
      <LeaveGuard active={preview.plan.links.corrections.edits.size > 0} />
    </>
  );
}

const styles = StyleSheet.create({ held: { pointerEvents: 'none' } });
