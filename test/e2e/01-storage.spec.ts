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

test('a store that cannot be opened is explained, and Retry finds it whole', async ({ app }) => {
  await app.start({ records });
  await app.page.addInitScript(() => {
    if (sessionStorage.refused) return;
    sessionStorage.refused = true;
    navigator.storage.getDirectory = () =>
      Promise.reject(new DOMException('Storage is blocked', 'SecurityError'));
  });
  await app.page.reload();
  await expect(app.text('Your library could not be opened')).toBeVisible();
  await app.expectAccessible();

  await app.text('Retry').click();
  await expect(app.text('Amber Static')).toBeVisible();
});

test("saving works after a launch that found SQLite's files all in use", async ({
  app,
  page,
  consoleGuard,
}) => {
  // SQLite's word for taking a new, empty file into its pool.
  consoleGuard.allow(/bad digest/);
  await app.start();
  await page.goto('/health');
  await expect(() =>
    page.evaluate(async () => {
      const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
      for (const file of (await Array.fromAsync(pool.values())) as FileSystemFileHandle[]) {
        if ((await file.getFile()).size <= 4096) await pool.removeEntry(file.name);
      }
    }),
  ).toPass();

  await page.goto('/');
  await app.seed({ records });
  await page.goto('/library');
  await expect(app.text('Amber Static')).toBeVisible();
});
