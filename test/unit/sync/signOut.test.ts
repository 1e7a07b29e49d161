import * as z from 'zod';
import { markFailed } from '@/database/pendingChanges';
import { saveReplaced } from '@/database/replacedEdits';
import { unsentOf } from '@/services/account/unsent';
import { createApi } from '@/services/api';
import { offline, online, only, signedInDevice, stock, titlesOn } from '../../support/device';
import { createMemoryServer } from '../../support/memoryServer';
import { aTrack } from '../../support/records';

const DJ = 'dj@example.com';
const GUEST = 'guest@example.com';
const NOTHING = { changes: 0, failed: 0, replaced: 0, drafts: 0 };

let server, device;
beforeEach(async () => {
  server = createMemoryServer();
  device = await signedInDevice(server);
  await stock(device, 1);
  await device.sync();
});

describe('signing out', () => {
  it('removes a copy with nothing unsent, and revokes its token', async () => {
    const [token] = device.tokens.values();
    const revoked = new Promise((resolve) => {
      device.network = only('/auth/signout', (_request, send) => send().finally(resolve));
    });
    await device.accounts.signOut();
    await revoked;
    expect([device.account, titlesOn(device), device.tokens.size]).toEqual([undefined, [], 0]);
    expect(device.files.names()).toEqual(['device.db', 'blendline.db']);
    await expect(createApi({ ...server, token }).pull('')).rejects.toMatchObject({ status: 401 });
  });

  const UNSENT_WORK = {
    changes: () => stock(device, 1),
    async failed() {
      await stock(device, 1);
      await device.notebook.transact(({ sql }) => markFailed(sql, new Map([[2, { code: 'no' }]])));
    },
    replaced: () =>
      device.notebook.transact(({ sql }) =>
        saveReplaced(
          sql,
          [{ entity: 'track', op: 'upsert', payload: aTrack('Lost') }],
          device.notebook.now(),
        ),
      ),
    drafts: () =>
      device.notebook.write((edit) => edit.set({ key: 'draft:set', schema: z.string() }, 'Friday')),
  };

  it.each(Object.keys(UNSENT_WORK))('keeps unsent %s for that account alone', async (kind) => {
    await UNSENT_WORK[kind]();
    device.network = offline;
    await device.accounts.signOut();
    device.network = online;
    await device.signIn(GUEST);
    await device.sync();
    expect([titlesOn(device), unsentOf(device.notebook.getState())]).toEqual([[], NOTHING]);

    await device.accounts.signOut();
    await device.restart();
    await device.signIn(DJ);
    expect(unsentOf(device.notebook.getState())).toEqual({ ...NOTHING, [kind]: 1 });
  });

  it('counts a write that was under way as unsent', async () => {
    await Promise.all([stock(device, 1), device.accounts.signOut()]);
    await device.signIn(DJ);
    expect(device.queue.pending).toBe(1);
  });

  it('erases unsent work when told to', async () => {
    await stock(device, 1);
    await device.accounts.signOut({ erase: true });
    expect(device.files.names()).toEqual(['device.db', 'blendline.db']);
  });

  it('either stays signed in or leaves no copy, at whichever step it crashes', async () => {
    for (let step = 0; ; step++) {
      const shared = await signedInDevice(createMemoryServer());
      await stock(shared, 1);
      await shared.sync();
      shared.crashAfter(step);
      await shared.accounts.signOut().catch(() => undefined);
      if (!shared.crashed) return expect(step).toBeGreaterThan(5);

      await shared.restart();
      if (shared.account) expect(titlesOn(shared)).toEqual(['Track 1']);
      else expect(shared.files.names()).toEqual(['device.db', 'blendline.db']);
    }
  });

  it("lets no late reply into the next account's workspace", async () => {
    const laptop = await signedInDevice(server);
    await stock(laptop, 3);
    await laptop.sync();

    let deliver;
    const delivered = new Promise((resolve) => (deliver = resolve));
    device.network = only('/sync/pull', (_request, send) => send().finally(() => delivered));
    const late = device.sync();
    const before = device.state.workspace;
    await device.accounts.signOut();
    await device.signIn(GUEST);
    deliver();

    await expect(late).rejects.toMatchObject({ reason: 'unreachable' });
    await device.sync();
    expect(titlesOn(device)).toEqual([]);
    expect(device.state.workspace.queryClient).not.toBe(before.queryClient);
    expect(device.notebook.deviceId).not.toBe(before.notebook.deviceId);
  });
});

describe('deleting the account', () => {
  it('needs a fresh code', async () => {
    await expect(device.accounts.deleteAccount(server.codeFor(DJ))).rejects.toThrow();
    await device.sync();
    expect(titlesOn(device)).toEqual(['Track 1']);
  });

  it('erases it on the server and on this device, unsent work included', async () => {
    await stock(device, 1);
    await device.accounts.requestCode(DJ);
    await device.accounts.deleteAccount(server.codeFor(DJ));
    expect(device.files.names()).toEqual(['device.db', 'blendline.db']);
    expect(titlesOn(await signedInDevice(server))).toEqual([]);
  });
});
