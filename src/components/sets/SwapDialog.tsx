import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TrackRow } from '@/components/music';
import { Button, Column, Dialog, Divider, EmptyState, List, Row, Text } from '@/components/ui';
import { swapCandidates, type Side, type SwapRequest } from '@/domain/planner/swap';
import { tracksInPool } from '@/domain/playlists';
import type { Track } from '@/domain/records';
import { t } from '@/i18n';
import { useLibrary } from '@/state/notebook';
import { space } from '@/theme';
import { ArrivalBadges } from './ArrivalBadges';

interface SwapDialogProps extends Omit<SwapRequest, 'pool'> {
  title: string;
  playlistId: string | undefined;
  onPick(track: Track): void;
  onPickAny(): void;
  onClose(): void;
}

function SideFit({ label, side }: { label: string; side: Side }): ReactNode {
  return (
    <Row gap="md" padX="lg" style={styles.side}>
      <Text variant="label" color="faint" align="center" style={styles.label}>
        {label}
      </Text>
      <Column fill>
        <ArrivalBadges origin={side.proven ? 'manual' : 'auto'} fit={side.fit} />
      </Column>
    </Row>
  );
}

export function SwapDialog(props: SwapDialogProps): ReactNode {
  const { title, playlistId, onPick, onPickAny, onClose, ...request } = props;
  const library = useLibrary();
  const candidates = swapCandidates(library, {
    ...request,
    pool: tracksInPool(library, playlistId),
  });

  return (
    <Dialog
      tall={candidates.length > 0}
      title={title}
      onClose={onClose}
      actions={
        <Button variant="plain" icon="search" label={t('set.swap.any')} onPress={onPickAny} />
      }
    >
      {candidates.length === 0 ? (
        <EmptyState
          icon="swap-horizontal"
          title={t('set.swap.none.title')}
          body={t('set.swap.none.body', { tolerance: request.tolerance })}
        />
      ) : (
        <List
          data={candidates}
          keyExtractor={({ track }) => track.id}
          estimatedItemSize={130}
          renderItem={({ item: { track, into, outOf } }) => (
            <Column testID="swap-candidate">
              <TrackRow
                track={track}
                onPress={() => {
                  onClose();
                  onPick(track);
                }}
              />
              {into && <SideFit label={t('set.swap.into')} side={into} />}
              {outOf && <SideFit label={t('set.swap.outOf')} side={outOf} />}
              <Divider />
            </Column>
          )}
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  side: { paddingBottom: space.sm },
  label: { minWidth: 42 },
});
