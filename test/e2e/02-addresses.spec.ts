import { sampleLibrary } from '../../dev/samples';
import { expect, test } from './support';

const records = sampleLibrary(Date.now());
const [track, playlist, set, session] = [
  records.track,
  records.playlist,
  records.set,
  records.session,
].map(([first]) => first.id);

const ADDRESSES = {
  library: [
    '',
    `/track/${track}`,
    `/playlist/${playlist}`,
    `/set/${set}`,
    `/session/${session}`,
    '/proposals',
    '/duplicates',
  ],
  mix: ['', '/live', `/track/${track}`],
  build: ['', `/set/${set}`],
  insights: ['', '/played', '/transitions', '/dead-ends'],
  settings: ['', '/genres', '/deleted', '/sync'],
  '': ['edit-track', 'import', 'paywall', 'sign-in', 'no/such/screen'],
};

for (const [tab, paths] of Object.entries(ADDRESSES)) {
  test(`each address under /${tab} loads, with a title of its own`, async ({ app, page }) => {
    await app.start({ records });
    const titles = new Set<string>();
    for (const path of paths) {
      await page.goto(`/${tab}${path}`);
      await expect(page).toHaveTitle(/^(?!Opening).+ Blendline$/);
      await expect(page).toHaveURL(`/${tab}${path}`);
      titles.add(await page.title());
    }
    expect([...titles]).toHaveLength(paths.length);
  });
}

test("Back works after a reload, and the browser's Back retraces the tabs", async ({
  app,
  page,
}) => {
  await app.start({ records, path: `/library/track/${track}` });
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page).toHaveURL(/\/library(\?|$)/);

  await app.tab('Build').click();
  await app.tab('Settings').click();
  await expect(page).toHaveURL('/settings');
  await page.goBack();
  await expect(app.tab('Build')).toHaveAttribute('aria-selected', 'true');
});

test('a tab keeps its place, and a second tap goes to its first screen', async ({ app, page }) => {
  await app.start({ records });
  await app.text('Amber Static').click();
  await app.tab('Mix').click();
  await app.tab('Library').click();
  await expect(page).toHaveURL(`/library/track/${track}`);

  await app.tab('Library').click();
  await expect(page).toHaveURL('/library');
});

test('the keyboard cannot reach a tab that is out of view', async ({ app, page }) => {
  await app.start({ records });
  await app.tab('Settings').click();
  const search = page.getByPlaceholder('Title, artist or genre');
  await search.focus();
  await expect(search).not.toBeFocused();
});
