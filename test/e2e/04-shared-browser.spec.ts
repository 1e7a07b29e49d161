import { aTrack } from '../support/records';
import { expect, test } from './support';
import { button, DJ, enterCode } from './support/account';

// SQLite's files are only added to at a launch, and this uses the last of its six.
test('a third account of one visit takes the offline notebook, and goes on saving', async ({
  app,
  page,
  server,
}) => {
  const save = (title: string) => app.seed({ records: { track: [aTrack(title)] } });
  await page.route('/sync/push', (route) => route.abort());
  await page.goto('/');
  for (const email of [DJ, 'second@example.com']) {
    await enterCode(app, server, email);
    await save('Unsent');
    await button(app, 'Sign out').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  }
  await button(app, 'Continue offline').click();
  await save('Amber Static');
  await page.getByRole('button', { name: /^Sign in/ }).click();
  await enterCode(app, server, 'third@example.com');
  await button(app, 'Continue').click();
  await save('Night Bus');

  await app.tab('Library').click();
  await expect(page.getByTestId('track-row')).toHaveCount(2);
  await expect(app.text('Amber Static')).toBeVisible();
  await expect(app.text('Night Bus')).toBeVisible();
});
