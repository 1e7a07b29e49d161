import { transitionId } from '@/domain/ids';
import { findRecord } from '@/domain/library';
import { findMatch } from '@/domain/matches';
import { DEFAULT_PRIORITY, type Transition } from '@/domain/records';
import { findLiveTrack } from '@/domain/tracks';
import { deleteRecords, type Undo } from './deleting';
import { MissingRecordError, type Edit, type Notebook } from './notebook';

export type TrackPair = Pick<Transition, 'fromTrackId' | 'toTrackId'>;
export type MatchDetails = Partial<Pick<Transition, 'priority' | 'note'>>;
export type NewMatch = TrackPair & MatchDetails;

function liveTrackId(edit: Edit, id: string): string {
  const track = findLiveTrack(edit.library, id);
  if (!track) throw new MissingRecordError('track', id);
  return track.id;
}

function createMatch(edit: Edit, match: NewMatch): Transition {
  const fromTrackId = liveTrackId(edit, match.fromTrackId);
  const toTrackId = liveTrackId(edit, match.toTrackId);
  const id = transitionId(fromTrackId, toTrackId);
  // The pair may be in Recently Deleted under this id, with a note worth keeping.
  const note = match.note || findRecord(edit.library, 'transition', id)?.note;
  const priority = match.priority ?? DEFAULT_PRIORITY;
  const fields = { fromTrackId, toTrackId, priority, note, createdAt: edit.now };
  return edit.create('transition', fields, id);
}

/** Saves one pair by hand. Saving it again changes its priority and keeps its note. */
export function saveMatch(notebook: Notebook, match: NewMatch): Promise<Transition> {
  return notebook.write((edit) => {
    const saved = findMatch(edit.library, match.fromTrackId, match.toTrackId)?.transition;
    if (!saved) return createMatch(edit, match);
    return edit.update('transition', saved.id, {
      priority: match.priority ?? saved.priority,
      note: match.note || saved.note,
    });
  });
}

/** Saves many pairs at once, and returns the new ones. A match that exists is left as it is. */
export function saveMatches(
  notebook: Notebook,
  matches: readonly NewMatch[],
): Promise<Transition[]> {
  return notebook.write(
    (edit) => {
      const created = matches
        .filter(({ fromTrackId, toTrackId }) => !findMatch(edit.library, fromTrackId, toTrackId))
        .map((match) => createMatch(edit, match));
      return Array.from(new Map(created.map((match) => [match.id, match])).values());
    },
    { bulk: true },
  );
}

export function updateMatch(
  notebook: Notebook,
  id: string,
  details: MatchDetails,
): Promise<Transition> {
  return notebook.write((edit) => edit.update('transition', id, details));
}

export function deleteMatches(notebook: Notebook, pairs: readonly TrackPair[]): Promise<Undo> {
  const { library } = notebook.getState();
  const ids = pairs.flatMap(
    ({ fromTrackId, toTrackId }) => findMatch(library, fromTrackId, toTrackId)?.recordIds ?? [],
  );
  return deleteRecords(notebook, 'transition', ids);
}
