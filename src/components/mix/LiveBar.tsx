import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyBadge } from '@/components/music';
import { Column, Icon, Text, Touchable } from '@/components/ui';
import { t } from '@/i18n';
import { formatTitle, joinFacts } from '@/i18n/format';
import { useNowPlaying, useOpenSession } from '@/state/nowPlaying';
import { size, space } from '@/theme';
import { Elapsed } from './Elapsed';
import { openLiveSession } from './navigation';

/** Above the tabs while a session is open: what is playing, and the way to Live Session. */
export function LiveBar(): ReactNode {
  const open = useOpenSession();
  const playing = useNowPlaying();
  if (!open) return null;

  const count = open.entries.length;
  return (
    <Touchable
      testID="live-bar"
      background="raised"
      accessibilityHint={t('mix.live.title')}
      onPress={openLiveSession}
      style={styles.bar}
    >
      <Icon name="ellipse" size={12} color="accent" />
      <Column fill>
        <Text variant="row" numberOfLines={1}>
          {playing ? formatTitle(playing.track) : t('mix.live.nothingYet')}
        </Text>
        <Text color="secondary" numberOfLines={1}>
          {joinFacts(t('mix.live.live'), count > 0 && t('mix.live.track', { count }))}
          {' · '}
          <Elapsed since={playing?.entry.playedAt ?? open.session.startedAt} />
        </Text>
      </Column>
      {playing && <KeyBadge camelotKey={playing.track.camelotKey} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: size.boothTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    outlineOffset: -2,
  },
});
