import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EnergyMark, FitBadges, KeyBadge } from '@/components/music';
import { Column, Row, RowFrame, Text } from '@/components/ui';
import { PRIORITY_RANGE } from '@/domain/records';
import type { Suggestion } from '@/domain/suggestions';
import { t } from '@/i18n';
import { formatTime, joinFacts } from '@/i18n/format';
import { space } from '@/theme';
import { PlayButton } from './PlayButton';
import { SaveMatchButton } from './SaveMatchButton';

interface SuggestionRowProps {
  suggestion: Suggestion;
  testID: string;
  onOpen(trackId: string): void;
  onPlay(trackId: string): void;
  /** Offered unless the track is a match already. */
  onSave?(fromId: string, toId: string): void;
}

export function SuggestionRow(props: SuggestionRowProps): ReactNode {
  const { suggestion, testID, onOpen, onPlay, onSave } = props;
  const { fromId, track, fit, transition, nights, onward, playedAt } = suggestion;
  const greyed = playedAt !== undefined;
  const proven = transition !== undefined && !greyed;
  const ink = greyed ? 'faint' : 'text';
  return (
    <RowFrame
      testID={testID}
      onPress={() => onOpen(track.id)}
      style={styles.row}
      trailing={
        <>
          {onSave && !transition && (
            <SaveMatchButton name={track.title} onPress={() => onSave(fromId, track.id)} />
          )}
          <PlayButton track={track} bright={proven} onPlay={onPlay} />
        </>
      }
    >
      {transition && (
        <Text
          variant="figure"
          color={proven && transition.priority === PRIORITY_RANGE.min ? 'accent' : 'faint'}
          aria-label={t('common.priorityOf', { priority: transition.priority })}
        >
          {transition.priority}
        </Text>
      )}
      <Column fill>
        <Text variant="heading" color={ink} numberOfLines={1}>
          {track.title}
        </Text>
        <Row wrap style={styles.byline}>
          {track.artist !== undefined && (
            <Text color={greyed ? 'faint' : 'secondary'} numberOfLines={1}>
              {track.artist}
            </Text>
          )}
          <Text variant="tag" color={proven && onward === 0 ? 'stretch' : 'faint'}>
            {joinFacts(
              playedAt && t('mix.playedAt', { time: formatTime(playedAt) }),
              nights > 0 && t('mix.nights', { count: nights }),
              onward > 0 ? t('mix.onward', { count: onward }) : t('mix.deadEnd'),
            )}
          </Text>
        </Row>
        <Row wrap style={styles.badges}>
          <KeyBadge camelotKey={track.camelotKey} />
          <FitBadges fit={fit} />
          <EnergyMark energy={track.energy} />
        </Row>
        {transition?.note !== undefined && (
          <Text color={ink} numberOfLines={4} style={styles.note}>
            {transition.note}
          </Text>
        )}
      </Column>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.md },
  byline: { alignItems: 'baseline', columnGap: space.sm },
  badges: { marginTop: space.xs, columnGap: space.sm, rowGap: space.xxs },
  note: { marginTop: space.xs },
});
