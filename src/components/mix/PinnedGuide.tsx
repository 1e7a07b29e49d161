import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FitBadges, KeyBadge, TrackName } from '@/components/music';
import {
  attempt,
  Button,
  Column,
  IconButton,
  Pill,
  Row,
  RowFrame,
  Text,
  useOpenTrack,
} from '@/components/ui';
import { fitBetween } from '@/domain/fit';
import { guideProgress, type Guide, type GuideSource } from '@/domain/following';
import { findLive, type Library } from '@/domain/library';
import { findMatch } from '@/domain/matches';
import { trackRef } from '@/domain/tracks';
import { t } from '@/i18n';
import { formatTitle } from '@/i18n/format';
import { dropGuide, leaveGuide, rejoinGuide } from '@/services/following';
import { useLibrary, useNotebook } from '@/state/notebook';
import { useNowPlaying, useOpenSession } from '@/state/nowPlaying';
import { useTolerance } from '@/state/preferences';
import { space, useColors } from '@/theme';
import { Offer } from './Offer';
import { PlayButton } from './PlayButton';
import { usePlay } from './usePlay';

/** Nothing, for a set that has been deleted. */
function guideName(library: Library, source: GuideSource): string | undefined {
  if (source.kind === 'set') return findLive(library, 'set', source.setId)?.name;
  const target = source.trackIds.at(-1);
  return target && t('mix.plan.route', { name: formatTitle(trackRef(library, target).track) });
}

/** The next step of the set or route being followed; one line once it is left or finished. */
export function PinnedGuide({ guide }: { guide: Guide }): ReactNode {
  const notebook = useNotebook();
  const library = useLibrary();
  const playing = useNowPlaying()?.track;
  const tolerance = useTolerance();
  const play = usePlay();
  const openTrack = useOpenTrack();
  const { tint } = useColors();
  const { steps, next, strayed } = guideProgress(library, guide, useOpenSession()?.entries ?? []);
  const name = guideName(library, guide.source);
  if (name === undefined) return null;

  if (!next || guide.left) {
    return (
      <Offer message={next ? name : t('mix.plan.finished', { name })}>
        {next && (
          <Pill
            color="accent"
            label={t('mix.plan.rejoin')}
            aria-label={t('mix.plan.rejoinNamed', { name })}
            onPress={() => attempt(() => rejoinGuide(notebook, guide.source.kind))}
          />
        )}
        <IconButton
          icon="close"
          color="secondary"
          label={t('mix.plan.stop', { name })}
          onPress={() => attempt(() => dropGuide(notebook, guide.source.kind))}
        />
      </Offer>
    );
  }

  const { track, step } = next;
  const note = next.note ?? (playing && findMatch(library, playing.id, track.id)?.transition.note);
  return (
    <Column testID="next-step" style={{ backgroundColor: tint }}>
      <Row gap="sm" style={styles.top}>
        <Text variant="label" color="accent">
          {t(strayed ? 'mix.plan.rejoinAt' : 'mix.plan.next', { step, steps })}
        </Text>
        <Column fill>
          <Text color="secondary" numberOfLines={1}>
            {name}
          </Text>
        </Column>
        <Button
          variant="plain"
          label={t('mix.plan.leave')}
          aria-label={t('mix.plan.leaveNamed', { name })}
          onPress={() => attempt(() => leaveGuide(notebook))}
        />
      </Row>
      <RowFrame
        onPress={() => openTrack(track.id)}
        trailing={<PlayButton bright track={track} onPlay={play} />}
        style={styles.step}
      >
        <TrackName large track={track}>
          <Row wrap gap="sm" padY="xs">
            <KeyBadge camelotKey={track.camelotKey} />
            {playing && <FitBadges fit={fitBetween(playing, track, tolerance)} />}
          </Row>
          {note !== undefined && <Text numberOfLines={3}>{note}</Text>}
        </TrackName>
      </RowFrame>
    </Column>
  );
}

const styles = StyleSheet.create({
  top: { paddingLeft: space.lg },
  step: { paddingBottom: space.sm },
});
