import * as z from 'zod';
import { DAY_MS } from '@/domain/time';
import { planOf, readSlot } from '@/services/notebook';
import {
  editTrack,
  offline,
  only,
  portal,
  refusing,
  signedInDevice,
  stock,
  testDevice,
  titlesOn,
  trackOn,
} from '../../support/device';
import { createMemoryServer } from '../../support/memoryServer';
import { addTracks, manualClock, setPlan } from '../../support/notebook';

const DJ = 'dj@example.com';
const DRAFT = { key: 'draft:set', schema: z.string() };
const draftOn = (device) => readSlot(device.notebook.getState().values, DRAFT);

let clock, server;
beforeEach(() => {
  clock = manualClock();
  server = createMemoryServer({ clock });
});

async function anonymousWithWork(options = { clock }) {
  const device = await testDevice(server, options);
  await stock(device, 2);
  await device.notebook.write((edit) => edit.set(DRAFT, 'Friday'));
  return device;
}

describe('signing in', () => {
  it('moves records and drafts into the account, and removes the anonymous database', async () => {
    const device = await anonymousWithWork({ clock: () => clock() + 400 * DAY_MS });
    await setPlan(device.notebook, 'pro');
    await device.signIn(DJ);

    const { deviceId, ownerId } = device.notebook;
    const stamp = { ownerId, deviceId, updatedAt: new Date(clock()).toISOString() };
    expect([...device.library.tables.track.records.values()]).toMatchObject([stamp, stamp]);
    expect([draftOn(device), device.queue.pending]).toEqual(['Friday', 2]);
    expect(planOf(device.notebook.getState().values)).toBe('free');
    expect(device.files.names()).toEqual(['device.db', `account-${ownerId}.db`]);
  });

  it("brings back the account's own draft once the moved one is saved", async () => {
    const device = await anonymousWithWork();
    const draft = (text) => device.notebook.write((edit) => edit.set(DRAFT, text));
    await device.signIn(DJ);
    await device.accounts.signOut();
    await draft('Saturday');
    await device.signIn(DJ);
    for (const expected of ['Saturday', 'Friday', undefined]) {
      await device.restart();
      expect(draftOn(device)).toBe(expected);
      await draft(undefined);
    }
  });

  it('joins 80 local tracks to 80 in a free account', async () => {
    const laptop = await signedInDevice(server);
    await addTracks(laptop.notebook, Array(80).fill({}));
    const phone = await testDevice(server);
    await addTracks(phone.notebook, Array(80).fill({}));
    await phone.signIn(DJ);
    for (const device of [laptop, phone, laptop]) await device.sync();
    expect([titlesOn(laptop).length, titlesOn(phone).length]).toEqual([160, 160]);
  });

  it("does not let an old backup, restored before signing in, overwrite the account's edits", async () => {
    const laptop = await signedInDevice(server, DJ, { clock });
    const backup = await stock(laptop, 2);
    clock.advance(DAY_MS);
    await editTrack(laptop, backup[0].id, { notes: 'Newer' });
    clock.advance(DAY_MS);

    const phone = await testDevice(server, { clock });
    await phone.notebook.write((edit) =>
      backup.map((track) => edit.restore('track', 'upsert', track)),
    );
    await phone.signIn(DJ);
    for (const device of [laptop, phone, laptop]) await device.sync();
    for (const device of [laptop, phone]) expect(trackOn(device, backup[0].id).notes).toBe('Newer');
    expect(phone.queue.replaced).toBe(1);
  });

  it.each([offline, portal(), refusing(400), refusing(500)])(
    'stays local when the server fails: %#',
    async (network) => {
      const device = await anonymousWithWork();
      device.network = only('/auth/signin', network);
      await expect(device.signIn(DJ)).rejects.toThrow();
      await stock(device, 1);
      expect([device.account, titlesOn(device).length]).toEqual([undefined, 3]);
    },
  );

  it('stays local and usable when the disk is too full to move', async () => {
    const device = await anonymousWithWork();
    device.beforeWrite = (statement, database) => {
      if (database.startsWith('account') && statement.includes('records')) throw new Error('full');
    };
    await expect(device.signIn(DJ)).rejects.toThrow('full');
    expect(device.files.names()).toEqual(['device.db', 'blendline.db']);
    await stock(device, 1);
    await device.restart();
    expect([device.account, device.tokens.size, titlesOn(device).length]).toEqual([
      undefined,
      0,
      3,
    ]);
  });

  it('loses nothing and leaves nothing behind, at whichever step it crashes', async () => {
    let resumed = 0;
    for (let step = 0; ; step++) {
      server = createMemoryServer({ clock });
      const device = await anonymousWithWork();
      device.crashAfter(step);
      await device.signIn(DJ).catch(() => undefined);
      if (!device.crashed) break;

      await device.restart();
      expect([titlesOn(device), draftOn(device)]).toEqual([['Track 1', 'Track 2'], 'Friday']);
      expect(device.queue).toEqual({ pending: 2, failed: 0, replaced: 0 });
      expect(device.files.names()).toHaveLength(2);
      if (device.account) await device.sync().then(() => resumed++);
      await device.destroy();
    }
    expect(resumed).toBeGreaterThan(10);
  });
});

describe('an address that comes back with a new user id', () => {
  async function afterServerLostTheAccount() {
    const restore = await server.backup();
    const device = await anonymousWithWork();
    await device.signIn(DJ);
    await device.sync();
    await restore();
    await device.account.sync.syncNow();
    return device;
  }

  it('can upload the old copy, also after a restart', async () => {
    const device = await afterServerLostTheAccount();
    await device.signIn(DJ);
    await device.restart();
    expect([device.state.oldCopy.email, titlesOn(device)]).toEqual([DJ, []]);

    await device.accounts.settleOldCopy('upload');
    await device.sync();
    expect([device.state.oldCopy, draftOn(device)]).toEqual([undefined, 'Friday']);
    expect(device.files.names()).toHaveLength(2);
    expect(titlesOn(await signedInDevice(server))).toEqual(['Track 1', 'Track 2']);
  });

  it('can erase the old copy', async () => {
    const device = await afterServerLostTheAccount();
    await device.signIn(DJ);
    await device.accounts.settleOldCopy('erase');
    expect([device.state.oldCopy, titlesOn(device)]).toEqual([undefined, []]);
    expect(device.files.names()).toHaveLength(2);
  });

  it('finds the old copy even after a sign-out, while no other address is offered it', async () => {
    const device = await afterServerLostTheAccount();
    await device.accounts.signOut();
    await device.signIn('other@example.com');
    expect(device.state.oldCopy).toBeUndefined();
    await device.accounts.signOut();
    await device.signIn(DJ);
    await device.accounts.settleOldCopy('upload');
    expect(titlesOn(device)).toHaveLength(2);
  });
});
