import * as z from 'zod';
import { guideSchema, type Guide } from '@/domain/following';
import type { Session } from '@/domain/records';
import { isForgotten, openSession, sessionEnd, type SessionLog } from '@/domain/sessions';
import { nowOrAfter } from '@/domain/time';
import { findLiveTrack, resolveTrackId } from '@/domain/tracks';
import type { Undo } from './deleting';
import { MissingRecordError, type Edit, type Notebook, type Slot } from './notebook';

/** The set and the route being followed tonight. */
export const GUIDES: Slot<Guide[]> = { key: 'guides', schema: z.array(guideSchema) };

/** A write that is given this device's open session as it stands when the write's turn comes. */
export function writeToSession<T>(
  notebook: Notebook,
  work: (edit: Edit, open: SessionLog | undefined) => T,
): Promise<T> {
  return notebook.write((edit) =>
    work(edit, openSession(edit.library, notebook.deviceId, edit.now)),
  );
}

function createSession(edit: Edit): Session {
  return edit.create('session', { status: 'open', startedAt: edit.now });
}

/** Gives the open session if there is one already. */
export function startSession(notebook: Notebook): Promise<Session> {
  return writeToSession(notebook, (edit, open) => open?.session ?? createSession(edit));
}

/** Logs a play, in a new session if none is open. False if the track was playing already. */
export function playTrack(notebook: Notebook, trackId: string): Promise<boolean> {
  return writeToSession(notebook, (edit, open) => {
    const track = findLiveTrack(edit.library, trackId);
    if (!track) throw new MissingRecordError('track', trackId);
    const last = open?.entries.at(-1);
    if (last && resolveTrackId(edit.library, last.trackId) === track.id) return false;

    edit.create('sessionEntry', {
      sessionId: (open?.session ?? createSession(edit)).id,
      trackId: track.id,
      playedAt: nowOrAfter(edit.now, last?.playedAt),
    });
    return true;
  });
}

export function undoLastPlay(notebook: Notebook): Promise<void> {
  return writeToSession(notebook, (edit, open) => {
    const last = open?.entries.at(-1);
    if (last) edit.update('sessionEntry', last.id, { deletedAt: edit.now });
  });
}

/** Ends the open session now or, if it was forgotten, at its last track. */
export function endSession(notebook: Notebook): Promise<Undo | undefined> {
  return writeToSession(notebook, (edit, open) => {
    if (!open) return undefined;
    const { id } = open.session;
    const guides = edit.get(GUIDES);
    const lastPlay = sessionEnd(open);
    const forgotten = isForgotten(open, edit.now);
    const endedAt = forgotten ? lastPlay : nowOrAfter(edit.now, lastPlay);
    edit.update('session', id, { status: 'ended', endedAt });
    // A set lined up for tonight outlives last night's session.
    edit.set(
      GUIDES,
      guides?.filter(({ since = '' }) => forgotten && since >= lastPlay),
    );
    return () =>
      writeToSession(notebook, (undo, another) => {
        if (another) return;
        undo.update('session', id, { status: 'open', endedAt: undefined });
        undo.set(GUIDES, guides);
      });
  });
}
