import { aTrack } from '../support/records';
import { signIn } from '../support/serverClient';
import { expect, test } from './support';
import { button, DJ, enterCode, startSignedIn, syncBadge } from './support/account';

const records = { track: [aTrack('Amber Static')] };

test('signing in explains each failure beside its field', async ({ app, server }) => {
  const { page } = app;
  const [email, code] = [page.getByLabel('E-mail address'), page.getByLabel('8-digit code')];
  await page.goto('/');
  await email.fill('dj@example');
  await email.press('Enter');
  await expect(page.getByRole('alert')).toContainText('Enter an address like');
  await app.expectAccessible();

  await page.context().setOffline(true);
  await email.fill(' DJ@Example.com ');
  await email.press('Enter');
  await expect(page.getByRole('alert')).toContainText('Can’t reach the server');
  await page.context().setOffline(false);
  await email.press('Enter');

  await expect(code).toBeFocused();
  const mailed = server.codeFor(DJ);
  await code.fill(mailed.replace(/^./, (digit) => String(9 - Number(digit))));
  await expect(page.getByRole('alert')).toContainText('That code is wrong');
  await button(app, 'Send a new code').click();
  await expect(code).toBeEmpty();
  await code.fill(`Your code is ${server.codeFor(DJ)}.`);
  await expect(page).toHaveURL('/library');
});

test('signing in from the paywall returns there, and attaches the local notebook', async ({
  app,
  server,
}) => {
  await app.start({ records, path: '/paywall' });
  await app.page.getByRole('button', { name: /^Sign in/ }).click();
  await enterCode(app, server);
  await expect(app.page).toHaveURL('/paywall');

  const elsewhere = await signIn(server, DJ);
  expect((await elsewhere.pull()).changes).toMatchObject([
    { payload: { title: 'Amber Static', ownerId: elsewhere.user.id } },
  ]);
});

test("two accounts on one device see nothing of each other's, and unsent work waits", async ({
  app,
  server,
}) => {
  const { page } = app;
  await startSignedIn(app, server);
  await page.context().setOffline(true);
  await app.seed({ records });
  await app.tab('Library').click();
  await page.getByRole('searchbox').fill('amber');
  await app.tab('Settings').click();
  await button(app, 'Sign out').click();
  await expect(app.text('On this device only: 1 unsent change.')).toBeVisible();
  await button(app, 'Sign out').click();
  await expect(page).toHaveURL('/welcome');
  await page.context().setOffline(false);

  await enterCode(app, server, 'guest@example.com');
  await expect(app.text(/^No tracks yet/)).toBeVisible();
  await expect(syncBadge(app)).toContainText('Synced');
  expect(await page.content()).not.toMatch(/amber|dj@example/i);
  await app.tab('Settings').click();
  await button(app, 'Sign out').click();
  await expect(app.text(/^Everything is in your account/)).toBeVisible();
  await button(app, 'Sign out').click();

  await enterCode(app, server);
  await expect(app.text('Amber Static')).toBeVisible();
  await expect(syncBadge(app)).toContainText('Synced');
});

test('a notebook whose account the server lost can be uploaded again', async ({ app, server }) => {
  const restore = await server.backup();
  await startSignedIn(app, server);
  await app.seed({ records });
  await restore();
  await app.page.goto('/settings/sync');
  await button(app, 'Sign in again').click();
  await enterCode(app, server);
  await button(app, 'Upload it').click();

  const elsewhere = await signIn(server, DJ);
  await expect.poll(async () => (await elsewhere.pull()).changes).toHaveLength(1);
});

test('deleting the account takes a fresh code, and leaves nothing', async ({ app, server }) => {
  await startSignedIn(app, server);
  await app.seed({ records });
  await button(app, 'Delete account').click();
  await button(app, 'Send code').click();
  const code = app.page.getByLabel('8-digit code');
  await code.waitFor();
  await code.fill(server.codeFor(DJ));
  await button(app, 'Delete forever').click();

  await enterCode(app, server);
  await expect(syncBadge(app)).toContainText('Synced');
  await expect(app.text(/^No tracks yet/)).toBeVisible();
});

test('a browser with no room for a fourth account still serves the three it keeps', async ({
  app,
  server,
  consoleGuard,
}) => {
  consoleGuard.allow(/cannot create file/);
  await app.page.route('/sync/push', (route) => route.abort());
  await app.page.goto('/');
  for (const email of [DJ, 'second@example.com', 'third@example.com']) {
    await enterCode(app, server, email);
    await app.seed({ records });
    await button(app, 'Sign out').click();
    await app.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  }
  await enterCode(app, server, 'fourth@example.com');
  await expect(app.page.getByRole('alert')).toContainText('No room for this account');

  await button(app, 'Change address').click();
  await enterCode(app, server);
  await button(app, 'Open Library').click();
  await expect(app.text('Amber Static')).toBeVisible();
});
