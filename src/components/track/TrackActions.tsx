import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePlay } from '@/components/mix/usePlay';
import { Button, Row, useOpenTab } from '@/components/ui';
import type { Track } from '@/domain/records';
import { t } from '@/i18n';
import { space } from '@/theme';
import type { MatchEnds } from './MatchDialog';
import { TrackPicker } from './TrackPicker';

interface TrackActionsProps {
  track: Track;
  onMatch(ends: MatchEnds): void;
}

export function TrackActions({ track, onMatch }: TrackActionsProps): ReactNode {
  const [picking, setPicking] = useState(false);
  const play = usePlay();
  const openTab = useOpenTab();
  const buildSet = (): void => openTab('build', { start: track.id });

  async function playInMix(): Promise<void> {
    if (await play(track.id)) openTab('mix');
  }

  return (
    <Row wrap gap="sm">
      <Button
        style={styles.button}
        icon="play"
        label={t('track.detail.play')}
        onPress={playInMix}
      />
      <Button
        style={styles.button}
        variant="tonal"
        icon="add"
        label={t('track.match.add')}
        onPress={() => setPicking(true)}
      />
      <Button
        style={styles.button}
        variant="tonal"
        label={t('track.detail.buildSet')}
        onPress={buildSet}
      />
      <TrackPicker
        visible={picking}
        title={t('track.match.pick', { name: track.title })}
        from={track}
        onPick={(to) => onMatch({ from: track, to })}
        onClose={() => setPicking(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: space.md } });
