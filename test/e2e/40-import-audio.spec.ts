import { taggedMp3 } from '../support/audio/mp3';
import { aTrack } from '../support/records';
import { expect, test } from './support';
import { chooseFiles, upload } from './support/files';

const amber = upload(
  'amber.mp3',
  taggedMp3({
    title: 'Amber Static',
    artist: 'Lowtide Unit',
    genre: 'House',
    energy: 7,
    key: 'Am',
  }),
);

test('acceptance 10: a file tagged House, 7 and Am previews as House, 7 and 8A', async ({
  app,
  page,
}) => {
  await app.start();
  await page.getByRole('button', { name: 'Import files' }).click();
  await app.expectAccessible();
  await chooseFiles(page, amber, upload('cover.jpg', Buffer.alloc(600, 1)));

  const row = page.getByTestId('import-row');
  for (const value of ['House', '7', '8A']) await expect(row).toContainText(value);
  await expect(page.getByTestId('import-file')).toContainText('cover.jpgUnsupported file');
  await app.expectAccessible();

  await page.getByRole('button', { name: 'Import 1 track' }).click();
  await page.getByRole('button', { name: 'Go to Library' }).click();
  await expect(page).toHaveURL('/library');
  await expect(app.text('Amber Static')).toBeVisible();
});

test('a duplicate is flagged, and can be edited and kept beside the original', async ({
  app,
  page,
}) => {
  const track = [aTrack('Amber Static', { artist: 'Lowtide Unit' })];
  await app.start({ records: { track }, path: '/import' });
  await chooseFiles(page, amber);

  await page.getByRole('button', { name: /Amber Static.*Duplicate/ }).click();
  await page.getByRole('radio', { name: 'Keep both' }).click();
  const bpm = page.getByRole('textbox', { name: 'BPM' });
  await bpm.fill('400');
  await bpm.press('Enter');
  await expect(app.text('Use 300 or less.')).toBeVisible();
  await bpm.fill('122,5');
  await bpm.press('Enter');

  await page.getByRole('button', { name: 'Import 1 track' }).click();
  await page.getByRole('button', { name: 'Go to Library' }).click();
  await expect(app.text('122.5')).toBeVisible();
  await expect(app.text('Amber Static')).toHaveCount(2);
});

test('a dropped file that may not be read is explained, and Retry reads it', async ({
  app,
  page,
}) => {
  await app.start({ path: '/import' });
  const dataTransfer = await page.evaluateHandle((bytes) => {
    const { arrayBuffer } = Blob.prototype;
    Blob.prototype.arrayBuffer = () => {
      Blob.prototype.arrayBuffer = arrayBuffer;
      return Promise.reject(new DOMException('Denied', 'NotReadableError'));
    };
    const dragged = new DataTransfer();
    dragged.items.add(new File([Uint8Array.from(bytes)], 'amber.mp3'));
    return dragged;
  }, Array.from(amber.buffer));

  await app.text('Choose files').dispatchEvent('drop', { dataTransfer });
  await expect(app.text(/not allowed to read this file/)).toBeVisible();
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByTestId('import-row')).toContainText('Amber Static');
});
