import { appendFileSync, cpSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { addServiceWorker, WEB_FOLDER } from '../../scripts/buildWeb';
import { expect, test as base, type App } from './support';

// Each test serves a copy of the build, which it may turn into a new version.
const test = base.extend({
  async serverOptions({ serverOptions }, use, testInfo) {
    const webFolder = testInfo.outputPath('web');
    cpSync(WEB_FOLDER, webFolder, { recursive: true });
    await use({ ...serverOptions, webFolder });
  },
});

const production = { tag: '@production' };

const untilInstalled = (page: Page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');

async function addTrack({ page }: App, title: string) {
  await page.getByRole('button', { name: 'Add a track' }).click();
  await page.getByRole('textbox', { name: /^Title/ }).fill(title);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page).toHaveURL(/\/library\/track\//);
}

test(
  'acceptance 1: the installed app opens and saves with the server stopped',
  production,
  async ({ newDevice, server }) => {
    const online = await newDevice();
    await online.page.goto('/');
    await untilInstalled(online.page);
    const devTools = await online.page.context().newCDPSession(online.page);
    expect(await devTools.send('Page.getInstallabilityErrors')).toEqual({
      installabilityErrors: [],
    });
    await devTools.send('Network.clearBrowserCache');
    await server.pause();

    const app = await online.reopen();
    await app.start();
    await expect(app.text('No tracks yet — add or import one.')).toBeVisible();
    await addTrack(app, 'Amber Static');

    await app.page.reload();
    await expect(app.page.getByRole('heading', { name: 'Amber Static' })).toBeVisible();
    const fonts = await app.page.evaluate(() => [...document.fonts].map((font) => font.status));
    expect(fonts).toEqual(['loaded', 'loaded', 'loaded', 'loaded']);
  },
);

test(
  "the installed app never answers in the API's place",
  production,
  async ({ app, page, server }) => {
    await app.start();
    await untilInstalled(page);
    expect(await (await page.goto('/health'))?.json()).toEqual({ status: 'ok' });
    await server.pause();
    await expect(page.goto('/health')).rejects.toThrow('ERR_CONNECTION_REFUSED');
  },
);

test(
  'a new version waits for the session to end, and then for a tap',
  production,
  async ({ app, page, serverOptions }) => {
    const button = (name: string) => page.getByRole('button', { name, exact: true });
    const newVersion = page.locator('#new-version');
    await app.start();
    await untilInstalled(page);
    await addTrack(app, 'Amber Static');
    await button('Play').click();
    await expect(page).toHaveURL('/mix');
    await app.tab('Settings').click();

    const folder = serverOptions.webFolder as string;
    appendFileSync(`${folder}/index.html`, '<i id="new-version"></i>');
    await addServiceWorker(folder);
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect
      .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
      .toBe('installed');
    await expect(button('Update')).toBeHidden();

    await page.getByTestId('live-bar').filter({ visible: true }).click();
    await button('End session').click();
    await expect(page).toHaveURL(/\/mix\/session\//);
    await app.tab('Library').click();
    await expect(button('Update')).toBeVisible();
    await expect(newVersion).not.toBeAttached();

    await button('Update').click();
    await expect(newVersion).toBeAttached();
    await expect(app.text('Amber Static')).toBeVisible();
  },
);
