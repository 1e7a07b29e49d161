import { saveUnreadable } from '@/database/unreadableChanges';
import { HOUR_MS } from '@/domain/time';
import { planOf, readSlot } from '@/services/notebook';
import { rereadUnreadable } from '@/services/sync/merge';
import { UNREADABLE } from '@/services/sync/slots';
import {
  editTrack,
  offline,
  online,
  only,
  rewriting,
  signedInDevice,
  stock,
  titlesOn,
  trackOn,
} from '../../support/device';
import { createMemoryServer } from '../../support/memoryServer';
import { manualClock } from '../../support/notebook';
import { aTrack } from '../../support/records';

let clock, server, laptop, phone;
beforeEach(async () => {
  clock = manualClock();
  server = createMemoryServer({ clock, limits: { pageChanges: 10 } });
  laptop = await signedInDevice(server, undefined, { clock });
  phone = await signedInDevice(server, undefined, { clock });
});

const pulling = (rewrite) => only('/sync/pull', rewriting(rewrite));

describe('pulling', () => {
  it('stores a page and its cursor in one commit', async () => {
    await stock(laptop, 3);
    await laptop.sync();
    for (const table of ['local_values', 'records']) {
      phone.beforeWrite = (statement) => {
        if (statement.includes(table)) throw new Error('disk is full');
      };
      await expect(phone.sync()).rejects.toThrow('disk is full');
      await phone.restart();
      expect(titlesOn(phone)).toEqual([]);
    }
    phone.beforeWrite = undefined;
    await phone.sync();
    expect(titlesOn(phone)).toHaveLength(3);
    expect(phone.queue.pending).toBe(0);
  });

  it('resumes an interrupted download where it stopped, with progress', async () => {
    await stock(laptop, 95);
    await laptop.sync();
    let pagesLeft = 6;
    phone.network = (request, send) => (pagesLeft-- > 0 ? send() : offline(request, send));
    await expect(phone.sync()).rejects.toThrow();
    await phone.restart();
    expect(titlesOn(phone)).toHaveLength(60);

    phone.network = online;
    const progress = [];
    await phone.sync(({ done, total }) => progress.push(`${done}/${total}`));
    expect(progress).toEqual(['10/35', '20/35', '30/35', '35/35']);
    expect(titlesOn(phone)).toEqual(titlesOn(laptop));
  });

  it('skips no page when one commit of several fails', async () => {
    await stock(laptop, 55);
    await laptop.sync();
    let commits = 0;
    phone.beforeWrite = (statement) => {
      if (statement.includes('INTO records') && ++commits === 2) throw new Error('disk is full');
    };
    await expect(phone.sync()).rejects.toThrow('disk is full');
    await phone.sync();
    expect(titlesOn(phone)).toEqual(titlesOn(laptop));
  });

  it('neither writes nor tells screens when there is nothing new', async () => {
    const heard = jest.fn();
    phone.beforeWrite = heard;
    phone.notebook.subscribe(heard);
    for (let poll = 0; poll < 5; poll++) {
      clock.advance(5000);
      await phone.sync();
    }
    expect(heard).not.toHaveBeenCalled();
  });

  it("stamps by the server's clock, so the later edit wins on a device that is hours behind", async () => {
    const slow = await signedInDevice(server, undefined, { clock: () => clock() - 5 * HOUR_MS });
    const [{ id }] = await stock(laptop, 1);
    for (const device of [laptop, slow]) await device.sync();
    clock.advance(1000);
    await editTrack(laptop, id, { bpm: 120 });
    clock.advance(1000);
    await slow.restart();
    await editTrack(slow, id, { bpm: 130 });
    for (const device of [laptop, slow, laptop]) await device.sync();
    expect(trackOn(laptop, id).bpm).toBe(130);
  });

  it('does not mistake a reply that was held up for a wrong clock', async () => {
    phone.network = (_request, send) => send().finally(() => clock.advance(HOUR_MS));
    await phone.sync();
    expect(Date.parse(phone.notebook.now())).toBe(clock());
  });

  it('takes the plan from each pull, keeps it offline, and ignores an older answer', async () => {
    const plan = () => planOf(phone.notebook.getState().values);
    const earlier = phone.notebook.now();
    clock.advance(500);
    phone.network = pulling((page) => ({ ...page, plan: 'pro' }));
    await phone.sync();
    await phone.restart();
    expect(plan()).toBe('pro');

    phone.network = pulling((page) => ({ ...page, serverTime: earlier }));
    await phone.sync();
    expect(plan()).toBe('pro');
    phone.network = online;
    await phone.sync();
    expect(plan()).toBe('free');
  });

  it('keeps the fields of a newer version through an edit', async () => {
    const [{ id }] = await stock(laptop, 1);
    await editTrack(laptop, id, { cuePoints: [1, 2] });
    for (const device of [laptop, phone]) await device.sync();
    await editTrack(phone, id, { bpm: 124 });
    for (const device of [phone, laptop]) await device.sync();
    expect(trackOn(laptop, id)).toMatchObject({ bpm: 124, cuePoints: [1, 2] });
  });

  it('sets aside what it cannot read, goes on, and reads it once it can', async () => {
    const waiting = () => readSlot(phone.notebook.getState().values, UNREADABLE);
    const strange = [
      { entity: 'cuePoint', op: 'upsert', payload: aTrack('New kind') },
      { entity: 'track', op: 'upsert', payload: aTrack('Speedcore', { bpm: 999 }) },
    ];
    await stock(laptop, 1);
    await laptop.sync();
    phone.network = pulling((page) => ({ ...page, changes: [...strange, ...page.changes] }));
    await phone.sync();
    await phone.restart();
    expect([titlesOn(phone), waiting()]).toEqual([['Track 1'], 2]);

    const leftByOlderApp = { entity: 'track', op: 'upsert', payload: aTrack('Now readable') };
    await phone.notebook.transact(({ sql }) => saveUnreadable(sql, [leftByOlderApp]));
    await rereadUnreadable(phone.notebook);
    expect([titlesOn(phone), waiting()]).toEqual([['Now readable', 'Track 1'], 2]);
  });

  it('gives a restored server back what it lost, with the stamps and no false conflicts', async () => {
    const [old] = await stock(laptop, 1);
    for (const device of [laptop, phone]) await device.sync();
    const restore = await server.backup();
    const edited = await editTrack(phone, old.id, { bpm: 128 });
    const [added] = await stock(phone, 1);
    await phone.sync();

    await restore();
    for (const device of [phone, laptop]) await device.sync();
    expect([trackOn(laptop, old.id), trackOn(laptop, added.id)]).toEqual([edited, added]);
    for (const { queue } of [phone, laptop])
      expect(queue).toEqual({ pending: 0, failed: 0, replaced: 0 });
  });
});
