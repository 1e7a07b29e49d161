import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { DatabaseFiles } from '@/database/connection';

export const sqliteFiles: DatabaseFiles = {
  open: (name) => openDatabaseAsync(name, { useNewConnection: true }),
  async remove(name) {
    // A phone refuses to delete a file that is not there, and opening one creates it.
    await (await sqliteFiles.open(name)).closeAsync();
    await deleteDatabaseAsync(name);
  },
};
