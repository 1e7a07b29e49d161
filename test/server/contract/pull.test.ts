import { DAY_MS } from '@/domain/time';
import { STAMP } from '../../support/records';
import { signIn } from '../../support/serverClient';
import { erased, later, manySaved, saved, titlesOf } from '../support/changes';
import { aClock, BOTH_SERVERS, sharedServer } from '../support/servers';

describe.each(BOTH_SERVERS)('pulling from the %s server', (_name, start) => {
  const clock = aClock();
  const server = sharedServer(() => start({ clock: clock.now, limits: { pageChanges: 100 } }));
  let dj: Awaited<ReturnType<typeof signIn>>;
  beforeEach(async () => {
    dj = await signIn(server);
  });

  it('gives what arrived since the cursor, whatever its stamp', async () => {
    await dj.push([saved('Glue'), saved('Opal')]);
    const { cursor } = await dj.pull();
    const arrivals = [saved('Written offline', later(-DAY_MS)), erased('Glue')];
    await dj.push(arrivals);
    expect(await dj.pull(cursor)).toMatchObject({ changes: arrivals, more: false, reset: false });
  });

  it("lets a device skip its own push, and never another's", async () => {
    const cursorsAround = async (...batch: object[]) => {
      const changes = batch.map((change, n) => ({ id: `${n}`, ...change }));
      return (await dj.send('POST /sync/push', { changes })).body.cursors;
    };
    await dj.push([saved('Repeated'), saved('Beaten', later(1))]);
    const { cursor } = await dj.pull();
    const own = await cursorsAround(
      saved('Repeated'),
      saved('Beaten'),
      saved('New'),
      saved('New'),
      saved(''),
    );
    expect(own).toEqual({ before: cursor, after: (await dj.pull()).cursor });

    await dj.push([saved('From elsewhere')]);
    expect((await cursorsAround(saved('Next'))).before).not.toBe(own.after);
    expect(titlesOf((await dj.pull(own.after)).changes)).toEqual(['From elsewhere', 'Next']);
  });

  it('pages through a library that is edited meanwhile', async () => {
    const tracks = manySaved(250);
    await dj.push(tracks);
    const first = await dj.pull();
    expect(first).toMatchObject({ changes: tracks.slice(0, 100), more: true, remaining: 150 });

    const edits = [saved('Track 0', later(1)), saved('Track 100', later(1))];
    await dj.push(edits);
    const rest = await dj.pullAll(first.cursor);
    expect(rest).toMatchObject({ changes: [...tracks.slice(101), ...edits], remaining: 0 });
  });

  it('resets a device after a restore, even once versions have caught up', async () => {
    await dj.push([saved('Backed up')]);
    const restore = await server.backup();
    await dj.push([saved('Lost')]);
    const { cursor } = await dj.pull();
    await restore();
    await dj.push([saved('Since')]);

    const page = await dj.pull(cursor);
    expect([page.reset, titlesOf(page.changes)]).toEqual([true, ['Backed up', 'Since']]);
    await dj.push([saved('Backed up'), saved('Lost')]);
    expect(await dj.pull(page.cursor)).toMatchObject({ reset: false, changes: [saved('Lost')] });
  });

  it('resets a device whose cursor it never gave out', async () => {
    await dj.push([saved('Glue')]);
    const { cursor } = await dj.pull();
    for (const unknown of [`${cursor}0`, `${cursor}${'9'.repeat(30)}`, 'nonsense', '\0:1']) {
      expect(await dj.pull(unknown)).toMatchObject({
        reset: true,
        changes: [saved('Glue')],
        cursor,
      });
    }
  });

  describe('the purge', () => {
    const deleted = saved('Glue', { artist: 'Bicep', notes: 'Closer', deletedAt: STAMP.updatedAt });
    const purgeAfter = async (days: number) => {
      clock.advance(days * DAY_MS);
      await server.purge();
      return (await dj.pullAll()).changes;
    };

    it('counts 30 days from arrival, and keeps the stamp, title and artist', async () => {
      clock.advance(20 * DAY_MS);
      await dj.push([saved('Live'), deleted]);
      expect(await purgeAfter(29)).toEqual([saved('Live'), deleted]);

      const payload = { id: deleted.payload.id, ...STAMP, title: 'Glue', artist: 'Bicep' };
      const purged = [saved('Live'), { entity: 'track', op: 'delete', payload }];
      expect(await purgeAfter(2)).toEqual(purged);
      expect(await purgeAfter(80)).toEqual(purged);
      expect((await dj.push([deleted]))[0].winner).toEqual(purged[1]);
    });

    it('yields to a restore made on day 29 and uploaded on day 35', async () => {
      await dj.push([deleted]);
      await purgeAfter(35);
      const restored = saved('Glue', { notes: 'Closer', ...later(29 * DAY_MS) });
      await dj.push([restored]);
      expect(await purgeAfter(35)).toEqual([restored]);
    });

    it('spares what was restored in time, and clears any number of the rest', async () => {
      await dj.push([deleted, ...manySaved(450, 'Old', { deletedAt: STAMP.updatedAt })]);
      await dj.push([saved('Glue', later(1))]);
      const [spared, ...rest] = await purgeAfter(31);
      expect(spared).toEqual(saved('Glue', later(1)));
      expect(rest).toEqual(Array(450).fill(expect.objectContaining({ op: 'delete' })));
    });
  });
});
