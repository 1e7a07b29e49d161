import * as z from 'zod';
import { codeSchema, emailSchema, MAX_PUSH_BYTES } from '@/domain/api';
import { supersedes, tombstoneOf, type Change } from '@/domain/changes';
import { planReply } from '../../server/entitlement/plan';
import { verifyReceipt, type ReceiptVerifier } from '../../server/entitlement/verifier';
import { DEFAULT_LIMITS, PURGE_AFTER_MS } from '../../server/limits';
import { parseRequest, Refusal } from '../../server/refusal';
import { answerBatch, recordKey, type Setbacks } from '../../server/sync/batch';
import { progressAt, readCursor } from '../../server/sync/cursor';
import { createMemoryAccounts, type MemoryAccount } from './memoryServerAccounts';

export interface MemoryServerOptions {
  clock?: () => number;
  verifiers?: readonly ReceiptVerifier[];
  limits?: { pageChanges: number };
}

export type MemoryServer = ReturnType<typeof createMemoryServer>;

interface Call {
  body: Record<string, unknown>;
  token: string;
  query: URLSearchParams;
}

function readBody(text: string) {
  if (Buffer.byteLength(text) > MAX_PUSH_BYTES) throw new Refusal('too_large', 'Too large.');
  try {
    return Object(JSON.parse(text));
  } catch {
    throw new Refusal('invalid_request', 'The request could not be read.');
  }
}

/**
 * The API with no socket and no database, reached through its own `fetch`. It has the controls of
 * `startServer` and passes the same contract tests, but keeps no rate limits or storage quota.
 */
export function createMemoryServer(options: MemoryServerOptions = {}) {
  const { clock = Date.now, verifiers = [], limits = DEFAULT_LIMITS } = options;
  const accounts = createMemoryAccounts(clock);
  let epoch = 1;

  const planOf = ({ proUntil }: MemoryAccount) =>
    planReply(proUntil !== null && proUntil > clock() ? proUntil : null, clock());

  async function setPro(email: string, until: number | null) {
    const account = accounts.find(email);
    if (account) account.proUntil = until;
    return account !== undefined;
  }

  async function store(account: MemoryAccount, changes: Change[]) {
    const setbacks: Setbacks = new Map();
    const before = account.version;
    for (const change of changes) {
      const key = recordKey(change);
      const held = account.records.get(key)?.change;
      if (held && !supersedes(change, held)) {
        setbacks.set(change, held);
      } else {
        account.records.delete(key);
        account.records.set(key, { change, version: ++account.version, receivedAt: clock() });
      }
    }
    return { setbacks, before, after: account.version };
  }

  const routes: Record<string, (call: Call) => unknown> = {
    'GET /health': () => ({ status: 'ok' }),
    'POST /auth/code': ({ body }) => accounts.sendCode(parseRequest(emailSchema, body.email)),
    'POST /auth/signin'({ body }) {
      const email = parseRequest(emailSchema, body.email);
      const { token, account } = accounts.signIn(email, parseRequest(codeSchema, body.code));
      const { plan, serverTime } = planOf(account);
      return { token, user: { id: account.id, email, plan }, serverTime };
    },
    'POST /auth/signout'({ token }) {
      accounts.authenticate(token);
      accounts.signOut(token);
    },
    'DELETE /account': ({ body, token }) =>
      accounts.erase(accounts.authenticate(token), parseRequest(codeSchema, body.code)),
    async 'POST /sync/push'({ body, token }) {
      const account = accounts.authenticate(token);
      const answer = await answerBatch(body, String(epoch), (changes) => store(account, changes));
      return { ...answer, serverTime: planOf(account).serverTime };
    },
    'GET /sync/pull'({ query, token }) {
      const account = accounts.authenticate(token);
      const head = { epoch: String(epoch), version: account.version };
      const { after, reset } = readCursor(query.get('since') ?? '', head);
      const unread = [...account.records.values()].filter(({ version }) => version > after);
      const page = unread.slice(0, limits.pageChanges);
      const progress = progressAt(page.at(-1)?.version ?? head.version, head);
      return { changes: page.map(({ change }) => change), ...progress, reset, ...planOf(account) };
    },
    async 'POST /entitlement/verify'({ body, token }) {
      const account = accounts.authenticate(token);
      const { purchase } = await verifyReceipt(verifiers, parseRequest(z.string(), body.receipt));
      const { accountId = account.id, expiresAt = Infinity, revokedAt } = purchase;
      if (accountId !== account.id)
        throw new Refusal('other_account', 'Bought for another account.');
      account.proUntil = revokedAt === undefined ? expiresAt : null;
      return planOf(account);
    },
  };

  const url = 'http://memory.invalid';

  async function fetch(address: RequestInfo | URL, init: RequestInit = {}) {
    const { pathname, searchParams: query } = new URL(String(address), url);
    const token = new Headers(init.headers).get('Authorization')?.replace(/^Bearer /, '') ?? '';
    try {
      const route = routes[`${init.method ?? 'GET'} ${pathname}`];
      if (!route) throw new Refusal('not_found', 'There is nothing at this address.');
      const reply = await route({ body: readBody(String(init.body ?? '{}')), token, query });
      return reply === undefined ? new Response(null, { status: 204 }) : Response.json(reply);
    } catch (error) {
      if (error instanceof Refusal) return Response.json(error.body, { status: error.status });
      throw error;
    }
  }

  return {
    url,
    fetch,
    codeFor(email: string) {
      const code = accounts.codeFor(emailSchema.parse(email));
      if (!code) throw new Error(`No code has been mailed to ${email}`);
      return code;
    },
    grantPro: (email: string) => setPro(email, Infinity),
    revokePro: (email: string) => setPro(email, null),
    newEpoch: async () => void epoch++,

    async purge() {
      for (const account of accounts.all()) {
        for (const { change, receivedAt } of [...account.records.values()]) {
          if (change.op === 'delete' || change.payload.deletedAt === undefined) continue;
          if (receivedAt < clock() - PURGE_AFTER_MS) await store(account, [tombstoneOf(change)]);
        }
      }
    },

    /** Returns a function that puts the data back as it is now, under a new epoch. */
    async backup() {
      const putBack = accounts.backup();
      return async function restore() {
        putBack();
        epoch++;
      };
    },
    stop: async () => undefined,
  };
}
