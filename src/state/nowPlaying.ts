import { useShallow } from 'zustand/react/shallow';
import type { SessionEntry } from '@/domain/records';
import { openSession, type SessionLog } from '@/domain/sessions';
import { trackRef, type TrackRef } from '@/domain/tracks';
import { useFromLibrary, useNotebook } from './notebook';

export type NowPlaying = TrackRef & { entry: SessionEntry };

export function useOpenSession(): SessionLog | undefined {
  const { deviceId, now } = useNotebook();
  return useFromLibrary((library) => openSession(library, deviceId, now()));
}

/** The open session's last play. */
export function useNowPlaying(): NowPlaying | undefined {
  const entry = useOpenSession()?.entries.at(-1);
  return useFromLibrary(
    useShallow((library) => entry && { ...trackRef(library, entry.trackId), entry }),
  );
}
