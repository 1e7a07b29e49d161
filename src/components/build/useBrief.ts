import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useState } from 'react';
import { suggestedOpener } from '@/domain/planner/opener';
import type { SetLength } from '@/domain/planner/request';
import type { Track } from '@/domain/records';
import { effectiveBrief, type Brief, type SetDraft } from '@/domain/setDraft';
import { findLiveTrack } from '@/domain/tracks';
import { useFromLibrary } from '@/state/notebook';
import { useNowPlaying } from '@/state/nowPlaying';
import { setPreferences, usePreferences, useTolerance } from '@/state/preferences';

export const DEFAULT_AMOUNT: Record<SetLength['unit'], number> = { tracks: 10, minutes: 60 };

export interface BriefInputs {
  brief: Brief;
  change(patch: Partial<Brief>): void;
  /** Absent only in a library with no tracks. */
  start: Track | undefined;
  /** A start track was asked for, and no set has been generated from it yet. */
  startRequested: boolean;
  requestStart(trackId: string | undefined): void;
}

/** The generator's inputs: what the DJ has changed, over the draft's, over the defaults. */
export function useBrief(draft: SetDraft | undefined): BriefInputs {
  const { start: requestedId } = useLocalSearchParams<{ start?: string }>();
  const navigation = useNavigation<{ setParams(params: { start?: string }): void }>();
  const playingId = useNowPlaying()?.track.id;
  const tolerance = useTolerance();
  const mode = usePreferences(({ lookAhead }) => (lookAhead ? 'lookAhead' : 'stepByStep'));

  // A reopened set brings its own length and tolerance, so changes belong to one set.
  const setId = draft?.source?.id;
  const [changed, setChanged] = useState<{ setId?: string; fields?: Partial<Brief> }>({});
  const fields = changed.setId === setId ? changed.fields : undefined;

  const wishes = [requestedId, draft?.steps[0]?.trackId, playingId];
  const start = useFromLibrary(
    (library) =>
      wishes.map((id) => (id ? findLiveTrack(library, id) : undefined)).find(Boolean) ??
      suggestedOpener(library),
  );

  function change(patch: Partial<Brief>): void {
    if (patch.mode) setPreferences({ lookAhead: patch.mode === 'lookAhead' });
    setChanged({ setId, fields: { ...fields, ...patch } });
  }

  const requestStart = (trackId: string | undefined): void =>
    navigation.setParams({ start: trackId });

  const length: SetLength = { unit: 'tracks', amount: DEFAULT_AMOUNT.tracks };
  const brief = effectiveBrief({ length, tolerance, ...draft?.brief, ...fields, mode });
  return { brief, change, start, startRequested: Boolean(requestedId), requestStart };
}
