import type { PullReply } from '@/domain/api';
import type { Account } from '../auth/tokens';
import type { Context } from '../context';
import { countRequest } from '../http/rateLimit';
import { CHANGE_JSON } from './changeJson';
import { progressAt, readCursor } from './cursor';

// `version > 0` admits the index. A record rewritten since the head was read waits for the next pull.
const READ_PAGE = `
  WITH candidates AS (
    SELECT *, sum(octet_length(payload)) OVER (ORDER BY version) - octet_length(payload) AS bytes_before
    FROM (
      SELECT version, entity, is_tombstone, payload FROM records
      WHERE user_id = $1 AND version > 0 AND version > $2 AND version <= $3
      ORDER BY version LIMIT $4
    ) AS next
  )
  SELECT string_agg(${CHANGE_JSON}, ',') AS changes, max(version) AS version
  FROM candidates WHERE bytes_before < $5`;

interface Page {
  /** JSON objects with commas between them. */
  changes: string;
  /** The last one that the page covers. */
  version: number;
}

async function readPage(context: Context, { id, head }: Account, after: number): Promise<Page> {
  if (after === head.version) return { changes: '', version: after };
  await countRequest(context, 'transfersPerAccount', id);
  const { pageChanges, replyBytes } = context.limits;
  const { rows } = await context.pool.query<Record<keyof Page, string | null>>(READ_PAGE, [
    id,
    after,
    head.version,
    pageChanges,
    replyBytes,
  ]);
  return { changes: rows[0]?.changes ?? '', version: Number(rows[0]?.version ?? head.version) };
}

/** The JSON of a `PullReply`. Records go out as the text that was stored, never parsed. */
export async function answerPull(
  context: Context,
  account: Account,
  since: string,
): Promise<string> {
  const { after, reset } = readCursor(since, account.head);
  const page = await readPage(context, account, after);
  const rest: Omit<PullReply, 'changes'> = {
    ...progressAt(page.version, account.head),
    reset,
    ...account.plan,
  };
  return `{"changes":[${page.changes}],${JSON.stringify(rest).slice(1)}`;
}
