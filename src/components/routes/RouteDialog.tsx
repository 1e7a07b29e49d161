import { Fragment, useEffect, useState, type ReactNode } from 'react';
import { TrackRow } from '@/components/music';
import { PickerDialog } from '@/components/track/PickerDialog';
import { usePickerSearch } from '@/components/track/usePickerSearch';
import { attempt, Button, Column, Dialog, Divider, EmptyState, ProgressBar } from '@/components/ui';
import { findRoutes, MAX_ROUTE_STEPS, prepareRoutes, type Routes } from '@/domain/planner/routes';
import { tracksInPool } from '@/domain/playlists';
import type { Track } from '@/domain/records';
import { searchEntries } from '@/domain/searchIndex';
import { t } from '@/i18n';
import { useLibrary } from '@/state/notebook';
import { useTolerance } from '@/state/preferences';
import { usePacedWork } from '@/state/usePacedWork';
import { RouteCard } from './RouteCard';

interface RouteDialogProps {
  visible?: boolean;
  /** The playing track, which must be live. */
  from: Track;
  playedIds: Iterable<string>;
  /** Keeps the tracks on the way to one playlist. */
  playlistId?: string;
  /** Called just after `onClose`, with the ids from the playing track to the target. */
  onFollow(trackIds: string[]): void;
  onClose(): void;
}

/** "Get me to…": asks for a target, then offers the routes to it. */
export function RouteDialog({ visible = true, ...props }: RouteDialogProps): ReactNode {
  return visible && <OpenDialog {...props} />;
}

function OpenDialog({
  from,
  playedIds,
  playlistId,
  onFollow,
  onClose,
}: RouteDialogProps): ReactNode {
  const library = useLibrary();
  const tolerance = useTolerance();
  const search = usePickerSearch(searchEntries(library), [from.id]);
  const { start, progress } = usePacedWork();
  const [answer, setAnswer] = useState<Routes & { to: Track }>();

  // Indexes the library while the DJ is still choosing, so that the routes appear at once.
  useEffect(() => {
    const timer = setTimeout(() => prepareRoutes(library));
    return () => clearTimeout(timer);
  }, [library]);

  const routeTo = (to: Track, anyKey = false): unknown =>
    attempt(async () => {
      const pool = playlistId === undefined ? undefined : tracksInPool(library, playlistId);
      const request = { from, to, playedIds: Array.from(playedIds), tolerance, pool, anyKey };
      setAnswer({ to, ...(await start((pace) => findRoutes(library, request, pace))) });
    });

  if (!answer) {
    return (
      <PickerDialog
        title={t('set.route.title')}
        search={search}
        renderTrack={(track) => <TrackRow track={track} onPress={() => routeTo(track)} />}
        onSubmit={() => search.tracks[0] && routeTo(search.tracks[0])}
        onClose={onClose}
        actions={
          progress !== undefined && (
            <Column fill>
              <ProgressBar value={progress} label={t('set.route.finding')} />
            </Column>
          )
        }
      />
    );
  }

  return (
    <Dialog
      flush
      title={t('set.route.titleFor', { name: answer.to.title })}
      onClose={onClose}
      actions={
        <Button
          variant="plain"
          label={t('set.route.another')}
          onPress={() => setAnswer(undefined)}
        />
      }
    >
      {'routes' in answer ? (
        answer.routes.map((route, at) => {
          const trackIds = route.map(({ id }) => id);
          return (
            <Fragment key={at}>
              {at > 0 && <Divider />}
              <RouteCard
                number={at + 1}
                trackIds={trackIds}
                onFollow={() => {
                  onClose();
                  onFollow(trackIds);
                }}
              />
            </Fragment>
          );
        })
      ) : (
        <EmptyState
          icon="trail-sign-outline"
          title={t('set.route.none')}
          body={t(`set.route.reason.${answer.reason}`, { tolerance, steps: MAX_ROUTE_STEPS })}
        >
          {answer.reason === 'keys' && (
            <Button label={t('set.route.anyKey')} onPress={() => routeTo(answer.to, true)} />
          )}
        </EmptyState>
      )}
    </Dialog>
  );
}
