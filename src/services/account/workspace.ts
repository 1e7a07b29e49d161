import { QueryClient } from '@tanstack/react-query';
import type { User } from '@/domain/api';
import { createApi, type Api } from '../api';
import type { Notebook } from '../notebook';
import { createSync, type Sync } from '../sync/scheduler';
import type { Device } from './copies';

export interface Account {
  user: User;
  api: Api;
  sync: Sync;
}

/** Everything that is built anew when the account changes, so that nothing crosses over. */
export interface Workspace {
  notebook: Notebook;
  queryClient: QueryClient;
  /** Absent while signed out. */
  account?: Account;
  /** Ends the calls in flight, and lets no more begin. */
  disconnect(): void;
}

export async function createWorkspace(
  device: Device,
  notebook: Notebook,
  user: User | undefined,
): Promise<Workspace> {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  const calls = new AbortController();
  const workspace = { notebook, queryClient, disconnect: () => calls.abort() };
  if (!user) return workspace;

  // Without its token the notebook still opens, and the server's 401 asks for a sign-in.
  const token = (await device.tokens.read(user.id).catch(() => null)) ?? undefined;
  const api = createApi({ url: device.apiUrl, fetch: device.fetch, token, signal: calls.signal });
  const sync = createSync({ notebook, api, clock: device.clock }, queryClient);
  return { ...workspace, account: { user, api, sync } };
}
