import { useState, type ReactNode } from 'react';
import { TrackRow } from '@/components/music';
import { TrackPicker } from '@/components/track/TrackPicker';
import { Card, Field, IconButton, ListRow, Text } from '@/components/ui';
import type { Track } from '@/domain/records';
import { t } from '@/i18n';

interface TrackFieldProps {
  label: string;
  /** Stands in for the track while there is none, and heads the picker. */
  prompt: string;
  track: Track | undefined;
  exclude?: readonly string[];
  onPick(track: Track): void;
  clear?: { label: string; onPress(): void };
}

export function TrackField({
  label,
  prompt,
  track,
  exclude,
  onPick,
  clear,
}: TrackFieldProps): ReactNode {
  const [picking, setPicking] = useState(false);
  const pick = (): void => setPicking(true);
  return (
    <Field label={label}>
      <Card padX={undefined} padY={undefined}>
        {track ? (
          <TrackRow
            track={track}
            aria-label={t('build.changeSpoken', { field: label, name: track.title })}
            onPress={pick}
            detail={
              !clear && (
                <Text variant="strong" color="accent">
                  {t('build.change')}
                </Text>
              )
            }
            trailing={clear && <IconButton icon="close" color="secondary" {...clear} />}
          />
        ) : (
          <ListRow icon="add" color="accent" title={prompt} onPress={pick} />
        )}
      </Card>
      {picking && (
        <TrackPicker
          title={prompt}
          exclude={exclude}
          onPick={onPick}
          onClose={() => setPicking(false)}
        />
      )}
    </Field>
  );
}
