import * as z from 'zod';
import type { DatabaseFiles } from '@/database/connection';
import { openDeviceValues } from '@/database/deviceValues';
import { userSchema } from '@/domain/api';

const entriesSchema = z.object({
  current: userSchema.optional(),
  /** The anonymous database belongs to `current`, and has yet to be moved into its own. */
  claimed: z.boolean().default(false),
  /** Signed-out accounts whose copies hold unsent work. */
  kept: z.array(userSchema).default([]),
  /** Ids of the accounts whose copies have yet to be removed. */
  discarded: z.array(z.string()).default([]),
});

export type Entries = z.infer<typeof entriesSchema>;

/** Whose databases this device holds. Each step is noted here first, so a crash resumes it. */
export interface Registry {
  readonly entries: Entries;
  update(patch: Partial<Entries>): Promise<void>;
}

// In SQLite, because a browser that is killed forgets its latest writes to local storage.
export async function openRegistry(databases: DatabaseFiles): Promise<Registry> {
  const device = await openDeviceValues(databases);
  let entries = entriesSchema.parse(device.values.accounts ?? {});
  return {
    get entries() {
      return entries;
    },
    async update(patch) {
      const accounts = { ...entries, ...patch };
      await device.save({ accounts });
      entries = accounts;
    },
  };
}
