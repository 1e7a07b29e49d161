import type { ReactNode } from 'react';
import { Column, Text } from '@/components/ui';
import type { TrackFacts } from '@/domain/tracks';
import { formatTitle, joinFacts } from '@/i18n/format';

export interface TrackNameProps {
  track: Pick<TrackFacts, 'title' | 'artist'>;
  /** Follows the artist: "played 23:41". */
  remark?: string;
  greyed?: boolean;
  /** The size for the booth. */
  large?: boolean;
  /** Further lines. */
  children?: ReactNode;
}

/** Title over artist. In a row it takes the room that is left, and is cut to fit it. */
export function TrackName({ track, remark, greyed, large, children }: TrackNameProps): ReactNode {
  const byline = joinFacts(track.artist, remark);
  return (
    <Column fill>
      <Text variant={large ? 'heading' : 'row'} color={greyed ? 'faint' : 'text'} numberOfLines={1}>
        {formatTitle(track)}
      </Text>
      {byline !== '' && (
        <Text color={greyed ? 'faint' : 'secondary'} numberOfLines={1}>
          {byline}
        </Text>
      )}
      {children}
    </Column>
  );
}
