import { findGenreByName } from '@/domain/genres';
import { foldName } from '@/domain/text';
import type { Archived } from '@/formats/archive/schema';
import { forEachPaced, type Pacer } from '@/formats/pacer';
import type { Edit, Fields } from '../notebook';
import type { TrackItem } from './contents';
import { nameKey } from './linkTracks';
import type { ImportPlan, PlannedTrack } from './plan';
import { asCopy, isFreeId } from './restoring';
import { detailsFrom } from './trackChanges';

/** Turns a track's genre from a name into an id. */
type WithGenre = <T extends { genre?: string }>(
  track: T,
) => Omit<T, 'genre'> & { genreId?: string };

/** Restores the files' custom genres, and makes any other when a track first names it. */
function storeGenres(edit: Edit, genres: readonly Archived<'genre'>[]): WithGenre {
  const ids = new Map<string, string>();

  function genreId(name: string): string {
    const key = foldName(name);
    const id =
      ids.get(key) ?? findGenreByName(edit.library, name)?.id ?? edit.create('genre', { name }).id;
    ids.set(key, id);
    return id;
  }

  const restored = new Set<string>();
  for (const genre of genres) {
    const free = !restored.has(genre.id) && isFreeId(edit.library, 'genre', genre.id);
    if (free && !ids.has(foldName(genre.name))) {
      edit.restore('genre', 'upsert', asCopy(genre));
      restored.add(genre.id);
      ids.set(foldName(genre.name), genre.id);
    } else {
      genreId(genre.name);
    }
  }

  return ({ genre, ...track }) =>
    genre ? Object.assign(track, { genreId: genreId(genre) }) : track;
}

const sourceKeyOf = (item: TrackItem): string => item.id ?? nameKey(item);

function createTrack(edit: Edit, { target, item, rows }: PlannedTrack, withGenre: WithGenre): void {
  const { id, updatedAt, source = 'import', mergedKeys } = item;
  const fields: Fields<'track'> = { ...withGenre(detailsFrom(rows)), title: rows[0].title, source };

  if (id === target.id && updatedAt) {
    const { sourceKey, createdAt } = item;
    const track = { ...fields, id, updatedAt, sourceKey, mergedKeys, createdAt };
    edit.restore('track', 'upsert', asCopy(track));
  } else {
    fields.sourceKey = sourceKeyOf(item);
    fields.createdAt = edit.now;
    edit.create('track', fields, target.id);
  }
}

export async function storeTracks(edit: Edit, plan: ImportPlan, pace: Pacer): Promise<void> {
  const { missing, tracks } = plan.links;
  const withGenre = storeGenres(edit, missing.genres);

  await forEachPaced([...plan.writes.newTracks, ...plan.writes.knownTracks], pace, (track) => {
    const { stored } = track.target;
    if (!stored) return createTrack(edit, track, withGenre);
    const { fill = {}, changed, movedTo } = track.changes ?? {};
    edit.update('track', stored.id, {
      ...withGenre(fill),
      ...(plan.choices.takeChanges && changed),
      ...(plan.choices.takePaths && movedTo && { location: movedTo }),
      sourceKey:
        stored.sourceKey ?? (track.item.id === stored.id ? undefined : sourceKeyOf(track.item)),
    });
  });

  for (const track of missing.removedTracks) {
    const mergedInto = track.mergedInto && tracks.idOf(track.mergedInto);
    edit.restore('track', 'delete', asCopy({ ...track, mergedInto }));
  }
  for (const track of missing.deletedTracks) {
    edit.restore('track', 'upsert', asCopy(withGenre(track)));
  }
}
