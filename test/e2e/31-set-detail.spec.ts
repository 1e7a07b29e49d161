import { aSet, aSong } from '../support/planning';
import { aMatch } from '../support/records';
import { expect, test } from './support';
import { button, expectSteps, saveSetAs, step, stepAction } from './support/sets';

const amber = aSong('Amber', '8A', 124, 5);
const basement = aSong('Basement', '9A', 126, 6);
const copper = aSong('Copper', '10A', 132, 7);
const friday = aSet('Friday', [amber, basement, copper]);
const records = {
  track: [amber, basement, copper],
  transition: [aMatch(amber, basement)],
  set: [friday],
};
const path = `/library/set/${friday.id}`;

test('acceptance 6: a deleted track is greyed in its set, and Restore brings it back', async ({
  app,
  page,
}) => {
  const colorOf = (title) =>
    step(page, title)
      .getByText(title)
      .evaluate((text) => getComputedStyle(text).color);
  await app.start({ records });
  await app.text('Basement').click({ delay: 1000 });
  await expect(app.text('Deleted “Basement”')).toBeVisible();

  await page.goto(path);
  await expect(button(page, 'Restore Basement')).toBeVisible();
  expect(await colorOf('Basement')).not.toBe(await colorOf('Amber'));
  await app.expectAccessible();

  await app.tab('Settings').click();
  await app.text('Recently Deleted').click();
  await page.getByTestId('deleted-row').getByRole('button', { name: 'Restore Basement' }).click();

  await app.tab('Library').click();
  await expect(step(page, 'Basement')).toContainText('126.0');
  expect(await colorOf('Basement')).toBe(await colorOf('Amber'));
  await page.goto('/library');
  await expect(app.text('Basement')).toBeVisible();
});

test('one tap proves a rehearsed transition', async ({ app, page }) => {
  await app.start({ records, path });
  await button(page, 'Rehearse 1').click();
  await button(page, 'Save as match: Basement into Copper').click();
  await expect(app.text('2 of 2 proven')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(step(page, 'Copper')).toContainText('Manual');
});

test('reopening a set asks before it replaces an unsaved one', async ({ app, page }) => {
  async function edit() {
    await button(page, 'More').click();
    await app.text('Edit in Build').click();
  }
  await app.start({ records, path });
  await app.tab('Build').click();
  await button(page, 'Generate').click();
  await expect(app.text('New set')).toBeVisible();

  await app.tab('Library').click();
  await edit();
  await button(page, 'Replace it').click();
  await expect(page).toHaveURL('/build');
  await stepAction(page, 'Copper', 'Remove from set');
  await saveSetAs(page, 'Friday, shorter');

  await app.tab('Library').click();
  await expect(page).toHaveURL(path);
  await expectSteps(page, ['Amber', 'Basement']);
  await edit();
  await expect(button(page, 'Save set')).toBeVisible();
  await expect(page.getByText('Save set')).toHaveCount(1);
});

test('a set is played from Mix, and a route leads to a request', async ({ app, page }) => {
  await app.start({ records, path });
  await button(page, 'Play this set').click();
  await expect(page).toHaveURL('/mix');
  await page.getByTestId('next-step').getByRole('button', { name: 'Play Amber' }).click();

  await button(page, 'Get me to…').click();
  await page.getByRole('dialog').getByText('Copper').click();
  await expect(page.getByTestId('route')).toContainText('2 steps · 1 of 2 proven');
  await app.expectAccessible();
  await button(page, 'Follow route 1').click();
  await expect(page.getByTestId('next-step')).toContainText('Basement');
});
