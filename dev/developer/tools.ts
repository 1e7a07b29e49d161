import type { Plan } from '@/domain/entitlement';
import { ENTITLEMENT, type Notebook } from '@/services/notebook';
import { changesOf, generatedLibrary, sampleLibrary, type Sample } from '../samples';

export interface DeveloperTools {
  /** Stores records through the write path, whatever the plan allows. */
  load(records: Partial<Sample>): Promise<void>;
  loadSample(): Promise<void>;
  loadGenerated(trackCount: number, seed?: number): Promise<void>;
  setPlan(plan: Plan): Promise<void>;
}

declare global {
  /** For the console, browser tests and benchmarks, once Settings has been opened. */
  var developerTools: DeveloperTools;
}

export function createDeveloperTools(notebook: Notebook): DeveloperTools {
  const load: DeveloperTools['load'] = (records) =>
    notebook.write(
      (edit) => {
        for (const { entity, payload } of changesOf(records))
          edit.create(entity, payload, payload.id);
      },
      { undo: true },
    );

  return {
    load,
    loadSample: () => load(sampleLibrary(Date.now())),
    loadGenerated: (trackCount, seed) => load(generatedLibrary(trackCount, Date.now(), seed)),
    setPlan: (plan) =>
      notebook.write((edit) =>
        edit.set(ENTITLEMENT, { plan, proExpiresAt: null, verifiedAt: edit.now }),
      ),
  };
}
