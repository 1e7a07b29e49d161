import type { Change } from '@/domain/changes';
import { groupBy } from '@/domain/groupBy';
import type { Timestamp } from '@/domain/time';
import type { SqlConnection } from './connection';

// Rows cross to SQLite as one JSON text per batch, which is ten times faster than row by row.
const BATCH_SIZE = 5000;

/** Each column of a run of rows, joined by commas. Past the last row, `last` is null. */
interface StoredPage {
  last: number | null;
  entities: string;
  ops: string;
  payloads: string;
}

function changesOn(page: StoredPage): Change[] {
  const entities = page.entities.split(',');
  const ops = page.ops.split(',');
  const payloads = JSON.parse(`[${page.payloads}]`) as Change['payload'][];
  return payloads.map((payload, at) => ({ entity: entities[at], op: ops[at], payload }) as Change);
}

export async function loadRecords(sql: SqlConnection): Promise<Change[]> {
  const readAfter = (row: number): Promise<StoredPage[]> =>
    sql.getAllAsync<StoredPage>(
      `SELECT max(row) AS last, group_concat(entity) AS entities, group_concat(op) AS ops,
              group_concat(payload) AS payloads
       FROM (SELECT * FROM records WHERE row > ? ORDER BY row LIMIT ?)`,
      [row, BATCH_SIZE],
    );

  const pages: Change[][] = [];
  let [page] = await readAfter(0);
  while (page?.last) {
    const read = page;
    // SQLite reads the next page on its own thread while this one is parsed. A query takes a
    // round trip to be prepared before it runs, so the parsing waits for one too.
    [[page]] = await Promise.all([
      readAfter(page.last),
      sql.execAsync('SELECT 1').then(() => pages.push(changesOn(read))),
    ]);
  }
  return pages.flat();
}

export interface SaveOptions {
  /** Gives each record a pending change, under a new change id. */
  queuedAt?: Timestamp;
  /** Called after each batch. Throwing from it abandons the transaction. */
  onProgress?: (saved: number, total: number) => void;
}

export async function saveRecords(
  sql: SqlConnection,
  changes: readonly Change[],
  { queuedAt, onProgress }: SaveOptions = {},
): Promise<void> {
  for (let start = 0; start < changes.length; start += BATCH_SIZE) {
    const batch = changes.slice(start, start + BATCH_SIZE);
    for (const [entity, versions] of groupBy(batch, (change) => change.entity)) {
      const latest = new Map(versions.map((change) => [change.payload.id, change]));
      for (const [op, group] of groupBy(latest.values(), (change) => change.op)) {
        const byId = group.map(({ payload }) => `"${payload.id}":${JSON.stringify(payload)}`);
        await sql.runAsync(
          `INSERT INTO records (entity, id, op, payload)
           SELECT ?, key, ?, value FROM json_each(?) WHERE true
           ON CONFLICT (id, entity) DO UPDATE SET op = excluded.op, payload = excluded.payload`,
          [entity, op, `{${byId.join()}}`],
        );
      }
      if (queuedAt === undefined) continue;
      await sql.runAsync(
        `INSERT OR REPLACE INTO pending_changes (record, queued_at)
         SELECT records.row, ? FROM json_each(?) AS ids
         CROSS JOIN records ON records.id = ids.value AND records.entity = ?`,
        [queuedAt, JSON.stringify(Array.from(latest.keys())), entity],
      );
    }
    onProgress?.(start + batch.length, changes.length);
  }
}

export interface QueueCounts {
  /** Changes that the server has not confirmed, failed ones included. */
  pending: number;
  failed: number;
  replaced: number;
}

export async function countQueue(sql: SqlConnection): Promise<QueueCounts> {
  const [counts] = await sql.getAllAsync<QueueCounts>(
    `SELECT (SELECT count(*) FROM pending_changes) AS pending,
            (SELECT count(*) FROM pending_changes WHERE failure IS NOT NULL) AS failed,
            (SELECT count(*) FROM replaced_edits) AS replaced`,
    [],
  );
  return counts as QueueCounts;
}
