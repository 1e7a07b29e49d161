import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyBadge, RestoreTrack, Spine, TrackName, type SpineLine } from '@/components/music';
import { Column, Icon, Row, Text, Touchable } from '@/components/ui';
import type { DraftStep } from '@/domain/setDraft';
import type { Arrival, PlacedStep } from '@/domain/sets';
import { t } from '@/i18n';
import { formatBpm } from '@/i18n/format';
import { radius, size, space } from '@/theme';
import { ArrivalBadges } from './ArrivalBadges';

interface StepRowProps {
  placed: PlacedStep<Omit<DraftStep, 'id'>>;
  /** The transition to the next step, which the spine below this one is drawn for. */
  departure: Arrival | undefined;
  onPress?(): void;
  handle?: ReactNode;
}

const BODY_HEIGHT = size.target + space.sm;
export const STEP_ROW_HEIGHT = 86;

function lineOf(arrival: Arrival | undefined): SpineLine | undefined {
  return arrival && (arrival.origin === 'manual' ? 'proven' : 'guess');
}

/** A track on the spine, beneath the transition that leads to it. */
export function StepRow({ placed, departure, onPress, handle }: StepRowProps): ReactNode {
  const { step, ref: trackRef, arrival } = placed;
  const { track } = trackRef;
  const greyed = trackRef.state !== 'live';
  const Body = onPress ? Touchable : View;
  return (
    <View testID="set-step" style={handle ? styles.withHandle : styles.plain}>
      {arrival && (
        <Spine above={lineOf(arrival)} below={lineOf(arrival)}>
          <Column padY="xs">
            <ArrivalBadges origin={arrival.origin} fit={arrival.fit} />
          </Column>
        </Spine>
      )}
      <Spine
        above={lineOf(arrival)}
        below={lineOf(departure)}
        dot={greyed ? 'faint' : 'accent'}
        dotAt={BODY_HEIGHT / 2}
      >
        <Row>
          <Body style={styles.body} {...(onPress && { onPress })}>
            <Row gap="sm">
              <TrackName track={track} greyed={greyed} />
              {!greyed && (
                <>
                  <Text variant="row" color={track.bpm === undefined ? 'faint' : 'text'}>
                    {formatBpm(track.bpm)}
                  </Text>
                  <KeyBadge camelotKey={track.camelotKey} />
                </>
              )}
            </Row>
            {!!step.note && <Text color={greyed ? 'faint' : 'text'}>{step.note}</Text>}
            {step.locked && (
              <Row gap="xs">
                <Icon name="lock-closed" size={12} color="accent" />
                <Text variant="tag" color="accent">
                  {t('set.step.locked')}
                </Text>
              </Row>
            )}
          </Body>
          {greyed && <RestoreTrack trackRef={trackRef} />}
          {handle}
        </Row>
      </Spine>
    </View>
  );
}

const styles = StyleSheet.create({
  plain: { paddingHorizontal: space.lg },
  withHandle: { paddingLeft: space.lg, paddingRight: space.xs },
  body: {
    flex: 1,
    justifyContent: 'center',
    gap: space.xs,
    minHeight: BODY_HEIGHT,
    marginLeft: -space.sm,
    paddingLeft: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
});
