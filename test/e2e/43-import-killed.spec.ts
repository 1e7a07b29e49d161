import { setTimeout as wait } from 'node:timers/promises';
import { createRandom } from '../../dev/samples';
import { rekordboxXml } from '../support/libraries';
import { expect, test, type Device } from './support';
import { chooseFiles, upload } from './support/files';

const ROUNDS = Number(process.env.KILL_ROUNDS ?? 2);

// More tracks than one statement stores, and lists that are written after them.
const tracks = Array.from({ length: 6000 }, (_, at) => ({
  title: `Tool ${at}`,
  artist: 'Night Ferry',
}));
const playlists = { Crate: [0, 5999], 'HISTORY 2026-03-06': [1, 2, 3] };
const collection = upload('rekordbox.xml', rekordboxXml({ tracks, playlists }));

async function startImport(device: Device) {
  await device.start({ plan: 'pro', path: '/import' });
  await chooseFiles(device.page, collection);
  await device.page.getByRole('button', { name: 'Import 6,000 tracks' }).click();
}

/** Asks the preview how much of the file the library holds. */
async function whatWasStored(killed: Device) {
  const { page, text, kill } = await killed.reopen();
  await page.goto('/import');
  await chooseFiles(page, collection);
  const counts = await page.getByTestId('import-counts').textContent();
  const lists = await text(/^(With|Nothing new)/).textContent();
  await kill();
  return `${counts} ${lists}`;
}

const ALL = '0new6,000known0skippedNothing is skipped. Nothing new: your library has all of this.';
const NOTHING = '6,000new0known0skippedNothing is skipped. With 1 playlist, 1 night';

test('a browser killed during an import keeps all of it or none', async ({ newDevice }) => {
  test.setTimeout((ROUNDS + 1) * test.info().timeout);
  const random = createRandom(ROUNDS);

  const finishing = await newDevice();
  await startImport(finishing);
  const started = performance.now();
  await finishing.page.waitForFunction(() => document.body.textContent.includes('Import finished'));
  const lengthMs = performance.now() - started;
  await finishing.kill();
  expect(await whatWasStored(finishing)).toBe(ALL);

  for (let round = 0; round < ROUNDS; round++) {
    const afterMs = Math.round(random.next() * lengthMs);
    const device = await newDevice();
    await startImport(device);
    await wait(afterMs);
    await device.kill();

    const stored = await whatWasStored(device);
    test.info().annotations.push({ type: `killed after ${afterMs} ms`, description: stored });
    expect([ALL, NOTHING]).toContain(stored);
  }
});
