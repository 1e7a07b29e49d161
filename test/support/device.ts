import { randomUUID } from 'node:crypto';
import type { DatabaseFiles } from '@/database/connection';
import { findRecord } from '@/domain/library';
import { liveTracks } from '@/domain/tracks';
import { createAccounts, type Accounts } from '@/services/account/accounts';
import { syncOnce } from '@/services/sync/syncOnce';
import type { Reachable } from './serverClient';
import { memoryDatabaseFiles } from './sqlite';

/** Stands between a device and its server. `send` passes the request on. */
export type Network = (
  request: { path: string; body?: string; signal: AbortSignal },
  send: () => Promise<Response>,
) => Promise<Response>;

export const online: Network = (_request, send) => send();
export const offline: Network = () => Promise.reject(new TypeError('Network request failed'));

export class Crash extends Error {}

/** The app's real accounts, store and sync on real SQLite, with faults to order. */
export async function testDevice(
  server: Reachable,
  { clock = Date.now, newId = randomUUID as () => string } = {},
) {
  const files = memoryDatabaseFiles();
  const tokens = new Map<string, string>();
  let life = { stepsLeft: Infinity };

  function launch(): Accounts {
    const own = (life = { stepsLeft: Infinity });
    const mortal =
      (step) =>
      async (...args) => {
        if (own.stepsLeft-- <= 0) throw new Crash();
        return step(...args);
      };
    const databases: DatabaseFiles = {
      remove: mortal(files.remove),
      open: mortal(async (name: string) => {
        const sql = await files.open(name);
        return {
          execAsync: mortal(sql.execAsync),
          getAllAsync: mortal(sql.getAllAsync),
          closeAsync: mortal(sql.closeAsync),
          runAsync: mortal((statement: string, params) => {
            device.beforeWrite?.(statement, name);
            return sql.runAsync(statement, params);
          }),
        };
      }),
    };
    return createAccounts({
      databases,
      clock,
      newId,
      apiUrl: server.url,
      forget: mortal(() => undefined),
      tokens: {
        read: mortal((id: string) => tokens.get(id) ?? null),
        save: mortal((id: string, token: string) => void tokens.set(id, token)),
        remove: mortal((id: string) => void tokens.delete(id)),
      },
      fetch: mortal((url: string, init) =>
        device.network({ path: new URL(url).pathname, body: init.body, signal: init.signal }, () =>
          server.fetch(url, init),
        ),
      ),
    });
  }

  const device = {
    files,
    tokens,
    accounts: launch(),
    network: online,
    beforeWrite: undefined as ((statement: string, database: string) => void) | undefined,
    get state() {
      const state = device.accounts.getState();
      if (state.status === 'failed') throw state.error;
      if (state.status !== 'open') throw new Error(`The device is ${state.status}`);
      return state;
    },
    get notebook() {
      return device.state.workspace.notebook;
    },
    get account() {
      return device.state.workspace.account;
    },
    get library() {
      return device.notebook.getState().library;
    },
    get queue() {
      return device.notebook.getState().queue;
    },
    get crashed() {
      return life.stepsLeft < 0;
    },
    async signIn(email: string) {
      await device.accounts.requestCode(email);
      await device.accounts.signIn(email, server.codeFor(email));
    },
    sync: (onProgress?) =>
      syncOnce({ notebook: device.notebook, api: device.account.api, clock, onProgress }),
    /** The app dies at its nth next call to the disk, the token store or the network. */
    crashAfter(steps: number) {
      life.stepsLeft = steps;
    },
    async restart() {
      life.stepsLeft = -1;
      for (const name of files.names()) {
        await (await files.open(name)).execAsync('ROLLBACK').catch(() => undefined);
      }
      device.accounts = launch();
      await device.accounts.open();
    },
    async destroy() {
      life.stepsLeft = -1;
      for (const name of files.names()) await files.remove(name);
    },
  };
  await device.accounts.open();
  return device;
}

export type TestDevice = Awaited<ReturnType<typeof testDevice>>;

export async function signedInDevice(server: Reachable, email = 'dj@example.com', options = {}) {
  const device = await testDevice(server, options);
  await device.signIn(email);
  await device.sync();
  return device;
}

/** Adds tracks whatever the plan allows. */
export function stock(device: TestDevice, count: number) {
  return device.notebook.write(
    (edit) =>
      Array.from({ length: count }, (_, at) =>
        edit.create('track', { title: `Track ${at + 1}`, source: 'manual' }),
      ),
    { undo: true },
  );
}

export function editTrack(device: TestDevice, id: string, patch) {
  return device.notebook.write((edit) => edit.update('track', id, patch));
}

export const trackOn = (device: TestDevice, id: string) => findRecord(device.library, 'track', id);

export const titlesOn = (device: TestDevice) =>
  liveTracks(device.library)
    .map(({ title }) => title)
    .sort();

/** Applies `network` to one route, and leaves the others online. */
export const only =
  (path: string, network: Network): Network =>
  (request, send) =>
    request.path === path ? network(request, send) : send();

/** Alters the server's replies on their way back. */
export const rewriting =
  (rewrite: (reply) => unknown): Network =>
  async (_request, send) =>
    Response.json(rewrite(await (await send()).json()));

export const losingReplies: Network = async (request, send) => {
  await (await send()).text();
  return offline(request, send);
};

export const refusing =
  (status: number, headers = {}): Network =>
  async () =>
    Response.json({ error: { code: 'refused', message: 'No' } }, { status, headers });

export const portal =
  (status = 200): Network =>
  async () =>
    new Response('<html>Accept the terms to use the Wi-Fi</html>', { status });
