import { transitionId } from '@/domain/ids';
import type { ListEntity } from '@/domain/trackLists';
import { createPacer, forEachPaced, type Progress } from '@/formats/pacer';
import { stage } from '@/formats/stage';
import { LimitError, planOf, type Notebook } from '../notebook';
import { linkFiles } from './link';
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
const ENDS = { tracks: 0.3, lists: 0.45, matches: 0.5 };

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

  return notebook.write(
    async (edit) => {
      const { library, newId } = edit;
      let plan = previewed;
      // Sync may have changed the library since the preview was made.
      if (library !== plan.links.library) {
        const { files, corrections } = plan.links;
        const links = await linkFiles(files, {
          library,
          corrections,
          newId,
          pace: stage(pace, 0, 0),
        });
        plan = planImport(links, plan.choices);
      }
      const { writes } = plan;

      await storeTracks(edit, plan, stage(pace, 0, ENDS.tracks));

      const lists: ImportResult['lists'] = [];
      for (const list of writes.lists) {
        await stage(pace, ENDS.tracks, ENDS.lists)(lists.length / writes.lists.length);
        lists.push({ entity: list.entity, id: storeList(edit, list) });
      }
      for (const list of writes.deletedLists) storeList(edit, list);

      await forEachPaced(writes.matches, stage(pace, ENDS.lists, ENDS.matches), (match) =>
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
        onProgress?.(ENDS.matches + (1 - ENDS.matches) * (saved / total)),
    },
  );
}
