import { userInfo } from 'node:os';
import { Client, DatabaseError, escapeIdentifier } from 'pg';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/blendline_dev';

const NO_SUCH_ROLE = '28000';
const NO_SUCH_DATABASE = '3D000';

export function withDatabase(url: string, name: string): string {
  return Object.assign(new URL(url), { pathname: name }).href;
}

export async function runSql(connectionString: string, statement: string): Promise<void> {
  const client = new Client({ connectionString, connectionTimeoutMillis: 10_000 });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

async function failsWith(code: string, url: string): Promise<boolean> {
  try {
    await runSql(url, 'SELECT 1');
    return false;
  } catch (error) {
    if (error instanceof DatabaseError && error.code === code) return true;
    throw error;
  }
}

function nameIn(url: string): string {
  return escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));
}

/** `DATABASE_URL`, or the default. Homebrew names its role after the user, not `postgres`. */
export async function localDatabaseUrl(): Promise<string> {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const url = new URL(DEFAULT_DATABASE_URL);
  if (await failsWith(NO_SUCH_ROLE, withDatabase(url.href, 'postgres'))) {
    url.username = userInfo().username;
  }
  return url.href;
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  if (await failsWith(NO_SUCH_DATABASE, url)) {
    await runSql(withDatabase(url, 'postgres'), `CREATE DATABASE ${nameIn(url)}`);
  }
}

export function dropDatabase(url: string): Promise<void> {
  return runSql(
    withDatabase(url, 'postgres'),
    `DROP DATABASE IF EXISTS ${nameIn(url)} WITH (FORCE)`,
  );
}
