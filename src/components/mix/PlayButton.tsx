import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui';
import type { Track } from '@/domain/records';
import { t } from '@/i18n';
import { space } from '@/theme';

interface PlayButtonProps {
  track: Track;
  /** In the full accent: a proven or planned next track. */
  bright?: boolean;
  onPlay(trackId: string): void;
}

export function PlayButton({ track, bright, onPlay }: PlayButtonProps): ReactNode {
  return (
    <IconButton
      large
      icon="play"
      variant={bright ? 'primary' : 'tonal'}
      label={t('mix.play', { name: track.title })}
      onPress={() => onPlay(track.id)}
      style={styles.button}
    />
  );
}

// A triangle looks centred only when it is a little to the right.
const styles = StyleSheet.create({ button: { marginRight: space.sm, paddingLeft: 3 } });
