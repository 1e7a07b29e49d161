import type { Track } from '@/domain/records';
import type { Notebook } from './notebook';

/** The fields that a DJ edits by hand. */
export type TrackDetails = Pick<
  Track,
  | 'title'
  | 'artist'
  | 'bpm'
  | 'camelotKey'
  | 'energy'
  | 'genreId'
  | 'mood'
  | 'notes'
  | 'durationSeconds'
>;

export function addTrack(notebook: Notebook, details: TrackDetails): Promise<Track> {
  return notebook.write((edit) =>
    edit.create('track', { ...details, source: 'manual', createdAt: edit.now }),
  );
}

export function editTrack(
  notebook: Notebook,
  id: string,
  changes: Partial<TrackDetails>,
): Promise<Track> {
  return notebook.write((edit) => edit.update('track', id, changes));
}
