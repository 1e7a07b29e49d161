import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { MissingRecord } from '@/components/deleted/MissingRecord';
import { PlayedAfter } from '@/components/mix/PlayedAfter';
import { MatchDialog, type MatchEnds } from '@/components/track/MatchDialog';
import { MatchSection } from '@/components/track/MatchSection';
import { TrackActions } from '@/components/track/TrackActions';
import { TrackNote } from '@/components/track/TrackNote';
import { TrackSummary } from '@/components/track/TrackSummary';
import { TrackTools } from '@/components/track/TrackTools';
import { Column, Row, Scroll, SectionLabel, TopBar, useOpenTrack } from '@/components/ui';
import { CamelotWheel } from '@/components/wheel/CamelotWheel';
import { KeyButton } from '@/components/wheel/KeyButton';
import { trackRef } from '@/domain/tracks';
import { t } from '@/i18n';
import { useShowInLibrary } from '@/components/library/useShowInLibrary';
import { useLibrary } from '@/state/notebook';
import { size, space, useFontScale } from '@/theme';
import type { PaneProps } from './PaneScreen';

const CORNER_WHEEL = 232;

interface TrackPaneProps extends PaneProps {
  /** Given by a list that the pane stands beside: other tracks then open in this one's place. */
  onSelect?(id: string): void;
}

export function TrackPane({ id, onClose, onSelect }: TrackPaneProps): ReactNode {
  const found = trackRef(useLibrary(), id);
  const openTrack = useOpenTrack();
  const showInLibrary = useShowInLibrary();
  const [match, setMatch] = useState<MatchEnds>();
  const width = useWindowDimensions().width - (onSelect ? size.listPane : 0);
  const roomy = width / useFontScale() >= size.wide;

  if (found.state !== 'live') {
    return (
      <>
        <TopBar onBack={onClose} title={found.track.title || undefined} />
        <MissingRecord entity="track" id={found.track.id} />
      </>
    );
  }

  const { track } = found;
  const tools = <TrackTools track={track} onDeleted={onClose} />;
  const hasBar = !onSelect || !roomy;
  const section = { track, roomy, onOpen: onSelect ?? openTrack, onEdit: setMatch };
  const wheel = (
    <CamelotWheel
      current={track.camelotKey}
      size={roomy ? CORNER_WHEEL : undefined}
      onPress={(key) => showInLibrary({ keys: [key] })}
    />
  );

  return (
    <Column fill testID="track-pane">
      {hasBar && <TopBar onBack={onClose}>{tools}</TopBar>}
      <Scroll>
        <Row gap="xl" padX="lg" align="flex-start" style={!hasBar && styles.top}>
          <Column fill gap="lg">
            <TrackSummary
              track={track}
              aside={hasBar ? <KeyButton camelotKey={track.camelotKey} /> : tools}
            />
            <TrackActions track={track} onMatch={setMatch} />
          </Column>
          {roomy && <Column>{wheel}</Column>}
        </Row>
        <TrackNote title={t('track.field.notes')} text={track.notes} />
        <MatchSection {...section} />
        <PlayedAfter trackId={track.id} onOpen={section.onOpen} />
        <MatchSection incoming {...section} />
        {!roomy && (
          <>
            <SectionLabel title={t('track.field.key')} aside={t('track.wheel.hint')} />
            {wheel}
          </>
        )}
        <TrackNote title={t('track.detail.file')} text={track.location} />
      </Scroll>
      {match && <MatchDialog {...match} onClose={() => setMatch(undefined)} />}
    </Column>
  );
}

const styles = StyleSheet.create({ top: { paddingTop: space.xl } });
