import type { ReactNode } from 'react';
import { Button, CheckRow, Column, Group, Notice } from '@/components/ui';
import { t } from '@/i18n';
import { byUrgency, needsAttention } from '@/services/import/pickedFiles';
import { FileRow } from './FileRow';
import type { PreviewTab } from './ImportPreview';
import { LimitPrompt } from './LimitPrompt';
import { TrackCounts } from './TrackCounts';
import type { PickedFiles } from './usePickedFiles';
import type { Preview } from './usePreview';

const MOST_FILES = 3;

interface SummaryProps {
  preview: Preview;
  picked: PickedFiles;
  tab: PreviewTab;
  onOpenTab(tab: PreviewTab): void;
}

/** The counts, and everything that wants a decision before the import. */
export function Summary({ preview, picked, tab, onOpenTab }: SummaryProps): ReactNode {
  const { plan, choose } = preview;
  const { choices, changedCount, movedCount } = plan;
  const { matches, deletedTracks, deletedLists } = plan.links.missing;
  const deleted = deletedTracks.length + deletedLists.length;
  const edited = plan.lists.filter(({ status, ticked }) => status === 'edited' && !ticked);
  const [firstEdited] = edited;
  const files = tab === 'files' ? [] : byUrgency(picked.files).filter(needsAttention);

  return (
    <Column padX="lg" padY="md" gap="md">
      {plan.rows.length > 0 && <TrackCounts plan={plan} />}
      <LimitPrompt preview={preview} onOpenTab={onOpenTab} />
      {files.length > 0 && (
        <Group>
          {files.slice(0, MOST_FILES).map((file, at) => (
            <FileRow key={at} file={file} picked={picked} preview={preview} />
          ))}
          {files.length > MOST_FILES && (
            <Button
              variant="plain"
              label={t('transfer.files.more', { count: picked.files.length })}
              onPress={() => onOpenTab('files')}
            />
          )}
        </Group>
      )}
      {firstEdited && tab !== firstEdited.entity && (
        <Notice
          tone="warning"
          message={t('transfer.preview.edited', {
            count: edited.length,
            name: firstEdited.name ?? '',
          })}
        >
          <Button
            variant="tonal"
            label={t('transfer.preview.review')}
            onPress={() => onOpenTab(firstEdited.entity)}
          />
        </Notice>
      )}
      {changedCount + movedCount + matches.length > 0 && (
        <Group>
          {changedCount > 0 && (
            <CheckRow
              title={t('transfer.preview.takeChanges')}
              subtitle={t('transfer.preview.takeChangesHint', { count: changedCount })}
              checked={choices.takeChanges}
              onChange={(takeChanges) => choose({ takeChanges })}
            />
          )}
          {movedCount > 0 && (
            <CheckRow
              title={t('transfer.preview.takePaths')}
              subtitle={t('transfer.preview.takePathsHint', { count: movedCount })}
              checked={choices.takePaths}
              onChange={(takePaths) => choose({ takePaths })}
            />
          )}
          {matches.length > 0 && (
            <CheckRow
              title={t('transfer.preview.takeMatches', { count: matches.length })}
              subtitle={t('transfer.preview.takeMatchesHint')}
              checked={choices.takeMatches}
              onChange={(takeMatches) => choose({ takeMatches })}
            />
          )}
        </Group>
      )}
      {deleted > 0 && <Notice message={t('transfer.preview.deleted', { count: deleted })} />}
    </Column>
  );
}
