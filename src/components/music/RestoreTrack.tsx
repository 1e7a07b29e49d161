import type { ReactNode } from 'react';
import { attempt, Pill, Text } from '@/components/ui';
import type { TrackRef } from '@/domain/tracks';
import { t } from '@/i18n';
import { restoreRecord } from '@/services/deleting';
import { useNotebook } from '@/state/notebook';

/** Beside a greyed track: Restore, or why it cannot be restored. Nothing for a live track. */
export function RestoreTrack({ trackRef }: { trackRef: TrackRef }): ReactNode {
  const notebook = useNotebook();
  const { state, track } = trackRef;
  // With no title it may only be waiting to sync.
  if (state === 'live' || track.title === '') return null;
  if (state === 'gone') {
    return (
      <Text variant="caption" color="faint">
        {t('common.notInLibrary')}
      </Text>
    );
  }
  return (
    <Pill
      color="accent"
      label={t('common.restore')}
      aria-label={t('common.restoreNamed', { name: track.title })}
      onPress={() => attempt(() => restoreRecord(notebook, 'track', track.id))}
    />
  );
}
