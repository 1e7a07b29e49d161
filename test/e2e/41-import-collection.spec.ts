import { rekordboxXml } from '../support/libraries';
import { expect, test } from './support';
import { chooseFiles, upload } from './support/files';

const collection = upload(
  'rekordbox.xml',
  rekordboxXml({
    tracks: Array.from({ length: 120 }, (_, at) => ({
      title: `Tool ${at}`,
      artist: 'Night Ferry',
      bpm: 124,
      key: '8A',
    })),
    playlists: {
      'House/Warm-up': [0, 1, 2],
      'House/Peak': [3, 4],
      'HISTORY 2026-03-06': [0, 1, 2, 3],
      'HISTORY 2026-03-13': [0, 1, 4],
    },
  }),
);

test('one export fills the notebook and gives a set in under ten taps, then changes nothing', async ({
  app,
  page,
}) => {
  await app.start({ plan: 'pro' });
  const taps = await page.evaluateHandle(() => {
    const clicks = [];
    addEventListener('pointerdown', ({ type }) => clicks.push(type), true);
    return clicks;
  });
  const tap = (name) => page.getByRole('button', { name }).click();

  await tap('Import files');
  await chooseFiles(page, collection);
  await tap('Import 120 tracks');
  await expect(app.text('120 tracks · 2 playlists · 2 nights')).toBeVisible();
  await tap('See proposed matches');
  await tap('Accept all 4');
  await tap('Build a set');
  await tap('Generate');
  await expect(app.text('Manual').first()).toBeVisible();
  expect((await taps.jsonValue()).length).toBeLessThan(10);

  await page.goto('/import');
  await chooseFiles(page, collection);
  await expect(page.getByTestId('import-counts')).toHaveText(/^0new120known0skipped/);
  await expect(app.text(/^Nothing new/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Import', exact: true })).toBeDisabled();
});

test('over the free limit, the Paywall returns to the preview, and one crate can be taken', async ({
  app,
  page,
}) => {
  await app.start({ path: '/import' });
  await chooseFiles(page, collection);
  await page.getByRole('checkbox', { name: 'Import Tool 0' }).click();

  await page.getByRole('button', { name: 'Import 119 tracks' }).click();
  await expect(page).toHaveURL('/paywall?limit=track');
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('checkbox', { name: 'Import Tool 0' })).not.toBeChecked();

  await page.getByRole('button', { name: 'Choose what to take' }).click();
  await page.getByRole('checkbox', { name: 'House / Warm-up' }).press('Space');
  await app.expectAccessible();
  await page.getByRole('button', { name: 'Import 3 tracks' }).click();
  await page.getByRole('button', { name: 'Open the playlist' }).click();
  await expect(page.getByRole('heading', { name: 'House / Warm-up' })).toBeVisible();
  await expect(app.text(/^Tool \d+$/)).toHaveCount(3);
});

test('the user settles the columns, the date order and what is a night', async ({ app, page }) => {
  const sheet = upload('Bag.csv', 'Amber Static;Lowtide Unit\nJuniper;Night Ferry\n');
  const serato = upload(
    'session.csv',
    'name,artist,start time,playtime\nGig,,4/3/2022 9:36:42 PM,01:00:00\nHalogen,Tram Lights,9:40:00 PM,00:05:00\n',
  );
  await app.start({ path: '/import' });
  await chooseFiles(page, sheet, serato);

  for (const name of ['3 Apr 2022', 'Assign columns', 'Column 1', 'Title', 'Read the file']) {
    await page.getByRole('button', { name }).last().click();
  }
  await page.getByRole('radio', { name: 'Night’s history' }).click();
  await page.getByRole('tab', { name: 'Nights 2' }).click();

  await expect(page.getByRole('checkbox', { name: /Gig.*3 Apr 2022/ })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: /Bag.*2 tracks.*no play times/ })).toBeChecked();
});
