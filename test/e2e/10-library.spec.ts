import { findGenreByName } from '@/domain/genres';
import { createLibrary } from '@/domain/library';
import { aTrack } from '../support/records';
import { expect, TABLET, test, type App } from './support';

const genre = (name: string) => ({ genreId: findGenreByName(createLibrary(), name).id });
const amber = aTrack('Amber Static', { bpm: 124, camelotKey: '8A', ...genre('Deep House') });
const records = {
  track: [
    amber,
    aTrack('Basement Weather', { bpm: 126, camelotKey: '9A', ...genre('Techno') }),
    aTrack('Émigré', { artist: 'Søren Vale', bpm: 98, camelotKey: '3A', ...genre('Techno') }),
  ],
};

/** Rows are recycled, so their order is that on the screen and not that in the page. */
function expectRows({ page }: App, titles: string[]) {
  const rows = () =>
    page.getByTestId('track-row').evaluateAll((all) =>
      all
        .map((row) => ({ text: row.textContent, top: row.getBoundingClientRect().top }))
        .filter(({ top }) => top > 0)
        .sort((a, b) => a.top - b.top)
        .map(({ text }) => text),
    );
  return expect.poll(rows).toEqual(titles.map((title) => expect.stringContaining(title)));
}

async function addByHand({ page }: App, title: string) {
  await page.getByRole('button', { name: 'Add tracks' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Add a track' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}

test('acceptance 1: a fresh install is empty, and a track is added with no network', async ({
  app,
  page,
  context,
}) => {
  await app.start();
  await context.setOffline(true);
  await expect(app.text('No tracks yet — add or import one.')).toBeVisible();

  await addByHand(app, 'Halogen');
  await page.getByRole('button', { name: 'Back' }).click();
  await expectRows(app, ['Halogen']);

  await context.setOffline(false);
  await page.reload();
  await expectRows(app, ['Halogen']);
});

test('search, filters and sorting narrow and order the list', async ({ app, page }) => {
  await app.start({ records });
  await app.expectAccessible();
  await page.keyboard.press('/');
  await page.keyboard.type('techno sor');
  await expectRows(app, ['Émigré']);
  await page.keyboard.type('x');
  await app.text('Show all tracks').click();

  await app.text('Title').click();
  await page.getByRole('radio', { name: 'BPM' }).click();
  await expectRows(app, ['Émigré', 'Amber Static', 'Basement Weather']);

  await app.text('Genre').click();
  await page.getByRole('checkbox', { name: 'Techno' }).click();
  await app.text('Done').click();
  await expectRows(app, ['Émigré', 'Basement Weather']);

  await app.text('Key').click();
  await page.getByRole('checkbox', { name: 'Include compatible keys' }).click();
  await page.getByRole('button', { name: '8A, A minor' }).click();
  await expectRows(app, ['Basement Weather']);

  await page.getByRole('button', { name: 'BPM', exact: true }).click();
  await page.getByRole('textbox', { name: 'To BPM' }).fill('125,5');
  await page.keyboard.press('Enter');
  await expect(app.text('Up to 125.5')).toBeVisible();
  await expect(app.text('No tracks found')).toBeVisible();
});

test('a long list scrolls to its end, and a search returns to its top', async ({ app, page }) => {
  const track = Array.from({ length: 300 }, (_, at) => aTrack(`Dub ${100 + at}`));
  await app.start({ records: { track }, plan: 'pro' });
  for (const typed of ['d', 'du']) {
    await app.text('Dub 100').hover();
    await expect(async () => {
      await page.mouse.wheel(0, 20_000);
      await expect(app.text('Dub 399')).toBeInViewport({ timeout: 500 });
    }).toPass();
    await page.getByRole('searchbox').fill(typed);
    await expect(app.text('Dub 100')).toBeInViewport();
  }
});

test('a long press deletes a track, and Undo brings it back', async ({ app }) => {
  await app.start({ records });
  await app.text('Amber Static').hover();
  await app.page.mouse.down();
  await expectRows(app, ['Basement Weather', 'Émigré']);
  await app.page.mouse.up();
  await app.text('Undo').click();
  await expectRows(app, ['Amber Static', 'Basement Weather', 'Émigré']);
});

for (const tab of ['library', 'mix']) {
  test(`the wheel filters the Library by keyboard, from the ${tab} tab`, async ({ app, page }) => {
    await app.start({ records, path: `/${tab}/track/${amber.id}` });
    const wheel = page.getByRole('toolbar', { name: 'Camelot wheel' });
    await expect(wheel.getByRole('button')).toHaveCount(24);
    await expect(wheel.getByRole('button', { name: 'compatible' })).toHaveText(['7A', '8B', '9A']);

    await wheel.getByRole('button', { name: '8A, A minor' }).press('ArrowRight');
    await page.keyboard.press('Enter');
    await expectRows(app, ['Basement Weather']);
    await expect(page.getByLabel('Library sections')).toHaveCount(1);
  });
}

test('duplicates are merged, and a different version is left apart', async ({ app, page }) => {
  const track = [
    aTrack('first', { title: 'Halogen', bpm: 128 }),
    aTrack('second', { title: 'Halogen', camelotKey: '10B', durationSeconds: 420 }),
    aTrack('edit', { title: 'Halogen', durationSeconds: 185 }),
  ];
  await app.start({ records: { track }, path: '/library/duplicates' });
  await expect(app.text(/^Different length/)).toBeVisible();
  await app.expectAccessible();
  await page.getByRole('checkbox', { name: '3:05' }).click();
  await page.getByRole('button', { name: 'Merge Halogen' }).click();
  await expect(page.getByRole('checkbox')).toHaveCount(2);
  await expect(app.text('10B · 128.0 BPM · 7:00')).toBeVisible();
});

test.describe('on a tablet', () => {
  test.use({ viewport: TABLET });

  test('a track opens beside the list, and the address keeps it', async ({ app, page }) => {
    await app.start({ records });
    await app.text('Émigré').click();
    await expect(page).toHaveURL(/selected=/);
    await page.reload();
    await page.getByRole('button', { name: '8A, A minor' }).click();
    await expectRows(app, ['Amber Static']);
    await expect(page.getByRole('heading', { name: 'Émigré' })).toBeVisible();
    await app.expectAccessible();

    await addByHand(app, 'Halogen');
    await expect(page.getByLabel('Library sections')).toHaveCount(1);
    await page.getByRole('tab', { name: 'Sets' }).click();
    await expect(page).toHaveURL('/library?segment=sets');
  });
});
