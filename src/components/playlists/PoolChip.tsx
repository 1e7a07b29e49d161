import { useState, type ReactNode } from 'react';
import { CheckRow, Dialog, Pill } from '@/components/ui';
import { livePlaylists } from '@/domain/playlists';
import { t } from '@/i18n';
import { useFromLibrary } from '@/state/notebook';

interface PoolChipProps {
  playlistId: string | undefined;
  onChange(playlistId: string | undefined): void;
}

/** Limits suggestions to one playlist. With no playlists there is nothing to choose or show. */
export function PoolChip({ playlistId, onChange }: PoolChipProps): ReactNode {
  const playlists = useFromLibrary(livePlaylists);
  const [open, setOpen] = useState(false);
  if (playlists.length === 0) return null;

  const chosen = playlists.find(({ id }) => id === playlistId);
  const everything = { id: undefined, name: t('playlist.pool.all'), trackIds: undefined };
  const label = (chosen ?? everything).name;
  return (
    <>
      <Pill
        dropdown
        icon="list"
        label={label}
        aria-label={t('playlist.pool.spoken', { name: label })}
        selected={chosen !== undefined}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog flush title={t('playlist.pool.title')} onClose={() => setOpen(false)}>
          {[everything, ...playlists].map(({ id, name, trackIds }) => (
            <CheckRow
              key={id ?? name}
              role="radio"
              title={name}
              value={trackIds && t('common.tracks', { count: trackIds.length })}
              checked={id === chosen?.id}
              onChange={() => {
                setOpen(false);
                onChange(id);
              }}
            />
          ))}
        </Dialog>
      )}
    </>
  );
}
