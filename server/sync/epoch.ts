import type { Pool } from 'pg';

/** Voids every cursor, so that each device uploads all that it has and pulls from the start. */
export async function startNewEpoch(pool: Pool): Promise<void> {
  await pool.query('UPDATE sync_epoch SET epoch = DEFAULT');
}
