import { aTrack } from '../support/records';
import { signIn } from '../support/serverClient';
import { expect, test, type App } from './support';
import { button, DJ, enterCode, startSignedIn, syncBadge } from './support/account';

const AMBER = aTrack('Amber Static');
const upsert = (payload) => ({ entity: 'track', op: 'upsert', payload });

async function retitle(app: App, title: string) {
  await app.text(AMBER.title).click();
  await app.page.getByRole('button', { name: /^Edit/ }).click();
  await app.page.getByRole('textbox', { name: 'Title' }).fill(title);
  await button(app, 'Save').click();
  await expect(app.page.getByRole('heading', { name: title })).toBeVisible();
  await button(app, 'Back').click();
}

let elsewhere;
test.beforeEach(async ({ server }) => {
  elsewhere = await signIn(server, DJ);
  await elsewhere.push([upsert(AMBER)]);
});

test(
  'acceptance 9: an offline edit reaches a second device within 10 s of reconnecting',
  { tag: '@production' },
  async ({ newDevice, server }) => {
    const [first, second] = [await newDevice(), await newDevice()];
    for (const device of [first, second]) await startSignedIn(device, server);

    await first.page.context().setOffline(true);
    await retitle(first, 'Amber Static (Dub)');
    await expect(syncBadge(first)).toContainText('1 pending');
    await expect(second.text(AMBER.title)).toBeVisible();

    await first.page.context().setOffline(false);
    await expect(second.text('Amber Static (Dub)')).toBeVisible({ timeout: 10_000 });
    await expect(syncBadge(first)).toContainText('Synced');
  },
);

test('an edit that lost to another device can be brought back', async ({ app, server }) => {
  await startSignedIn(app, server);
  await app.page.context().setOffline(true);
  await retitle(app, 'Mine');
  const updatedAt = new Date(Date.now() + 60_000).toISOString();
  await elsewhere.push([upsert({ ...AMBER, title: 'Theirs', updatedAt })]);
  await app.page.context().setOffline(false);

  await expect(syncBadge(app)).toContainText('1 replaced');
  await syncBadge(app).click();
  await expect(app.text('Theirs')).toBeVisible();
  await app.expectAccessible();
  await button(app, 'Use this version').click();
  await expect
    .poll(async () => (await elsewhere.pull()).changes)
    .toMatchObject([{ payload: { title: 'Mine' } }]);
});

test('a dead token never interrupts Mix, and signing in again sends the plays', async ({
  app,
  server,
}) => {
  const { page } = app;
  await startSignedIn(app, server);
  const refused = page.waitForResponse((response) => response.status() === 401);
  await server.context.pool.query('DELETE FROM tokens');
  await app.text(AMBER.title).click();
  await page.getByRole('button', { name: /^Play\b/ }).click();
  await app.tab('Mix').click();
  await refused;

  await expect(page.getByRole('heading', { name: AMBER.title })).toBeVisible();
  await expect(app.text(/sign in/i)).toHaveCount(0);
  await expect(page).toHaveURL('/mix');

  await app.tab('Settings').click();
  await page.getByRole('button', { name: /Sync status.*2 pending/ }).click();
  await button(app, 'Sign in again').click();
  await enterCode(app, server);
  await expect(page).toHaveURL('/settings/sync');
  await expect(page.getByTestId('sync-state')).toHaveText('Synced');
});
