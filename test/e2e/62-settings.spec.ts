import { expect, test } from './support';
import { button } from './support/account';

test('the theme and the tolerance outlast a restart', async ({ app, page }) => {
  await app.start({ path: '/settings' });
  await page.getByRole('radio', { name: 'Light' }).press('Space');
  await button(app, 'Increase BPM tolerance').click();
  await page.reload();
  await expect(app.text('7%')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
    'color',
    'rgb(10, 17, 32)',
  );
  await app.expectAccessible();
});

test('custom genres are unique whatever their case, and a deletion can be undone', async ({
  app,
  page,
}) => {
  await app.start({ path: '/settings/genres' });
  for (const name of ['Gqom', 'GQOM']) {
    await button(app, 'Add genre').click();
    await page.getByRole('textbox', { name: 'Name' }).fill(name);
    await button(app, 'Save').click();
    await expect(app.text('Gqom')).toBeVisible();
  }
  await expect(page.getByRole('alert')).toHaveText('There is already a genre with this name.');
  await page.keyboard.press('Escape');

  await button(app, 'Delete Gqom').click();
  await expect(app.text('No custom genres yet')).toBeVisible();
  await button(app, 'Undo').click();
  await expect(app.text('Gqom')).toBeVisible();
});
