import type { ReactNode } from 'react';
import { Column, Heading, Row, Tile } from '@/components/ui';
import { findGenre } from '@/domain/genres';
import { playCounts } from '@/domain/plays';
import type { Track } from '@/domain/records';
import { t } from '@/i18n';
import { formatBpm, formatClock, joinFacts, MISSING } from '@/i18n/format';
import { useFromLibrary } from '@/state/notebook';

interface TrackSummaryProps {
  track: Track;
  /** Beside the title. */
  aside: ReactNode;
}

export function TrackSummary({ track, aside }: TrackSummaryProps): ReactNode {
  const genre = useFromLibrary((library) => findGenre(library, track.genreId));
  const plays = useFromLibrary((library) => playCounts(library).get(track.id) ?? 0);
  const length = track.durationSeconds !== undefined && formatClock(track.durationSeconds * 1000);
  return (
    <>
      <Row gap="xs" align="flex-start">
        <Column fill>
          <Heading
            hero
            eyebrow={joinFacts(genre?.name, track.mood)}
            title={track.title}
            subtitle={joinFacts(track.artist, length)}
          />
        </Column>
        {aside}
      </Row>
      <Row wrap gap="sm">
        <Tile value={formatBpm(track.bpm)} label={t('common.bpm')} />
        <Tile value={track.energy ?? MISSING} label={t('track.detail.energy')} />
        <Tile value={plays} label={t('track.detail.plays', { count: plays })} />
      </Row>
    </>
  );
}
