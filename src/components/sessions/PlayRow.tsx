import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FitBadges, KeyBadge, RestoreTrack, TrackName } from '@/components/music';
import { Column, IconButton, Row, RowFrame, Text } from '@/components/ui';
import type { SessionEntry } from '@/domain/records';
import { entryLengthMs, type SessionLog } from '@/domain/sessions';
import type { PlacedStep } from '@/domain/sets';
import { t } from '@/i18n';
import { formatClock, formatTime, formatTitle } from '@/i18n/format';
import { space } from '@/theme';

interface PlayRowProps {
  log: SessionLog;
  play: PlacedStep<SessionEntry>;
  position: number;
  onOpen(trackId: string): void;
  /** Given while plays are being removed. */
  onRemove?(): void;
}

/** A numbered play, with the transition that led to it. */
export function PlayRow({ log, play, position, onOpen, onRemove }: PlayRowProps): ReactNode {
  const { step: entry, ref: trackRef, arrival } = play;
  const { track } = trackRef;
  const greyed = trackRef.state !== 'live';
  const length = entryLengthMs(log, position);
  const remove = onRemove && (
    <IconButton
      icon="remove-circle-outline"
      color="clash"
      label={t('session.removePlay', { name: formatTitle(track) })}
      onPress={onRemove}
    />
  );

  return (
    <RowFrame
      testID="play"
      onPress={greyed ? undefined : () => onOpen(track.id)}
      trailing={remove}
      style={styles.row}
    >
      <Text variant="row" color="faint" align="right" style={styles.number}>
        {position + 1}
      </Text>
      <TrackName track={track} greyed={greyed}>
        <Row wrap style={styles.badges}>
          {greyed ? (
            <RestoreTrack trackRef={trackRef} />
          ) : (
            <KeyBadge camelotKey={track.camelotKey} />
          )}
          {arrival && !greyed && <FitBadges fit={arrival.fit} />}
          {arrival?.origin === 'manual' && (
            <Text variant="tag" color="accent">
              {t('session.provenMark')}
            </Text>
          )}
        </Row>
      </TrackName>
      {!log.session.untimed && (
        <Column align="flex-end">
          <Text variant="row" color={greyed ? 'faint' : 'text'}>
            {formatTime(entry.playedAt)}
          </Text>
          {length !== undefined && <Text color="secondary">{formatClock(length)}</Text>}
        </Column>
      )}
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingVertical: space.sm + space.xxs },
  number: { minWidth: 20 },
  badges: { marginTop: space.xs, columnGap: space.sm, rowGap: space.xxs },
});
