import { derivedId } from '@/domain/ids';
import { aMatch, aTrack, STAMP } from '../support/records';
import { expect, test } from './support';
import { chooseFiles, downloadBy, upload } from './support/files';

const amber = aTrack('Amber Static', { artist: 'Lowtide Unit', location: '/Music/Amber #1.mp3' });
const juniper = aTrack('Juniper', { artist: 'Night Ferry' });
const friday = {
  ...STAMP,
  id: derivedId('friday'),
  name: 'Friday: warm-up',
  startTrackId: amber.id,
  bpmTolerance: 6,
  steps: [
    { id: derivedId('first'), trackId: amber.id, origin: 'manual', note: 'Lights down' },
    { id: derivedId('second'), trackId: juniper.id, origin: 'manual', note: 'Echo out' },
  ],
};
const records = { track: [amber, juniper], transition: [aMatch(amber, juniper)], set: [friday] };
const path = `/library/set/${friday.id}`;

test('acceptance 11: an exported set is deleted, imported, and has the same steps and notes', async ({
  app,
  page,
}) => {
  await app.start({ records, path });
  await page.getByRole('button', { name: 'Export' }).click();
  await app.expectAccessible();
  const file = await downloadBy(page, 'JSON');
  expect(file.name).toBe('Friday warm-up.json');
  await page.getByRole('button', { name: 'More', exact: true }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await expect(app.text('Deleted “Friday: warm-up”')).toBeVisible();

  await app.tab('Settings').click();
  await page.getByRole('button', { name: /^Import/ }).click();
  await chooseFiles(page, file);
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await page.getByRole('button', { name: 'Open the set' }).click();

  await expect(page.getByRole('heading', { name: 'Friday: warm-up' })).toBeVisible();
  await expect(page).not.toHaveURL(path);
  await expect(page.getByRole('main')).toContainText(
    /Amber Static.*Lights down.*Manual.*Juniper.*Echo out/,
  );
});

test('a track with no path is named before an M3U8 export, and the tracklist has it', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.start({ records, path });

  await page.getByRole('button', { name: 'Export' }).click();
  await page.getByRole('button', { name: 'M3U8' }).click();
  await expect(app.text('Night Ferry - Juniper')).toBeVisible();
  const { buffer } = await downloadBy(page, 'Export 1 track');
  expect(buffer.toString().match(/^[^#\s].*/gm)).toEqual(['/Music/Amber #1.mp3']);

  await page.getByRole('button', { name: 'Export' }).click();
  await page.getByRole('button', { name: 'Copy tracklist' }).click();
  await expect(app.text('Tracklist copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    '1. Lowtide Unit - Amber Static\n2. Night Ferry - Juniper',
  );
});

test('a backup restores on another device, and a damaged one says where it broke', async ({
  app,
  page,
  newDevice,
}) => {
  await app.start({ records, path: '/settings' });
  const backup = await downloadBy(page, 'Export a full backup');
  const damaged = upload(
    'damaged.json',
    backup.buffer.toString().replace('"priority":3', '"priority":9'),
  );
  const other = await newDevice();
  await other.start({ path: '/import' });

  await chooseFiles(other.page, damaged);
  await expect(other.text(/Check matches\[0\]\.priority/)).toBeVisible();
  await chooseFiles(other.page, backup);
  await other.page.getByRole('button', { name: 'Import 2 tracks' }).click();

  await expect(other.text('2 tracks · 1 set · 1 match')).toBeVisible();
});
