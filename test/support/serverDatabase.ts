import { randomBytes } from 'node:crypto';
import {
  createDatabaseIfMissing,
  dropDatabase,
  localDatabaseUrl,
  withDatabase,
} from '../../dev/server/postgres';

/** An empty database of the test's own, on the PostgreSQL that `DATABASE_URL` or the default names. */
export async function createTestDatabase() {
  const name = `blendline_test_${randomBytes(6).toString('hex')}`;
  try {
    const url = withDatabase(await localDatabaseUrl(), name);
    await createDatabaseIfMissing(url);
    return { url, drop: () => dropDatabase(url) };
  } catch (cause) {
    throw new Error(`Tests need PostgreSQL: start it, or set DATABASE_URL. (${cause})`, { cause });
  }
}
