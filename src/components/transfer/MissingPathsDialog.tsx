import type { ReactNode } from 'react';
import { Button, Card, Dialog, Text, type DialogProps } from '@/components/ui';
import type { OutgoingTrack } from '@/formats/collection';
import { t } from '@/i18n';
import { credit } from './tracklist';

const MOST_NAMED = 100;

interface MissingPathsDialogProps extends Pick<DialogProps, 'title' | 'onClose'> {
  tracks: readonly OutgoingTrack[];
  onExport(): void;
}

/** Names the tracks that a DJ program could not find, before they are left out of an export. */
export function MissingPathsDialog(props: MissingPathsDialogProps): ReactNode {
  const { tracks, onExport, ...dialog } = props;
  const pathless = tracks.filter((track) => !track.location);
  const rest = tracks.length - pathless.length;
  return (
    <Dialog
      {...dialog}
      actions={
        <>
          <Button variant="plain" label={t('common.back')} onPress={dialog.onClose} />
          {rest > 0 && (
            <Button label={t('transfer.export.rest', { count: rest })} onPress={onExport} />
          )}
        </>
      }
    >
      <Text variant="large">
        {rest > 0
          ? t('transfer.export.pathless', { count: pathless.length })
          : t('transfer.export.noPaths')}
      </Text>
      <Card gap="xs" tabIndex={0}>
        {pathless.slice(0, MOST_NAMED).map((track, at) => (
          <Text key={at} numberOfLines={1}>
            {credit(track)}
          </Text>
        ))}
        {pathless.length > MOST_NAMED && (
          <Text color="secondary">
            {t('transfer.export.more', { count: pathless.length - MOST_NAMED })}
          </Text>
        )}
      </Card>
      <Text color="secondary">{t('transfer.export.pathsHint')}</Text>
    </Dialog>
  );
}
