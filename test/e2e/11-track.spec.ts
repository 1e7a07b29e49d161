import { aMatch, aTrack } from '../support/records';
import { expect, test } from './support';

const amber = aTrack('Amber Static', { bpm: 124, camelotKey: '8A' });
const clash = aTrack('Broken Dial', { bpm: 140, camelotKey: '2B' });
const near = aTrack('Night Ferry', { bpm: 126, camelotKey: '9A' });
const track = [amber, clash, near];

const field = (page, name) => page.getByRole('textbox', { name, exact: true });

test('the editor checks each field, and keeps artist and genre for the next record', async ({
  app,
  page,
}) => {
  await app.start({ path: '/edit-track' });
  await field(page, 'BPM').fill('500');
  await app.text('Save').click();
  await expect(page.getByRole('alert')).toHaveText(['This can’t be empty.', 'Use 300 or less.']);
  await app.expectAccessible();

  await field(page, 'Title').fill('Side A');
  await field(page, 'Artist').fill('Orla Finch');
  await field(page, 'BPM').fill('122,5');
  await field(page, 'Key').fill('Am');
  await expect(app.text('8A · A minor')).toBeVisible();
  await app.text('No genre').click();
  await field(page, 'Find or create a genre').fill('Balearic');
  await app.text('Create “Balearic”').click();
  await app.text('Save and add another').click();
  await expect(field(page, 'Title')).toBeEmpty();
  await expect(field(page, 'Title')).toBeFocused();

  await page.keyboard.type('Side B');
  await app.text('Wheel').click();
  await page.getByRole('button', { name: '5B, E♭ major' }).click();
  await expect(field(page, 'Key')).toHaveValue('5B');
  await app.text('Save').click();
  await expect(page.getByTestId('track-pane')).toContainText('BalearicSide BOrla Finch5B—BPM');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: '8A Side A Orla Finch 122.5' })).toBeVisible();
});

test('leaving the editor asks before it discards what was typed', async ({ app, page }) => {
  await app.start({ records: { track }, path: `/library/track/${amber.id}` });
  await page.getByRole('button', { name: 'Edit track' }).click();
  await field(page, 'Title').fill('Retitled');

  // `page.goBack` would wait for a navigation that the editor holds back.
  const browser = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await browser.send('Page.getNavigationHistory');
  await browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
  await app.text('Keep editing').click();
  await expect(field(page, 'Title')).toHaveValue('Retitled');

  await page.getByRole('button', { name: 'Close' }).click();
  await app.text('Discard').click();
  await expect(page.getByRole('heading', { name: 'Amber Static' })).toBeVisible();
});

test('a full disk shows an error and keeps what was typed', async ({ app, page, consoleGuard }) => {
  consoleGuard.allow(/No space left/);
  await app.start();
  await app.text('Add a track').click();
  await field(page, 'Title').fill('Halogen');

  // A lowered quota would not do: the browser has already set room aside for the open file.
  const [sqlite] = page.workers();
  await sqlite.evaluate(() => {
    const file = FileSystemSyncAccessHandle.prototype;
    const { write } = file;
    globalThis.freeSpace = () => void (file.write = write);
    file.write = () => {
      throw new DOMException('No space left', 'QuotaExceededError');
    };
  });
  await app.text('Save').click();
  await expect(app.text(/space/)).toBeVisible();
  await expect(field(page, 'Title')).toHaveValue('Halogen');

  await sqlite.evaluate('freeSpace()');
  await app.text('Save').click();
  await expect(page.getByRole('heading', { name: 'Halogen' })).toBeVisible();
  await page.goto('/library');
  await expect(app.text('1 track · 0 matches')).toBeVisible();
});

test('a match is picked by fit, edited and removed', async ({ app, page }) => {
  const records = { track, transition: [aMatch(clash, amber)] };
  await app.start({ records, path: `/library/track/${amber.id}` });
  const outgoing = page.getByRole('group', { name: 'Mixes into' }).getByTestId('saved-match');
  await expect(page.getByRole('group', { name: 'Mixes from' })).toContainText('Broken Dial');

  await app.text('Add match').click();
  await expect(page.getByRole('button', { name: 'Night Ferry ±1 +1.6%' })).toBeVisible();
  await app.expectAccessible();
  await page.getByRole('searchbox').press('Enter');
  await page.getByRole('radio', { name: 'Priority 1' }).click();
  await field(page, 'Note').fill('Swap bass');
  await app.text('Save match').click();
  await expect(outgoing).toContainText('1Night Ferry9A±1+1.6%Swap bass');
  await app.expectAccessible();

  await page.getByRole('button', { name: 'Edit match with Night Ferry' }).click();
  await field(page, 'Note').clear();
  await app.text('Save match').click();
  await expect(outgoing).not.toContainText('Swap bass');

  await page.getByRole('button', { name: 'Edit match with Night Ferry' }).click();
  await app.text('Remove').click();
  await expect(outgoing).toHaveCount(0);
});

test('Track Detail leads to Mix with the track playing, and to Build from it', async ({
  app,
  page,
}) => {
  await app.start({ records: { track }, path: `/library/track/${amber.id}` });
  await app.text('Play').click();
  await expect(page.getByTestId('now-playing')).toContainText('Amber Static');

  await page.goBack();
  await expect(page.getByTestId('track-pane')).toContainText('1play');
  await app.text('Build a set').click();
  await expect(page).toHaveURL(/\/build/);
});
