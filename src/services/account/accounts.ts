import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SignInReply, User } from '@/domain/api';
import { oneAtATime } from '@/domain/oneAtATime';
import { createApi } from '../api';
import { CLOCK_OFFSET, type Notebook } from '../notebook';
import { openCopy, removeCopy, withCopy, type Device } from './copies';
import { returnWaitingDrafts } from './drafts';
import { moveAnonymous, moveOldCopy } from './moving';
import { openRegistry, type Entries, type Registry } from './registry';
import { hasUnsent } from './unsent';
import { createWorkspace, type Workspace } from './workspace';

export type AccountsState =
  | { status: 'starting' }
  | { status: 'loading'; ownerId: string | undefined }
  | { status: 'failed'; error: unknown }
  | {
      status: 'open';
      workspace: Workspace;
      /** A kept copy with this account's address and another id, as after a server restore. */
      oldCopy: User | undefined;
    };

/** The accounts on one device, and the workspace of the one in use. */
export interface Accounts extends Omit<StoreApi<AccountsState>, 'setState'> {
  /** Opens the workspace, first finishing whatever a crash interrupted. */
  open(): Promise<void>;
  requestCode(email: string): Promise<void>;
  signIn(email: string, code: string): Promise<void>;
  /** Keeps the local copy if it may hold anything that the server lacks, unless told to erase. */
  signOut(options?: { erase: boolean }): Promise<void>;
  deleteAccount(code: string): Promise<void>;
  settleOldCopy(choice: 'upload' | 'erase'): Promise<void>;
}

export function createAccounts(device: Device): Accounts {
  const { setState, ...store } = createStore<AccountsState>(() => ({ status: 'starting' }));
  const server = { url: device.apiUrl, fetch: device.fetch };
  let registry: Registry;
  const inTurn = oneAtATime();

  function opened(): Extract<AccountsState, { status: 'open' }> {
    const state = store.getState();
    if (state.status !== 'open') throw new Error('No workspace is open');
    return state;
  }

  function show(workspace: Workspace): void {
    const { current, kept } = registry.entries;
    const oldCopy = kept.find(({ email }) => email === current?.email);
    setState({ status: 'open', workspace, oldCopy }, true);
  }

  async function enter(notebook: Notebook): Promise<void> {
    show(await createWorkspace(device, notebook, registry.entries.current));
  }

  /** Closing waits for writes under way, so nothing is saved after the copy has been judged. */
  function leave({ disconnect, notebook }: Workspace): Promise<void> {
    disconnect();
    return notebook.close();
  }

  async function removeLeftovers(): Promise<void> {
    const { claimed, discarded } = registry.entries;
    const owners = claimed ? [undefined, ...discarded] : discarded;
    for (const ownerId of owners) await removeCopy(device, ownerId);
    if (owners.length > 0) await registry.update({ claimed: false, discarded: [] });
  }

  /** `moved` is the current account's copy, if it is open and holds what it claimed. */
  async function load(moved?: Notebook): Promise<void> {
    let notebook = moved;
    try {
      registry ??= await openRegistry(device.databases);
      const ownerId = registry.entries.current?.id;
      // A switch shows the old workspace to the last, so that screens and navigation stay mounted.
      if (store.getState().status !== 'open') setState({ status: 'loading', ownerId }, true);
      notebook ??= await openCopy(device, ownerId);
      if (registry.entries.claimed && !moved) {
        const into = notebook;
        await withCopy(device, undefined, (anonymous) => moveAnonymous(anonymous, into));
      }
      await removeLeftovers();
      await returnWaitingDrafts(notebook);
      await enter(notebook);
    } catch (error) {
      await notebook?.close().catch(() => undefined);
      setState({ status: 'failed', error }, true);
    }
  }

  async function switchTo({ user, token, serverTime }: SignInReply): Promise<void> {
    const { workspace } = opened();
    const { current, kept } = registry.entries;
    const clockOffset = Date.parse(serverTime) - device.clock();
    await device.tokens.save(user.id, token);
    if (user.id === current?.id) {
      workspace.disconnect();
      return enter(workspace.notebook);
    }

    // A new file counts as a leftover until it is in use: a browser has room for very few.
    await removeLeftovers();
    const others = kept.filter(({ id }) => id !== user.id);
    const discarded = others.length === kept.length ? [user.id] : [];
    await registry.update({ discarded });

    let notebook: Notebook | undefined;
    try {
      await leave(workspace);
      notebook = await openCopy(device, user.id);
      await notebook.write((edit) => edit.set(CLOCK_OFFSET, clockOffset));
      await registry.update({
        current: user,
        claimed: !current,
        kept: others.concat(current ?? []),
        discarded: [],
      });
      if (current) await device.tokens.remove(current.id);
      else await moveAnonymous(workspace.notebook, notebook);
    } catch (error) {
      // Nothing has moved, as on a full disk: go on as before the sign-in.
      await Promise.allSettled([
        notebook?.close(),
        device.tokens.remove(user.id),
        registry.update({ current, claimed: false, kept, discarded }),
      ]);
      await load();
      throw error;
    }
    await load(notebook);
  }

  async function signOut(erase: boolean): Promise<void> {
    const { workspace } = opened();
    if (!workspace.account) return;
    const { user, sync } = workspace.account;
    const token = await device.tokens.read(user.id).catch(() => null);
    // A server that no longer knows this device may have lost the account as well.
    const disowned = sync.getState().problem === 'signedOut';
    try {
      await leave(workspace);
      const { kept, discarded } = registry.entries;
      const fate: Partial<Entries> =
        !erase && (disowned || hasUnsent(workspace.notebook.getState()))
          ? { kept: [...kept, user] }
          : { discarded: [...discarded, user.id] };
      await device.tokens.remove(user.id);
      await registry.update({ current: undefined, ...fate });
      // Offline the token cannot be revoked; with no copy of it left, it expires unused.
      if (token)
        createApi({ ...server, token })
          .signOut()
          .catch(() => undefined);
    } finally {
      await load();
    }
  }

  async function settleOldCopy(choice: 'upload' | 'erase'): Promise<void> {
    const { workspace, oldCopy } = opened();
    if (!oldCopy) return;
    if (choice === 'upload') {
      await withCopy(device, oldCopy.id, (copy) => moveOldCopy(copy, workspace.notebook));
    }
    const { kept, discarded } = registry.entries;
    await registry.update({
      kept: kept.filter(({ id }) => id !== oldCopy.id),
      discarded: [...discarded, oldCopy.id],
    });
    show(workspace);
    await removeLeftovers();
  }

  return {
    ...store,
    open: () => inTurn(async () => (store.getState().status === 'open' ? undefined : load())),
    requestCode: createApi(server).requestCode,
    signIn: (email, code) =>
      inTurn(async () => switchTo(await createApi(server).signIn(email, code))),
    signOut: (options) => inTurn(() => signOut(options?.erase ?? false)),
    deleteAccount: (code) =>
      inTurn(async () => {
        await opened().workspace.account?.api.deleteAccount(code);
        await signOut(true);
      }),
    settleOldCopy: (choice) => inTurn(() => settleOldCopy(choice)),
  };
}
