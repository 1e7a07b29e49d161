import { aTrack } from '../support/records';
import { expect, test } from './support';
import { appOn } from './support/app';

const records = { track: [aTrack('Amber Static')] };

test('the library survives the browser being killed', async ({ newDevice }) => {
  const before = await newDevice();
  await before.start({ records });
  await before.kill();

  const after = await before.reopen();
  await after.page.goto('/');
  await expect(after.text('Amber Static')).toBeVisible();
});

test('"Use here" moves the library to the tab that asked for it', async ({ app, context }) => {
  await app.start({ records });
  const [second, third] = [appOn(await context.newPage()), appOn(await context.newPage())];
  for (const tab of [second, third]) {
    await tab.page.goto('/library');
    await expect(tab.text('Open in another tab')).toBeVisible();
  }

  await third.text('Use here').click();
  await expect(third.text('Amber Static')).toBeVisible();
  await expect(second.text('Open in another tab')).toBeVisible();

  await app.text('Use here').click();
  await expect(app.text('Amber Static')).toBeVisible();
  await expect(third.text('Open in another tab')).toBeVisible();
});
