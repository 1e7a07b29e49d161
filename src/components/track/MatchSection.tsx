import type { ReactNode } from 'react';
import { Column, SectionLabel, Text } from '@/components/ui';
import { matchesFrom, matchesInto } from '@/domain/matches';
import { nightsPlayed } from '@/domain/plays';
import type { Track } from '@/domain/records';
import { t } from '@/i18n';
import { useLibrary } from '@/state/notebook';
import { useTolerance } from '@/state/preferences';
import type { MatchEnds } from './MatchDialog';
import { MatchRow } from './MatchRow';

interface MatchSectionProps {
  track: Track;
  /** Lists what leads to the track, not what follows it. */
  incoming?: boolean;
  roomy: boolean;
  onOpen(id: string): void;
  onEdit(ends: MatchEnds): void;
}

export function MatchSection(props: MatchSectionProps): ReactNode {
  const { track, incoming, roomy, onOpen, onEdit } = props;
  const library = useLibrary();
  const matches = (incoming ? matchesInto : matchesFrom)(library, track.id, useTolerance());
  const title = incoming ? t('track.match.from') : t('track.match.into');
  return (
    <Column role="group" aria-label={title}>
      <SectionLabel title={title} aside={matches.length} />
      {matches.map((match) => {
        const [from, to] = incoming ? [match.track, track] : [track, match.track];
        return (
          <MatchRow
            key={match.track.id}
            match={match}
            nights={nightsPlayed(library, from.id, to.id)}
            roomy={roomy}
            onOpen={() => onOpen(match.track.id)}
            onEdit={() => onEdit({ from, to })}
          />
        );
      })}
      {matches.length === 0 && (
        <Column padX="lg">
          <Text color="secondary">
            {incoming ? t('track.match.noneFrom') : t('track.match.noneInto')}
          </Text>
        </Column>
      )}
    </Column>
  );
}
