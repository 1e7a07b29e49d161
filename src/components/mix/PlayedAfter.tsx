import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FitBadges, KeyBadge, TrackName } from '@/components/music';
import { Column, Row, RowFrame, SectionLabel, Text, useOpenTrack } from '@/components/ui';
import { playedAfter } from '@/domain/plays';
import { t } from '@/i18n';
import { useLibrary } from '@/state/notebook';
import { useTolerance } from '@/state/preferences';
import { space } from '@/theme';
import { SaveMatchButton } from './SaveMatchButton';
import { useSaveMatch } from './useSaveMatch';

interface PlayedAfterProps {
  trackId: string;
  /** In place of opening the track on this tab's stack. */
  onOpen?(trackId: string): void;
}

/** The part of Track Detail that lists what has followed the track and is not its match yet. */
export function PlayedAfter({ trackId, onOpen }: PlayedAfterProps): ReactNode {
  const openTrack = useOpenTrack();
  const save = useSaveMatch();
  const pairs = playedAfter(useLibrary(), trackId, useTolerance());
  if (pairs.length === 0) return null;

  return (
    <Column role="group" aria-label={t('mix.playedAfter')}>
      <SectionLabel title={t('mix.playedAfter')} aside={pairs.length} />
      {pairs.map(({ from, track, fit, nights }) => (
        <RowFrame
          key={track.id}
          onPress={() => (onOpen ?? openTrack)(track.id)}
          trailing={<SaveMatchButton name={track.title} onPress={() => save(from.id, track.id)} />}
          style={styles.row}
        >
          <TrackName track={track}>
            <Row wrap gap="sm" padY="xs">
              <KeyBadge camelotKey={track.camelotKey} />
              <FitBadges fit={fit} />
              <Text variant="caption" color="secondary">
                {t('mix.nights', { count: nights })}
              </Text>
            </Row>
          </TrackName>
        </RowFrame>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.sm } });
