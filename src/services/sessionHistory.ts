import { sessionTrackIds } from '@/domain/plays';
import type { DjSet, Session } from '@/domain/records';
import type { SessionLog } from '@/domain/sessions';
import type { Notebook } from './notebook';
import { saveSet } from './sets';

/** An empty name takes the name away. */
export function nameSession(notebook: Notebook, id: string, name: string): Promise<Session> {
  return notebook.write((edit) => edit.update('session', id, { name: name || undefined }));
}

export function saveSessionAsSet(
  notebook: Notebook,
  log: SessionLog,
  details: Pick<DjSet, 'name' | 'bpmTolerance'>,
): Promise<DjSet> {
  const trackIds = sessionTrackIds(notebook.getState().library, log);
  return saveSet(notebook, { ...details, steps: trackIds.map((trackId) => ({ trackId })) });
}
