import { useState, type ReactNode } from 'react';
import { TrackRow } from '@/components/music';
import { Button, Icon, useAction } from '@/components/ui';
import { searchEntries } from '@/domain/searchIndex';
import { t } from '@/i18n';
import { useFromLibrary } from '@/state/notebook';
import { PickerDialog } from './PickerDialog';
import { usePickerSearch } from './usePickerSearch';

interface MultiTrackPickerProps {
  visible?: boolean;
  title: string;
  exclude?: Iterable<string>;
  /** Gets the ids in the order they were ticked. The dialog closes once this has succeeded. */
  onPick(ids: string[]): unknown;
  onClose(): void;
}

export function MultiTrackPicker({ visible = true, ...props }: MultiTrackPickerProps): ReactNode {
  return visible && <OpenPicker {...props} />;
}

function OpenPicker({ title, exclude, onPick, onClose }: MultiTrackPickerProps): ReactNode {
  const search = usePickerSearch(useFromLibrary(searchEntries), exclude);
  const [ticked, setTicked] = useState<ReadonlySet<string>>(new Set());
  const { run, busy } = useAction();
  const allTicked = search.tracks.every(({ id }) => ticked.has(id));

  function tick(tracks: readonly { id: string }[], on: boolean): void {
    const next = new Set(ticked);
    for (const { id } of tracks) next[on ? 'add' : 'delete'](id);
    setTicked(next);
  }

  async function add(): Promise<void> {
    if (await run(() => onPick(Array.from(ticked)))) onClose();
  }

  return (
    <PickerDialog
      title={title}
      search={search}
      sticky={ticked.size > 0}
      onClose={onClose}
      renderTrack={(track) => {
        const on = ticked.has(track.id);
        return (
          <TrackRow
            role="checkbox"
            aria-checked={on}
            track={track}
            leading={
              <Icon
                name={on ? 'checkbox' : 'square-outline'}
                size={22}
                color={on ? 'accent' : 'faint'}
              />
            }
            onPress={() => tick([track], !on)}
          />
        );
      }}
      actions={
        <>
          {search.tracks.length > 0 && (
            <Button
              variant="plain"
              label={
                allTicked
                  ? t('track.picker.selectNone')
                  : t('track.picker.selectAll', { count: search.tracks.length })
              }
              onPress={() => tick(search.tracks, !allTicked)}
            />
          )}
          <Button
            label={t('track.picker.add', { count: ticked.size })}
            disabled={ticked.size === 0}
            busy={busy}
            onPress={add}
          />
        </>
      }
    />
  );
}
