import { tombstoneOf, type Upsert } from '@/domain/changes';
import { groupBy } from '@/domain/groupBy';
import type { Context } from '../context';
import { PURGE_AFTER_MS } from '../limits';
import { CHANGE_JSON } from './changeJson';
import { storeChanges } from './store';

const FIND_EXPIRED = `
  SELECT user_id, ${CHANGE_JSON} AS change FROM records
  WHERE deletion_received_at < $1 ORDER BY deletion_received_at LIMIT 200`;

/**
 * Turns records into tombstones 30 days after their deletion arrived. A tombstone is merged like
 * any change under the record's own stamp, so a restore beats it whenever that is uploaded.
 */
export async function purgeDeleted(context: Context): Promise<void> {
  const cutoff = new Date(context.clock() - PURGE_AFTER_MS);
  for (;;) {
    const { rows } = await context.pool.query<{ user_id: string; change: string }>(FIND_EXPIRED, [
      cutoff,
    ]);
    if (rows.length === 0) return;
    for (const [userId, expired] of groupBy(rows, (row) => row.user_id)) {
      const tombstones = expired.map(({ change }) => tombstoneOf(JSON.parse(change) as Upsert));
      await storeChanges(context, userId, tombstones);
    }
  }
}
