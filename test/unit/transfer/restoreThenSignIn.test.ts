import { ENTITIES } from '@/domain/records';
import { HOUR_MS } from '@/domain/time';
import { deleteRecords } from '@/services/deleting';
import { backupFile } from '@/services/export/files';
import { saveMatch } from '@/services/matches';
import { saveSet } from '@/services/sets';
import { editTrack, signedInDevice, testDevice, titlesOn } from '../../support/device';
import { collectionFile, importFiles, listed, live, reopened } from '../../support/importing';
import { createMemoryServer } from '../../support/memoryServer';
import { addTracks, manualClock } from '../../support/notebook';

const DJ = 'dj@example.com';
const recordsOn = ({ library }) => ENTITIES.map((entity) => library.tables[entity].records);

/** A laptop that has worked on since its backup, and a new phone that has restored that backup. */
async function restoredFromOldBackup() {
  const clock = manualClock();
  const server = createMemoryServer({ clock });
  const laptop = await signedInDevice(server, DJ, { clock });
  const { notebook } = laptop;
  await importFiles(notebook, [
    collectionFile(['A', 'B', 'C', { title: 'D', genre: 'Donk' }], {
      Crate: [0, 1],
      'HISTORY 2024-01-10': [1, 3],
    }),
  ]);
  const [a, b, c] = live(notebook, 'track');
  const match = { fromTrackId: a.id, toTrackId: b.id };
  await saveMatch(notebook, { ...match, priority: 4 });
  const steps = [{ trackId: a.id }, { trackId: b.id }];
  const set = await saveSet(notebook, { name: 'Friday', bpmTolerance: 6, steps });
  const backup = reopened(await backupFile(laptop.library, notebook.now()));

  clock.advance(HOUR_MS);
  await editTrack(laptop, a.id, { title: 'A (Dub)' });
  await saveMatch(notebook, { ...match, priority: 1 });
  await deleteRecords(notebook, 'track', [c.id]);
  await addTracks(notebook, [{ title: 'E' }]);
  await notebook.write((edit) => {
    edit.update('set', set.id, { steps: set.steps.slice(1) });
    edit.update('playlist', live(notebook, 'playlist')[0].id, { trackIds: [b.id, a.id] });
    edit.update('session', live(notebook, 'session')[0].id, { name: 'Harbour Room' });
    edit.update('genre', live(notebook, 'genre')[0].id, { name: 'Bounce' });
  });
  await laptop.sync();

  clock.advance(HOUR_MS);
  const phone = await testDevice(server, { clock });
  await importFiles(phone.notebook, [backup]);
  return { laptop, phone, clock };
}

async function join(phone, laptop) {
  await phone.signIn(DJ);
  for (const device of [phone, laptop, phone]) await device.sync();
}

describe('restoring a backup, and then signing in to an account with newer edits', () => {
  test('neither duplicates nor overwrites anything', async () => {
    const { laptop, phone } = await restoredFromOldBackup();
    const before = recordsOn(laptop);
    expect(titlesOn(phone)).toEqual(['A', 'B', 'C', 'D']);

    await join(phone, laptop);

    expect(recordsOn(laptop)).toEqual(before);
    expect(recordsOn(phone)).toEqual(before);
    expect(titlesOn(phone)).toEqual(['A (Dub)', 'B', 'D', 'E']);
    expect(listed(phone.notebook, 'playlist')).toEqual(['Crate: B A (Dub)']);
    expect(phone.queue).toMatchObject({ pending: 0, failed: 0 });
  });

  test('keeps an edit that was made between the two', async () => {
    const { laptop, phone, clock } = await restoredFromOldBackup();
    clock.advance(HOUR_MS);
    const restored = live(phone.notebook, 'track').find(({ title }) => title === 'B');
    await editTrack(phone, restored.id, { title: 'B (Edit)' });

    await join(phone, laptop);

    for (const device of [phone, laptop]) {
      expect(titlesOn(device)).toEqual(['A (Dub)', 'B (Edit)', 'D', 'E']);
    }
  });
});
