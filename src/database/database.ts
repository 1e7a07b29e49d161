import { oneAtATime } from '@/domain/oneAtATime';
import type { SqlConnection } from './connection';
import { migrate } from './migrations';

export interface Database {
  /** Runs `work` atomically and alone, then `onCommit` before any later transaction begins. */
  transaction<T>(
    work: (sql: SqlConnection) => Promise<T>,
    onCommit?: (result: T) => void,
  ): Promise<T>;
  close(): Promise<void>;
}

// Large pages and a large cache keep bulk work to few file calls, which are slow in a browser.
const TUNING = `
  PRAGMA page_size = 16384;
  PRAGMA cache_size = -65536;
  PRAGMA temp_store = MEMORY;
  PRAGMA synchronous = FULL;`;

export async function openDatabase(sql: SqlConnection): Promise<Database> {
  // Overlapping transactions on one connection would run into each other, so all wait in line.
  const inTurn = oneAtATime();

  async function atomically<T>(work: (sql: SqlConnection) => Promise<T>): Promise<T> {
    await sql.execAsync('BEGIN');
    try {
      const result = await work(sql);
      await sql.execAsync('COMMIT');
      return result;
    } catch (error) {
      // On a full disk SQLite has rolled back by itself, and the first error is the one to tell.
      await sql.execAsync('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  try {
    await sql.execAsync(TUNING);
    await atomically(migrate);
  } catch (error) {
    await sql.closeAsync();
    throw error;
  }

  return {
    transaction: (work, onCommit) =>
      inTurn(async () => {
        const result = await atomically(work);
        onCommit?.(result);
        return result;
      }),
    close: () => inTurn(() => sql.closeAsync()),
  };
}
