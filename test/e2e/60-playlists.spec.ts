import { aPlaylist, aTrack, numberedTracks } from '../support/records';
import { expect, test, type App } from './support';
import { button } from './support/account';

const tracks = ['Amber', 'Basement', 'Copper'].map((title) => aTrack(title));

const expectOrder = ({ page }: App, titles: string[]) =>
  expect(page.getByTestId('playlist-row')).toContainText(titles);

async function lift(app: App, title: string) {
  const handle = button(app, `Reorder ${title}`);
  await handle.hover();
  await app.page.mouse.down();
  return handle.boundingBox();
}

test('a playlist is made, filled, reordered, trimmed and renamed', async ({ app, page }) => {
  await app.start({ records: { track: tracks } });
  await page.getByRole('tab', { name: 'Playlists' }).click();
  await button(app, 'New playlist').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Bag');
  await page.keyboard.press('Enter');
  await button(app, 'Add tracks').click();
  await button(app, 'Select all 3').click();
  await button(app, 'Add 3 tracks').click();
  await expectOrder(app, ['Amber', 'Basement', 'Copper']);

  const { x, y } = await lift(app, 'Amber');
  await page.mouse.move(x, y + 160, { steps: 12 });
  await page.mouse.up();
  await expect(page.getByTestId('playlist-row')).toHaveCount(3);
  await expectOrder(app, ['Basement', 'Copper', 'Amber']);

  await button(app, 'Reorder Copper').press('ArrowUp');
  await expectOrder(app, ['Copper', 'Basement', 'Amber']);
  await button(app, 'Reorder Amber').click();
  await button(app, 'Move to the top').click();
  await expectOrder(app, ['Amber', 'Copper', 'Basement']);

  await button(app, 'Edit').click();
  await button(app, 'Remove Copper').click();
  await expect(app.text('2 tracks')).toBeVisible();
  await button(app, 'Undo').click();

  await button(app, 'More').click();
  await button(app, 'Rename').click();
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
  await page.keyboard.type('Friday bag\n');
  await expect(page.getByRole('heading', { name: 'Friday bag' })).toBeVisible();

  await page.reload();
  await expectOrder(app, ['Amber', 'Copper', 'Basement']);
  await app.expectAccessible();
});

test('a playlist of 2,000 draws only what is in view, and scrolls under a drag', async ({
  app,
  page,
}) => {
  const many = numberedTracks(2000);
  const playlist = aPlaylist('Everything', many);
  await app.start({
    records: { track: many, playlist: [playlist] },
    path: `/library/playlist/${playlist.id}`,
  });
  const { x } = await lift(app, 'Track 0001');
  expect(await page.getByTestId('playlist-row').count()).toBeLessThan(60);

  await page.mouse.move(x, 780, { steps: 10 });
  await expect(app.text(/^Track 0(0[4-9]|[1-9]\d)\d$/).first()).toBeAttached();
  await page.mouse.up();
  await expect(app.text('Track 0001')).toHaveCount(1);
  await expect(app.text('Track 0001')).toBeInViewport();

  await page.reload();
  await expect(page.getByTestId('playlist-row').first()).toContainText('Track 0002');
});

test('Track Detail adds to a playlist', async ({ app, page }) => {
  const playlist = aPlaylist('Bag', [tracks[1]]);
  await app.start({
    records: { track: tracks, playlist: [playlist] },
    path: `/library/track/${tracks[0].id}`,
  });
  await button(app, 'More').click();
  await button(app, 'Add to playlist').click();
  await button(app, 'Bag').click();
  await expect(app.text('Added to “Bag”')).toBeVisible();
  await page.goto(`/library/playlist/${playlist.id}`);
  await expectOrder(app, ['Basement', 'Amber']);
});
