import { MAX_PUSH_BYTES, MAX_PUSH_CHANGES } from '@/domain/api';
import { listFailed, retryFailed } from '@/services/sync/review';
import {
  editTrack,
  losingReplies,
  offline,
  online,
  only,
  portal,
  refusing,
  rewriting,
  signedInDevice,
  stock,
  titlesOn,
  trackOn,
} from '../../support/device';
import { createMemoryServer } from '../../support/memoryServer';
import { manualClock } from '../../support/notebook';
import { aTrack } from '../../support/records';

let clock, laptop, phone;
beforeEach(async () => {
  clock = manualClock();
  const server = createMemoryServer({ clock });
  laptop = await signedInDevice(server, undefined, { clock });
  phone = await signedInDevice(server, undefined, { clock });
});

const pushing = (network) => only('/sync/push', network);

function recordPushes(device) {
  const bodies: string[] = [];
  device.network = pushing(({ body }, send) => (bodies.push(body), send()));
  return bodies;
}

describe('pushing', () => {
  it('keeps an edit queued that was made while its record travelled', async () => {
    const [{ id }] = await stock(laptop, 1);
    laptop.network = pushing((_request, send) => editTrack(laptop, id, { bpm: 126 }).then(send));
    await laptop.sync();
    expect(laptop.queue.pending).toBe(1);

    laptop.network = online;
    for (const device of [laptop, phone]) await device.sync();
    expect(trackOn(phone, id).bpm).toBe(126);
    expect(laptop.queue).toEqual({ pending: 0, failed: 0, replaced: 0 });
  });

  it.each([
    ['no network', offline],
    ['a lost reply', losingReplies],
    ['a portal', portal()],
    ['a 401', refusing(401)],
    ['a 429', refusing(429)],
    ['a 503', refusing(503)],
  ])('leaves the queue intact after %s', async (_name, network) => {
    await stock(laptop, 3);
    laptop.network = pushing(network);
    await expect(laptop.sync()).rejects.toThrow();
    expect(laptop.queue).toEqual({ pending: 3, failed: 0, replaced: 0 });

    laptop.network = online;
    for (const device of [laptop, phone]) await device.sync();
    expect(titlesOn(phone)).toHaveLength(3);
    expect(laptop.queue).toEqual({ pending: 0, failed: 0, replaced: 0 });
  });

  it('clears nothing on a reply to an earlier push', async () => {
    let first;
    laptop.network = pushing(rewriting((reply) => (first ??= reply)));
    const [{ id }] = await stock(laptop, 1);
    await laptop.sync();
    await editTrack(laptop, id, { bpm: 126 });
    await laptop.sync();
    expect(laptop.queue.pending).toBe(1);
  });

  it('sends a large queue once, in batches within the count limit', async () => {
    await stock(laptop, 6500);
    const bodies = recordPushes(laptop);
    await laptop.sync();
    const sizes = bodies.map((body) => JSON.parse(body).changes.length);
    expect(sizes).toEqual([...Array(6).fill(MAX_PUSH_CHANGES), 500]);
    expect(laptop.queue.pending).toBe(0);
  });

  it("does not download its own changes again, yet misses none of another device's", async () => {
    const downloaded = [];
    const count = ({ direction, total }) => direction === 'down' && downloaded.push(total);
    await stock(laptop, 3500);
    await laptop.sync(count);
    await laptop.sync(count);
    expect(downloaded).toEqual([]);

    const [{ id }] = await stock(phone, 1);
    await stock(laptop, 1);
    laptop.network = pushing((_request, send) => phone.sync().then(send));
    for (const device of [laptop, laptop]) await device.sync();
    expect(trackOn(laptop, id)).toBeDefined();
  });

  it('counts bytes and not characters, and fails an oversized record alone', async () => {
    const tracks = await stock(laptop, 800);
    await laptop.notebook.write((edit) => {
      for (const { id } of tracks)
        edit.update('track', id, { notes: '音\n'.repeat(5) + '楽'.repeat(1990) });
      edit.create('playlist', { name: 'Everything', trackIds: Array(110_000).fill(tracks[0].id) });
    });
    const bodies = recordPushes(laptop);
    for (const device of [laptop, phone]) await device.sync();

    expect(Math.max(...bodies.map((body) => Buffer.byteLength(body)))).toBeLessThan(MAX_PUSH_BYTES);
    expect(phone.library.tables.track).toEqual(laptop.library.tables.track);
    const failed = await listFailed(laptop.notebook, 10);
    expect(failed.map(({ change, failure }) => [change.entity, failure.code])).toEqual([
      ['playlist', 'too_large'],
    ]);
  });

  it("gets under a proxy's smaller body limit", async () => {
    await stock(laptop, 100);
    laptop.network = pushing((request, send) =>
      request.body.length > 5000 ? portal(413)(request, send) : send(),
    );
    await laptop.sync();
    expect(laptop.queue.pending).toBe(0);
  });

  it('marks a rejected change with its reason, sends the rest, and tries it again when asked', async () => {
    const payload = aTrack('Speedcore', { bpm: 999 });
    await laptop.notebook.transact((transaction) =>
      transaction.store([{ entity: 'track', op: 'upsert', payload }], {
        queuedAt: payload.updatedAt,
      }),
    );
    await stock(laptop, 2);
    const bodies = recordPushes(laptop);
    for (const device of [laptop, laptop, phone]) await device.sync();
    expect(bodies).toHaveLength(1);
    expect(titlesOn(phone)).toEqual(['Track 1', 'Track 2']);
    expect(await listFailed(laptop.notebook, 10)).toMatchObject([
      { change: { payload }, failure: { message: expect.stringContaining('bpm') } },
    ]);

    await retryFailed(laptop.notebook);
    await laptop.sync();
    expect([bodies.length, laptop.queue.failed]).toEqual([2, 1]);

    await editTrack(laptop, payload.id, { bpm: 299 });
    await laptop.sync();
    expect(laptop.queue).toEqual({ pending: 0, failed: 0, replaced: 0 });
  });

  describe('when a later edit reaches the server between the pull and the push', () => {
    async function overtake(network) {
      const [{ id }] = await stock(laptop, 1);
      for (const device of [laptop, phone]) await device.sync();
      await editTrack(laptop, id, { bpm: 120 });
      clock.advance(1000);
      await editTrack(phone, id, { bpm: 130 });
      laptop.network = pushing((request, send) => phone.sync().then(() => network(request, send)));
      await laptop.sync();
      return trackOn(laptop, id);
    }

    it('merges the winner and keeps the loser', async () => {
      expect((await overtake(online)).bpm).toBe(130);
      expect(laptop.queue).toEqual({ pending: 0, failed: 0, replaced: 1 });
    });

    it('holds on to the edit if it cannot read the winner', async () => {
      const fromNewerApp = rewriting((reply) => {
        reply.results[0].winner.payload.bpm = 999;
        return reply;
      });
      expect((await overtake(fromNewerApp)).bpm).toBe(120);
      expect(await listFailed(laptop.notebook, 10)).toMatchObject([
        { failure: { code: 'needs_update' } },
      ]);
    });
  });
});
