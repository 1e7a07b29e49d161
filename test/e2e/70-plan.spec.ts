import { devStoreVerifier } from '../../dev/store/verifier';
import { aPlaylist, aTrack, numberedTracks } from '../support/records';
import { expect, test, type App } from './support';
import { button, DJ, enterCode, startSignedIn } from './support/account';

const ad = ({ page }: App) => page.getByRole('group', { name: 'Advertisement' });

test('acceptance 5: a 101st track opens the Paywall, and is not created', async ({ app, page }) => {
  await app.start({ records: { track: numberedTracks(100) } });
  await button(app, 'Add tracks').click();
  await app.text('Add a track').click();
  const title = page.getByRole('textbox', { name: 'Title', exact: true });
  await title.fill('One too many');
  await button(app, 'Save').dblclick();
  await expect(app.text(/The free plan holds 100 tracks/)).toBeVisible();
  await app.expectAccessible();

  await button(app, 'Close').click();
  await expect(title).toHaveValue('One too many');
  page.on('dialog', (leaving) => leaving.accept());
  await page.goto('/settings');
  await expect(app.text('100 of 100')).toBeVisible();
});

test('duplicating and restoring are held to the limits too', async ({ app, page }) => {
  const playlists = [...'ABC'].map((name) => aPlaylist(name));
  const binned = aTrack('Binned', { deletedAt: new Date().toISOString() });
  await app.start({
    records: { track: [...numberedTracks(100), binned], playlist: playlists },
    path: `/library/playlist/${playlists[0].id}`,
  });
  await button(app, 'More').click();
  await button(app, 'Duplicate').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('A fourth');
  await button(app, 'Save').click();
  await expect(app.text(/The free plan holds 3 playlists/)).toBeVisible();
  await button(app, 'Close').click();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('A fourth');

  await page.goto('/settings/deleted');
  await button(app, 'Restore Binned').click();
  await expect(app.text(/The free plan holds 100 tracks/)).toBeVisible();
});

test('acceptance 12: a Pro user sees no ad in the Library', async ({ app, server }) => {
  await startSignedIn(app, server);
  await expect(ad(app)).toBeVisible();
  await app.tab('Mix').click();
  await expect(ad(app)).toHaveCount(0);

  await server.grantPro(DJ);
  await app.tab('Library').click();
  await expect(app.text('No tracks yet — add or import one.')).toBeVisible();
  await expect(ad(app)).toHaveCount(0);
});

test.describe('with a store', () => {
  test.use({ serverOptions: { verifiers: [devStoreVerifier] } });

  test('buying on one device makes a second Pro, offline and after a restart too', async ({
    app,
    page,
    server,
    newDevice,
  }) => {
    const second = await newDevice();
    await startSignedIn(second, server);
    await expect(ad(second)).toBeVisible();

    await app.start({ path: '/paywall' });
    await button(app, 'Sign in').click();
    await enterCode(app, server);
    await button(app, 'Purchase').click();
    await expect(page.getByRole('heading', { name: 'You have Pro' })).toBeVisible();
    await expect(ad(second)).toHaveCount(0);

    const restarted = await second.reopen();
    await restarted.page.route(/\/(sync|entitlement)\//, (route) => route.abort());
    await restarted.page.goto('/settings');
    await expect(restarted.text('Blendline Pro')).toBeVisible();
  });
});

test('a server with no store gives no Pro for the dev store’s receipt', async ({ app, server }) => {
  await startSignedIn(app, server);
  await app.page.goto('/paywall');
  await button(app, 'Purchase').click();
  await expect(app.text(/couldn’t confirm it yet/)).toBeVisible();
  await button(app, 'Close').click();
  await expect(ad(app)).toBeVisible();
});

test(
  'the web app sells nothing, and Restore purchases fetches the account’s plan',
  { tag: '@production' },
  async ({ app, page, server }) => {
    await startSignedIn(app, server);
    await ad(app).getByRole('button').click();
    await expect(app.text(/Pro is bought in the Blendline app for iOS/)).toBeVisible();
    await expect(button(app, 'Purchase')).toHaveCount(0);
    await button(app, 'Restore purchases').click();
    await expect(app.text('No active purchase was found for this account.')).toBeVisible();

    await server.grantPro(DJ);
    await expect(page.getByRole('heading', { name: 'You have Pro' })).toBeVisible();
  },
);
