import { aSong } from '../support/planning';
import { aMatch } from '../support/records';
import { expect, TABLET, test } from './support';
import { button, expectSteps, saveSetAs, step, stepAction } from './support/sets';

const amber = aSong('Amber', '8A', 124, 5);
const basement = aSong('Basement', '3A', 126, 6);
const copper = aSong('Copper', '4A', 127, 7);
const daybreak = aSong('Daybreak', '4A', 129, 9);
const records = {
  track: [amber, basement, copper, daybreak],
  transition: [aMatch(amber, basement)],
};

test('acceptance 4: the generator mixes manual and auto steps', async ({ app, page }) => {
  await app.start({ records });
  await app.tab('Build').click();
  await expect(button(page, 'Start track: Amber. Change')).toBeVisible();
  await page.getByRole('radio', { name: '5', exact: true }).click();
  await button(page, 'Decrease Length in tracks').click({ clickCount: 2 });
  await app.expectAccessible();
  await button(page, 'Generate').click();

  await expectSteps(page, ['Amber', 'Basement', 'Copper']);
  await expect(step(page, 'Basement')).toContainText('Manual');
  await expect(step(page, 'Copper')).toContainText('Auto (BPM/key)');
  await app.expectAccessible();
});

test('an edited set survives a restart, and is saved by name', async ({ app, page }) => {
  await app.start({ records, path: '/build' });
  await button(page, 'Generate').click();
  await expect(
    app.text('Reached 4 of 10 tracks. Every available track is in the set.'),
  ).toBeVisible();

  await stepAction(page, 'Basement', 'Add a note');
  await expect(page.getByRole('textbox', { name: 'Note' })).toBeFocused();
  await page.keyboard.type('Lights down');
  await button(page, 'Save').click();
  await stepAction(page, 'Copper', 'Remove from set');
  await expectSteps(page, ['Amber', 'Basement', 'Daybreak']);
  await stepAction(page, 'Basement', 'Regenerate from here');
  await expectSteps(page, ['Amber', 'Basement', 'Copper', 'Daybreak']);
  await expect(app.text('Set regenerated')).toBeVisible();
  await button(page, 'Undo').click();
  await expectSteps(page, ['Amber', 'Basement', 'Daybreak']);

  await stepAction(page, 'Daybreak', 'Swap');
  await page.getByTestId('swap-candidate').getByText('Copper').click();
  await expectSteps(page, ['Amber', 'Basement', 'Copper']);
  await button(page, 'Reorder Basement').dragTo(button(page, 'Reorder Amber'), { steps: 10 });
  await expectSteps(page, ['Basement', 'Amber', 'Copper']);
  await stepAction(page, 'Amber', 'Insert a track after');
  await page.getByRole('dialog').getByText('Daybreak').click();
  await expectSteps(page, ['Basement', 'Amber', 'Daybreak', 'Copper']);

  await page.reload();
  await saveSetAs(page, 'Friday');
  await expectSteps(page, ['Basement', 'Amber', 'Daybreak', 'Copper']);
  await expect(step(page, 'Basement')).toContainText('Lights down');
  await expect(app.text('4 tracks · 0 of 3 transitions proven')).toBeVisible();
});

test.describe('on a tablet', () => {
  test.use({ viewport: TABLET });

  test('looking ahead is one tap away, is remembered, and takes options', async ({ app, page }) => {
    const transition = [
      aMatch(amber, basement, { priority: 1 }),
      aMatch(amber, copper),
      aMatch(copper, daybreak),
      aMatch(daybreak, basement),
    ];
    await app.start({ records: { ...records, transition }, path: `/build?start=${amber.id}` });
    await button(page, 'Generate').click();
    await expect(app.text('Looking ahead would prove 1 more.')).toBeVisible();
    await button(page, 'Look ahead').click();
    await expectSteps(page, ['Amber', 'Copper', 'Daybreak', 'Basement']);
    await expect(page.getByRole('radio', { name: 'Look ahead' })).toBeChecked();

    await page.reload();
    await stepAction(page, 'Daybreak', 'Lock');
    await button(page, 'Options').click();
    await button(page, 'Choose a closing track').click();
    await page.getByRole('dialog').getByText('Copper').click();
    await button(page, 'Generate').click();
    await expectSteps(page, ['Amber', 'Basement', 'Daybreak', 'Copper']);
    await expect(step(page, 'Daybreak')).toContainText('Locked');
    await app.expectAccessible();
  });
});
