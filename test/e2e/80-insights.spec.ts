import { ferry, kiln, PLAYED_RECORDS } from '../support/playedLibrary';
import { expect, TABLET, test } from './support';

test('each chart of the library leads to its tracks', async ({ app, page }) => {
  await app.start({ records: { track: PLAYED_RECORDS.track } });
  await app.tab('Insights').click();
  await expect(app.text('No plays yet')).toBeVisible();
  await app.expectAccessible();

  for (const [name, titles] of [
    [/^9A/, [/Juniper/]],
    ['124 to 125.9 BPM: 2 tracks', [/Ferry/, /Kiln/]],
    ['Energy 4: 1 track', [/Juniper/]],
    ['with no BPM', [/Dubplate/]],
  ] as const) {
    await page.getByRole('button', { name }).click();
    await expect(page).toHaveURL(/\/library/);
    await expect(page.getByRole('button', { name: /Kiln|Ferry|Juniper|Dubplate/ })).toHaveText(
      titles,
    );
    await app.tab('Insights').click();
  }
});

test.describe('on a tablet', () => {
  test.use({ viewport: TABLET });

  test('the play history leads to a month, a transition and a dead end', async ({ app, page }) => {
    await app.start({ records: PLAYED_RECORDS });
    await app.tab('Insights').click();
    await page.getByRole('button', { name: 'Earlier months' }).press('Enter');
    await app.expectAccessible();
    await page.getByRole('button', { name: 'March 2024: 1 h 00' }).press('Enter');
    await expect(page).toHaveURL('/insights/month/2024-03');
    await page.reload();
    await expect(app.text('1 night · 1 h 00 · 3 tracks')).toBeVisible();

    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('button', { name: 'Kiln into Ferry · 3 nights · Match' }).click();
    await expect(page).toHaveURL(`/insights/track/${kiln.id}`);

    await page.goto('/insights/dead-ends');
    await page.getByRole('button', { name: '3 plays' }).click();
    await expect(page).toHaveURL(`/insights/track/${ferry.id}`);
  });
});
