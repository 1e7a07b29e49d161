import { derivedId } from '@/domain/ids';
import type { Session, SessionEntry, Track } from '@/domain/records';
import { openSession } from '@/domain/sessions';
import { addMs, MINUTE_MS } from '@/domain/time';
import type { Notebook } from '@/services/notebook';
import { STAMP } from './records';

/** A track, five minutes after the play before it, or a track and its minutes from the start. */
type Play = Track | [Track, number];

/** The records of one ended session. */
export function aNight(startedAt: string, plays: Play[], fields: Partial<Session> = {}) {
  const id = derivedId(`test:night:${startedAt}`);
  let minutes = -5;
  const sessionEntry = plays.map((play, at): SessionEntry => {
    const [track, minute] = Array.isArray(play) ? play : [play, minutes + 5];
    minutes = minute;
    return {
      id: derivedId(`${id}:${at}`),
      sessionId: id,
      trackId: track.id,
      playedAt: addMs(startedAt, fields.untimed ? at : minute * MINUTE_MS),
      ...STAMP,
      deviceId: fields.deviceId ?? STAMP.deviceId,
    };
  });
  const end = fields.status !== 'open' && { endedAt: addMs(startedAt, (minutes + 5) * MINUTE_MS) };
  const session: Session = { id, status: 'ended', startedAt, ...end, ...STAMP, ...fields };
  return { session: [session], sessionEntry };
}

export function historyOf(...nights: ReturnType<typeof aNight>[]) {
  return {
    session: nights.flatMap((night) => night.session),
    sessionEntry: nights.flatMap((night) => night.sessionEntry),
  };
}

export function openSessionOf(notebook: Notebook) {
  return openSession(notebook.getState().library, notebook.deviceId, notebook.now());
}
