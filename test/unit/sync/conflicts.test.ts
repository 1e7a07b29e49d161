import { differencesOf, nameOf } from '@/components/sync/describeVersion';
import { liveRecords } from '@/domain/library';
import { openSession } from '@/domain/sessions';
import { DAY_MS } from '@/domain/time';
import { deleteRecords, restoreRecord } from '@/services/deleting';
import { saveMatch, saveMatches } from '@/services/matches';
import { deleteForever, purgeExpired } from '@/services/purge';
import { playTrack } from '@/services/sessions';
import { dismissReplaced, listReplaced, reinstate } from '@/services/sync/review';
import { editTrack, signedInDevice, stock, trackOn } from '../../support/device';
import { createMemoryServer } from '../../support/memoryServer';
import { manualClock } from '../../support/notebook';

let clock, server, laptop, phone, a, b;
beforeEach(async () => {
  clock = manualClock();
  server = createMemoryServer({ clock });
  laptop = await signedInDevice(server, undefined, { clock });
  phone = await signedInDevice(server, undefined, { clock });
  [a, b] = await stock(laptop, 2);
  await sync(laptop, phone);
});

async function sync(...devices) {
  for (const device of devices) await device.sync();
  clock.advance(1000);
}

async function editOnBoth() {
  await editTrack(laptop, a.id, { notes: 'Earlier' });
  clock.advance(1000);
  await editTrack(phone, a.id, { notes: 'Later' });
}

const replacedOn = (device) => listReplaced(device.notebook, 10);

describe('two devices that change one record', () => {
  it.each(['earlier', 'later'])(
    'keep the loser where they meet, if the %s edit syncs first',
    async (order) => {
      await editOnBoth();
      const [first, second] = order === 'earlier' ? [laptop, phone] : [phone, laptop];
      await sync(first, second, first);
      expect([trackOn(laptop, a.id).notes, trackOn(phone, a.id).notes]).toEqual(['Later', 'Later']);
      expect(await replacedOn(first)).toEqual([]);
      const [{ change }] = await replacedOn(second);
      expect(differencesOf(second.library, change)).toEqual([
        { label: 'Notes', replaced: 'Earlier', inUse: 'Later' },
      ]);
    },
  );

  it('bring the loser back everywhere with "Use this version", which can be undone', async () => {
    await editOnBoth();
    await sync(phone, laptop);
    const undo = await reinstate(laptop.notebook, (await replacedOn(laptop))[0]);
    await sync(laptop, phone);
    expect([trackOn(phone, a.id).notes, laptop.queue.replaced]).toEqual(['Earlier', 0]);
    await undo();
    expect([trackOn(laptop, a.id).notes, laptop.queue.replaced]).toEqual(['Later', 1]);
  });

  it('keep the loser for 30 days, unless it is dismissed', async () => {
    await editOnBoth();
    await sync(phone, laptop);
    const undo = await dismissReplaced(laptop.notebook, (await replacedOn(laptop))[0]);
    expect(laptop.queue.replaced).toBe(0);
    await undo();
    clock.advance(29 * DAY_MS);
    await sync(laptop);
    expect(laptop.queue.replaced).toBe(1);
    clock.advance(DAY_MS);
    await sync(laptop);
    expect(laptop.queue.replaced).toBe(0);
  });

  it('list nothing when both did the same', async () => {
    for (const { notebook } of [laptop, phone]) {
      await saveMatch(notebook, { fromTrackId: a.id, toTrackId: b.id });
      await deleteRecords(notebook, 'track', [b.id]);
      clock.advance(1000);
    }
    await sync(laptop, phone, laptop);
    expect(liveRecords(laptop.library, 'transition')).toHaveLength(1);
    expect([laptop.queue.replaced, phone.queue.replaced]).toEqual([0, 0]);
  });

  it('let a match made by hand outrank a later bulk save', async () => {
    const pair = { fromTrackId: a.id, toTrackId: b.id };
    await saveMatch(phone.notebook, { ...pair, priority: 1, note: 'Cut on the one' });
    clock.advance(DAY_MS);
    await saveMatches(laptop.notebook, [pair]);
    await sync(laptop, phone, laptop);
    expect(liveRecords(laptop.library, 'transition')).toMatchObject([{ note: 'Cut on the one' }]);
    expect(nameOf(phone.library, (await replacedOn(phone))[0].change)).toBe('Track 1 → Track 2');
  });

  it('can recover an edit to a track that the other deleted forever', async () => {
    await editTrack(laptop, a.id, { notes: 'Opener' });
    clock.advance(1000);
    await deleteRecords(phone.notebook, 'track', [a.id]);
    await deleteForever(phone.notebook, [{ entity: 'track', id: a.id }]);
    await sync(phone, laptop);
    const [replaced] = await replacedOn(laptop);
    expect(differencesOf(laptop.library, replaced.change)).toEqual([
      { label: 'Status', replaced: 'In the library', inUse: 'Deleted' },
    ]);
    await reinstate(laptop.notebook, replaced);
    await sync(laptop, phone);
    expect(trackOn(phone, a.id).notes).toBe('Opener');
  });

  it('show where two orders of a playlist part', async () => {
    const { id } = await laptop.notebook.write((edit) =>
      edit.create('playlist', { name: 'Crate', trackIds: [a.id] }),
    );
    await sync(laptop, phone);
    await laptop.notebook.write((edit) => edit.update('playlist', id, { trackIds: [a.id, b.id] }));
    clock.advance(1000);
    await phone.notebook.write((edit) => edit.update('playlist', id, { name: 'Bag' }));
    await sync(phone, laptop);
    expect(differencesOf(laptop.library, (await replacedOn(laptop))[0].change)).toEqual([
      { label: 'Name', replaced: 'Crate', inUse: 'Bag' },
      { label: 'Tracks', replaced: '2 tracks\n2. Track 2', inUse: '1 track' },
    ]);
  });

  it('let a restore made on day 29 win when it is uploaded on day 35', async () => {
    await deleteRecords(laptop.notebook, 'track', [a.id]);
    await sync(laptop, phone);
    clock.advance(29 * DAY_MS);
    await restoreRecord(phone.notebook, 'track', a.id);
    clock.advance(6 * DAY_MS);
    await purgeExpired(laptop.notebook);
    await server.purge();
    expect(trackOn(laptop, a.id)).toBeUndefined();
    await sync(phone, laptop);
    expect(trackOn(laptop, a.id)).toEqual(trackOn(phone, a.id));
    expect(trackOn(laptop, a.id).deletedAt).toBeUndefined();
  });
});

it('leaves two devices that each started a session offline in their own, and ends neither', async () => {
  await playTrack(laptop.notebook, a.id);
  await playTrack(phone.notebook, b.id);
  await sync(laptop, phone, laptop);
  const played = ({ library, notebook }) =>
    openSession(library, notebook.deviceId, notebook.now()).entries.map(({ trackId }) => trackId);
  expect([played(laptop), played(phone)]).toEqual([[a.id], [b.id]]);
  expect(liveRecords(laptop.library, 'session').map(({ status }) => status)).toEqual([
    'open',
    'open',
  ]);
});
