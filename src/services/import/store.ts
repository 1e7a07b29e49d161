import { transitionId } from '@/domain/ids';
import type { ListEntity } from '@/domain/trackLists';
import { createPacer, forEachPaced, type Pacer } from '@/formats/pacer';
import { LimitError, planOf, type Notebook } from '../notebook';
import { linkFiles } from './link';
import type { Progress } from './pickedFiles';
import { limitAhead, planImport, type ImportPlan } from './plan';
import { storeList } from './storeLists';
import { storeTracks } from './storeTracks';

export interface ImportResult {
  newTracks: number;
  updatedTracks: number;
  matches: number;
  lists: { entity: ListEntity; id: string }[];
}

// Where each stage ends on the progress bar. The rest is SQLite's.
const STAGE = { tracks: 0.3, lists: 0.45, matches: 0.5 };

/** Carries out a plan in one transaction: all of it is stored, or nothing is. */
export async function storeImport(
  notebook: Notebook,
  previewed: ImportPlan,
  { signal, onProgress }: Progress = {},
): Promise<ImportResult> {
  // Asked first, so that the Paywall does not wait for thousands of records to be made.
  const limit = planOf(notebook.getState().values) === 'free' && limitAhead(previewed);
  if (limit) throw new LimitError(limit);

  const pace = createPacer({ signal, onProgress });
  const between =
    (from: number, to: number): Pacer =>
    (fraction) =>
      pace(from + (to - from) * fraction);

  return notebook.write(
    async (edit) => {
      const { library, newId } = edit;
      let plan = previewed;
      // Sync may have changed the library since the preview was made.
      if (library !== plan.links.library) {
        const { files, corrections } = plan.links;
        const links = await linkFiles(files, { library, corrections, newId, pace: between(0, 0) });
        plan = planImport(links, plan.choices);
      }
      const { writes } = plan;

      await storeTracks(edit, plan, between(0, STAGE.tracks));

      const lists: ImportResult['lists'] = [];
      for (const list of writes.lists) {
        await between(STAGE.tracks, STAGE.lists)(lists.length / writes.lists.length);
        lists.push({ entity: list.entity, id: storeList(edit, list) });
      }
      for (const list of writes.deletedLists) storeList(edit, list);

      await forEachPaced(writes.matches, between(STAGE.lists, STAGE.matches), (match) =>
        edit.create('transition', match, transitionId(match.fromTrackId, match.toTrackId)),
      );

      return {
        newTracks: writes.newTracks.length,
        updatedTracks: writes.knownTracks.length,
        matches: plan.growth.transition,
        lists,
      };
    },
    {
      bulk: true,
      signal,
      onProgress: (saved, total) =>
        onProgress?.(STAGE.matches + (1 - STAGE.matches) * (saved / total)),
    },
  );
}
