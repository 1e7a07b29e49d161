import type { ReactNode } from 'react';
import { TrackName } from '@/components/music';
import { Button, CheckRow, Column, Divider, Row, Text } from '@/components/ui';
import type { DuplicateGroup } from '@/domain/duplicates';
import { findGenre } from '@/domain/genres';
import type { Library } from '@/domain/library';
import type { Track } from '@/domain/records';
import { t } from '@/i18n';
import { formatBpm, formatClock, joinFacts } from '@/i18n/format';
import { useLibrary } from '@/state/notebook';

interface DuplicateCardProps {
  group: DuplicateGroup;
  /** The ids of the tracks to leave apart. */
  unticked: ReadonlySet<string>;
  onTick(id: string, ticked: boolean): void;
  onMerge(): void;
}

function describeCopy(library: Library, track: Track): string {
  const { camelotKey, bpm, durationSeconds, energy, genreId, mood } = track;
  const facts = joinFacts(
    camelotKey,
    bpm !== undefined && `${formatBpm(bpm)} ${t('common.bpm')}`,
    durationSeconds !== undefined && formatClock(durationSeconds * 1000),
    energy !== undefined && t('common.energyOf', { energy }),
    findGenre(library, genreId)?.name,
    mood,
  );
  return facts || t('library.duplicates.noDetails');
}

export function DuplicateCard({ group, unticked, onTick, onMerge }: DuplicateCardProps): ReactNode {
  const library = useLibrary();
  const { tracks, conflicts } = group;
  const first = tracks[0] as Track;
  const fields = conflicts.map((field) => t(`library.duplicates.field.${field}`)).join(', ');
  return (
    <Column testID="duplicate-group">
      <Divider />
      <Row gap="md" padX="lg" padY="md">
        <TrackName large track={first}>
          <Text color={fields ? 'stretch' : 'fits'}>
            {fields ? t('library.duplicates.differ', { fields }) : t('library.duplicates.agree')}
          </Text>
        </TrackName>
        <Button
          variant="tonal"
          label={t('library.duplicates.merge')}
          aria-label={t('library.duplicates.mergeNamed', { name: first.title })}
          disabled={tracks.filter(({ id }) => !unticked.has(id)).length < 2}
          onPress={onMerge}
        />
      </Row>
      {tracks.map((track) => (
        <CheckRow
          key={track.id}
          title={describeCopy(library, track)}
          subtitle={joinFacts(track.location, track.notes)}
          checked={!unticked.has(track.id)}
          onChange={(ticked) => onTick(track.id, ticked)}
        />
      ))}
    </Column>
  );
}
