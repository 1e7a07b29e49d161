import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FitBadges, TrackRow } from '@/components/music';
import { Row } from '@/components/ui';
import { fitBetween } from '@/domain/fit';
import { findMatch } from '@/domain/matches';
import type { Track } from '@/domain/records';
import { searchEntries } from '@/domain/searchIndex';
import { entriesByFit } from '@/domain/trackOrder';
import type { TrackFacts } from '@/domain/tracks';
import { t } from '@/i18n';
import { useLibrary } from '@/state/notebook';
import { useTolerance } from '@/state/preferences';
import { space } from '@/theme';
import { PickerDialog } from './PickerDialog';
import { usePickerSearch } from './usePickerSearch';

interface TrackPickerProps {
  visible?: boolean;
  title: string;
  /** The track that the pick will follow: the others are listed best fit first, with badges. */
  from?: TrackFacts;
  exclude?: Iterable<string>;
  /** Called just after `onClose`. */
  onPick(track: Track): void;
  onClose(): void;
}

export function TrackPicker({ visible = true, ...props }: TrackPickerProps): ReactNode {
  return visible && <OpenPicker {...props} />;
}

function OpenPicker({ title, from, exclude = [], onPick, onClose }: TrackPickerProps): ReactNode {
  const library = useLibrary();
  const tolerance = useTolerance();
  const entries = from ? entriesByFit(library, from, tolerance) : searchEntries(library);
  const search = usePickerSearch(entries, from ? [from.id, ...exclude] : exclude);

  function pick(track: Track | undefined): void {
    if (!track) return;
    onClose();
    onPick(track);
  }

  return (
    <PickerDialog
      title={title}
      search={search}
      onClose={onClose}
      onSubmit={() => pick(search.tracks[0])}
      renderTrack={(track) => (
        <TrackRow
          track={track}
          remark={from && findMatch(library, from.id, track.id) && t('track.match.saved')}
          onPress={() => pick(track)}
          detail={
            from && (
              <Row wrap justify="flex-end" style={styles.badges}>
                <FitBadges fit={fitBetween(from, track, tolerance)} />
              </Row>
            )
          }
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ badges: { maxWidth: '44%', columnGap: space.sm } });
