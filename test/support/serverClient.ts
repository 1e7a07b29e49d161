import { pullReplySchema, pushReplySchema, signInReplySchema } from '@/domain/api';

export interface Reachable {
  url: string;
  fetch: (url: string, init?: RequestInit) => Promise<Response>;
  /** The last code mailed to an address. */
  codeFor(email: string): string;
}

interface CallOptions {
  token?: string;
  /** A string goes as it is. */
  body?: unknown;
  headers?: Record<string, string>;
}

/** `route` is a method and a path, such as `POST /auth/code`. */
export async function call(server: Reachable, route: string, options: CallOptions = {}) {
  const { token, body, headers } = options;
  const [method, path] = route.split(' ');
  const response = await server.fetch(server.url + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token ? { Authorization: `Bearer ${token}` } : {}),
      ...headers,
    },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
  const text = await response.text();
  const reply = text ? JSON.parse(text) : undefined;
  return {
    status: response.status,
    headers: response.headers,
    body: reply,
    code: reply?.error?.code,
  };
}

/** A bare API client that holds one token. */
export function clientOf(server: Reachable, token: string) {
  const send = (route: string, body?: unknown) => call(server, route, { token, body });
  const pull = async (since = '') =>
    pullReplySchema.parse((await send(`GET /sync/pull?since=${encodeURIComponent(since)}`)).body);
  return {
    token,
    send,
    pull,
    async push(changes: readonly object[]) {
      const named = changes.map((change, index) => ({ id: String(index), ...change }));
      return pushReplySchema.parse((await send('POST /sync/push', { changes: named })).body)
        .results;
    },
    async pullAll(since = '') {
      let page = await pull(since);
      const changes = [...page.changes];
      while (page.more) {
        page = await pull(page.cursor);
        changes.push(...page.changes);
      }
      return { ...page, changes };
    },
  };
}

export async function requestCode(server: Reachable, email: string) {
  const { status, code } = await call(server, 'POST /auth/code', { body: { email } });
  if (status !== 204) throw new Error(`No code was sent: ${code}`);
  return server.codeFor(email);
}

let addresses = 0;

export const anAddress = () => `dj${++addresses}@example.com`;

/** Signs in by mailed code, as a new account unless an address is given. */
export async function signIn(server: Reachable, email = anAddress()) {
  const code = await requestCode(server, email);
  const reply = await call(server, 'POST /auth/signin', { body: { email, code } });
  const { token, user } = signInReplySchema.parse(reply.body);
  return { ...clientOf(server, token), user };
}
