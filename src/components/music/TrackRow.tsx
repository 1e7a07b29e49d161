import type { ReactNode } from 'react';
import { Column, RowFrame, Text, type RowFrameProps } from '@/components/ui';
import type { TrackFacts } from '@/domain/tracks';
import { formatBpm } from '@/i18n/format';
import { useFontScale } from '@/theme';
import { EnergyMark } from './EnergyMark';
import { KeyBadge } from './KeyBadge';
import { TrackName } from './TrackName';

export interface TrackRowProps extends Omit<RowFrameProps, 'children'> {
  track: Omit<TrackFacts, 'id'>;
  remark?: string;
  greyed?: boolean;
  /** Before the key: a number or a tick. */
  leading?: ReactNode;
  /** In place of the tempo and energy. */
  detail?: ReactNode;
}

const TEXT_HEIGHT = 42;
const PADDING = 22;

/** Every `TrackRow` has this height, so a list of them never has to measure one. */
export function useTrackRowHeight(): number {
  return Math.ceil(TEXT_HEIGHT * useFontScale()) + PADDING;
}

export function TrackRow(props: TrackRowProps): ReactNode {
  const { track, remark, greyed, leading, detail, ...frame } = props;
  const height = useTrackRowHeight();
  return (
    <RowFrame style={{ height }} {...frame}>
      {leading}
      <KeyBadge camelotKey={track.camelotKey} greyed={greyed} />
      <TrackName track={track} remark={remark} greyed={greyed} />
      {detail ?? (
        <Column align="flex-end">
          <Text variant="row" color={greyed || track.bpm === undefined ? 'faint' : 'text'}>
            {formatBpm(track.bpm)}
          </Text>
          <EnergyMark energy={track.energy} />
        </Column>
      )}
    </RowFrame>
  );
}
