import { aMatch, aTrack } from '../support/records';
import { expect, test } from './support';
import { button } from './support/account';

const amber = aTrack('Amber Static', { bpm: 124, camelotKey: '8A' });
const halogen = aTrack('Halogen', { bpm: 126, camelotKey: '9A' });
const MOST_TABS = 60;

test('a track is found and played, and a set is saved, by keyboard alone', async ({
  app,
  page,
}) => {
  async function tabToAndPress(control) {
    await control.waitFor();
    const focused = () => control.evaluate((element) => element === document.activeElement);
    for (let tabs = 0; tabs < MOST_TABS && !(await focused()); tabs++) {
      await page.keyboard.press('Tab');
    }
    await expect(control).toBeFocused();
    await page.keyboard.press('Enter');
  }

  await app.start({ records: { track: [amber, halogen], transition: [aMatch(amber, halogen)] } });
  await expect(page.getByTestId('track-row')).toHaveCount(2);
  await page.keyboard.type('/amber');
  await expect(page.getByTestId('track-row')).toHaveCount(1);
  await tabToAndPress(page.getByTestId('track-row').getByRole('button'));
  await tabToAndPress(button(app, 'Play'));

  await tabToAndPress(button(app, 'Play Halogen'));
  await expect(page.getByRole('heading', { name: 'Halogen' })).toBeVisible();

  await tabToAndPress(app.tab('Build'));
  await tabToAndPress(button(app, 'Generate'));
  await tabToAndPress(button(app, 'Save set'));
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
  await page.keyboard.type('No mouse\n');
  await expect(page.getByRole('heading', { name: 'No mouse' })).toBeVisible();
});
