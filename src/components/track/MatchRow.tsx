import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FitBadges, KeyBadge, TrackName } from '@/components/music';
import { IconButton, Row, RowFrame, Text } from '@/components/ui';
import type { RankedMatch } from '@/domain/matches';
import { PRIORITY_RANGE } from '@/domain/records';
import { t } from '@/i18n';
import { space } from '@/theme';

interface MatchRowProps {
  match: RankedMatch;
  nights: number;
  /** The badges fit beside the title, and need not go beneath it. */
  roomy: boolean;
  onOpen(): void;
  onEdit(): void;
}

export function MatchRow({ match, nights, roomy, onOpen, onEdit }: MatchRowProps): ReactNode {
  const { track, fit, transition } = match;
  const { priority, note } = transition;
  const keyBadge = <KeyBadge camelotKey={track.camelotKey} />;
  const played = nights > 0 && (
    <Text variant="caption" color="secondary">
      {t('track.match.nights', { count: nights })}
    </Text>
  );
  return (
    <RowFrame
      testID="saved-match"
      onPress={onOpen}
      style={styles.row}
      trailing={
        <IconButton
          icon="create-outline"
          color="secondary"
          label={t('track.match.editNamed', { name: track.title })}
          onPress={onEdit}
        />
      }
    >
      <Text
        variant="figure"
        color={priority === PRIORITY_RANGE.min ? 'accent' : 'faint'}
        aria-label={t('common.priorityOf', { priority })}
      >
        {priority}
      </Text>
      <TrackName track={track}>
        {!roomy && (
          <Row wrap gap="sm" padY="xs">
            {keyBadge}
            <FitBadges fit={fit} />
            {played}
          </Row>
        )}
        {note !== undefined && <Text>{note}</Text>}
      </TrackName>
      {roomy && (
        <>
          {played}
          <FitBadges fit={fit} />
          {keyBadge}
        </>
      )}
    </RowFrame>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.sm + space.xxs } });
