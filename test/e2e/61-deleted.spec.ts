import { DAY_MS, toTimestamp } from '@/domain/time';
import { aPlaylist, aTrack } from '../support/records';
import { expect, test } from './support';
import { button } from './support/account';

const deleted = (title: string, daysAgo: number) =>
  aTrack(title, { artist: 'Orla Finch', deletedAt: toTimestamp(Date.now() - daysAgo * DAY_MS) });

test('acceptance 7: the daily purge removes a track deleted 31 days ago', async ({ app, page }) => {
  await app.start({ records: { track: [deleted('Expired', 31), deleted('Waiting', 29)] } });
  await app.tab('Settings').click();
  await button(app, 'Recently Deleted').click();
  await expect(page.getByTestId('deleted-row')).toHaveCount(2);

  // The purge runs at launch.
  await page.reload();
  await expect(app.text('Track · 1 day left')).toBeVisible();
  await expect(app.text(/Expired/)).toHaveCount(0);
  await app.expectAccessible();
});

test('a track deleted forever keeps its name in a playlist', async ({ app, page }) => {
  const track = deleted('Halogen', 1);
  const playlist = aPlaylist('Bag', [track]);
  await app.start({ records: { track: [track], playlist: [playlist] }, path: '/settings/deleted' });
  await button(app, 'Delete Halogen forever').click();
  await button(app, 'Delete forever').click();
  await expect(app.text('Nothing deleted')).toBeVisible();

  await page.goto(`/library/playlist/${playlist.id}`);
  await expect(page.getByTestId('playlist-row')).toContainText(
    /Halogen.*Orla Finch.*Not in library/,
  );
});
