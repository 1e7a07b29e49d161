import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row, Text } from '@/components/ui';
import type { TrackFacts } from '@/domain/tracks';
import { t } from '@/i18n';
import { formatBpm, formatTitle, MISSING } from '@/i18n/format';
import { size, space, useColors } from '@/theme';

interface PlayingPanelProps {
  track: Omit<TrackFacts, 'id'>;
  greyed?: boolean;
  /** The line above the title. */
  status: ReactNode;
  keyBadge: ReactNode;
  testID: string;
  /** At the end of the figures. */
  children?: ReactNode;
}

function Figure({ value, unit }: { value: string | number; unit: string }): ReactNode {
  return (
    <Text variant="figure">
      {value}
      <Text variant="label" color="secondary">{` ${unit}`}</Text>
    </Text>
  );
}

/** The playing track, large enough to read at arm's length. It needs no library. */
export function PlayingPanel(props: PlayingPanelProps): ReactNode {
  const { track, greyed, status, keyBadge, testID, children } = props;
  const { panel, line } = useColors();
  return (
    <Column
      testID={testID}
      padX="lg"
      style={[styles.panel, { backgroundColor: panel, borderColor: line }]}
    >
      <Row wrap justify="space-between" style={styles.status}>
        {status}
      </Row>
      <Text
        variant="hero"
        role="heading"
        aria-live="polite"
        color={greyed ? 'faint' : 'text'}
        numberOfLines={2}
      >
        {formatTitle(track)}
      </Text>
      {track.artist !== undefined && (
        <Text variant="large" color="secondary" numberOfLines={1}>
          {track.artist}
        </Text>
      )}
      <Row wrap style={styles.figures}>
        {keyBadge}
        <Figure value={formatBpm(track.bpm)} unit={t('common.bpm')} />
        <Figure value={track.energy ?? MISSING} unit={t('common.energy')} />
        {children}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: space.md, gap: space.xxs, borderBottomWidth: 1 },
  status: { minHeight: size.target },
  figures: { minHeight: size.target, marginTop: space.xs, columnGap: space.lg },
});
