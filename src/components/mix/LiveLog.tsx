import type { ReactNode } from 'react';
import {
  KeyBadge,
  RestoreTrack,
  Spine,
  TrackName,
  useTrackRowHeight,
  type SpineLine,
} from '@/components/music';
import { Column, List, Row, RowFrame, Text, useOpenTrack } from '@/components/ui';
import { entryLengthMs, type SessionLog } from '@/domain/sessions';
import { placeSteps, type Arrival } from '@/domain/sets';
import { formatClock, formatTime } from '@/i18n/format';
import { useLibrary } from '@/state/notebook';
import { useTolerance } from '@/state/preferences';
import { Elapsed } from './Elapsed';

const LINES: Record<Arrival['origin'], SpineLine> = { manual: 'proven', auto: 'guess' };

/** Tonight's plays on the spine, the latest at the top. */
export function LiveLog({ log }: { log: SessionLog }): ReactNode {
  const openTrack = useOpenTrack();
  const height = useTrackRowHeight();
  const plays = placeSteps(useLibrary(), log.entries, useTolerance());
  return (
    <List
      data={plays.map((play, position) => ({ ...play, position })).reverse()}
      keyExtractor={({ step }) => step.id}
      estimatedItemSize={height}
      getFixedItemSize={() => height}
      renderItem={({ item: { step, ref, arrival, position } }) => {
        const next = plays[position + 1];
        const live = ref.state === 'live';
        return (
          <RowFrame
            testID="live-entry"
            style={{ height }}
            onPress={live ? () => openTrack(ref.track.id) : undefined}
          >
            <Spine
              above={next?.arrival && LINES[next.arrival.origin]}
              below={arrival && LINES[arrival.origin]}
              dot={next ? 'faint' : 'accent'}
            >
              <Row gap="md" style={{ height }}>
                <TrackName track={ref.track} greyed={!live} />
                <Column align="flex-end">
                  <Text variant="row">{formatTime(step.playedAt)}</Text>
                  <Text color={next ? 'secondary' : 'accent'}>
                    {next ? (
                      formatClock(entryLengthMs(log, position) ?? 0)
                    ) : (
                      <Elapsed since={step.playedAt} />
                    )}
                  </Text>
                </Column>
                {live ? (
                  <KeyBadge camelotKey={ref.track.camelotKey} />
                ) : (
                  <RestoreTrack trackRef={ref} />
                )}
              </Row>
            </Spine>
          </RowFrame>
        );
      }}
    />
  );
}
