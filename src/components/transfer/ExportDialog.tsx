import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactNode } from 'react';
import { Dialog, ListRow, useAction, type IconName } from '@/components/ui';
import { findLive } from '@/domain/library';
import type { ListEntity } from '@/domain/trackLists';
import { t } from '@/i18n';
import { saveFile } from '@/platform/files';
import {
  EXPORT_FORMATS,
  exportName,
  listFile,
  needsPaths,
  outgoingTracks,
  type ExportFormat,
} from '@/services/export/files';
import { useLibrary, useNotebook } from '@/state/notebook';
import { MissingPathsDialog } from './MissingPathsDialog';
import { tracklist } from './tracklist';

const ICONS: Record<ExportFormat, IconName> = {
  m3u8: 'musical-notes-outline',
  xml: 'disc-outline',
  csv: 'grid-outline',
  json: 'document-text-outline',
};

interface ExportDialogProps {
  entity: ListEntity;
  id: string;
  visible?: boolean;
  onClose(): void;
}

export function ExportDialog({ visible = true, ...props }: ExportDialogProps): ReactNode {
  return visible && <OpenExportDialog {...props} />;
}

async function copyText(text: string): Promise<void> {
  if (!(await setStringAsync(text))) throw new Error('The clipboard refused the text');
}

function OpenExportDialog({ entity, id, onClose }: ExportDialogProps): ReactNode {
  const notebook = useNotebook();
  const library = useLibrary();
  const [warnedOf, setWarnedOf] = useState<ExportFormat>();
  const { run } = useAction();
  const list = findLive(library, entity, id);
  if (!list) return null;
  const tracks = outgoingTracks(library, list);

  // The dialog closes first, since on iOS it would lie over the share sheet.
  function finish(work: () => Promise<void>, done?: string): void {
    onClose();
    void run(work, done);
  }

  const save = (format: ExportFormat): void =>
    finish(() => listFile(library, list, format, notebook.now()).then(saveFile));

  function choose(format: ExportFormat): void {
    if (needsPaths(format) && tracks.some((track) => !track.location)) setWarnedOf(format);
    else save(format);
  }

  if (warnedOf) {
    return (
      <MissingPathsDialog
        title={t(`transfer.export.${warnedOf}.title`)}
        tracks={tracks}
        onExport={() => save(warnedOf)}
        onClose={() => setWarnedOf(undefined)}
      />
    );
  }
  return (
    <Dialog flush title={t('transfer.export.title', { name: exportName(list) })} onClose={onClose}>
      {EXPORT_FORMATS[entity].map((format) => (
        <ListRow
          key={format}
          icon={ICONS[format]}
          title={t(`transfer.export.${format}.title`)}
          subtitle={t(`transfer.export.${format}.hint`)}
          onPress={() => choose(format)}
        />
      ))}
      <ListRow
        icon="copy-outline"
        title={t('transfer.export.copy')}
        subtitle={t('transfer.export.copyHint')}
        disabled={tracks.length === 0}
        onPress={() =>
          finish(() => copyText(tracklist(library, list)), t('transfer.export.copied'))
        }
      />
    </Dialog>
  );
}
