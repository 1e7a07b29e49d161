import { HOUR_MS, toTimestamp } from '@/domain/time';
import { aNight, historyOf } from '../support/nights';
import { aMatch, aTrack } from '../support/records';
import { expect, test } from './support';
import { boothOn, naming } from './support/booth';

const track = ['Amber', 'Basement', 'Copper', 'Daybreak'].map((title, at) =>
  aTrack(title, { camelotKey: '8A', bpm: 124, energy: at + 4 }),
);
const [amber, basement, copper] = track;
const hoursAgo = (hours: number) => toTimestamp(Date.now() - hours * HOUR_MS);
const pathTo = (night) => `/library/session/${night.session[0].id}`;

test('a session runs from Start to End, and Back never ends it', async ({ app, page }) => {
  const { button, rows, play, playing } = boothOn(page);
  await app.start({ records: { track }, path: '/mix/live' });
  await button('Start session').click();
  await button('Pick a track').click();
  await play('Amber');
  await button('Live Session').click();
  await expect(rows('live-entry')).toHaveText([/Amber\d\d:\d\d/]);
  await app.expectAccessible();
  await page.goBack();
  await expect(playing).toHaveText('Amber');

  await app.tab('Library').click();
  await rows('live-bar').click();
  await button('End session').click();
  await expect(rows('play')).toHaveCount(1);
  await app.tab('Library').click();
  await expect(rows('live-bar')).toBeHidden();
});

test('a session with no tracks to play leads to adding some', async ({ app, page }) => {
  const { button } = boothOn(page);
  await app.start({ records: {}, path: '/mix/live' });
  await button('Start session').click();
  await button('Pick a track').click();
  await button('Add a track').click();
  await expect(page).toHaveURL('/edit-track');
});

test('a forgotten session is ended at its last track', async ({ app, page }) => {
  const { button, rows } = boothOn(page);
  const night = aNight(hoursAgo(12), [amber, [basement, 20]], { status: 'open' });
  await app.start({ records: { track, ...night }, path: '/mix' });
  await button('End session there').click();
  await app.tab('Library').click();
  await page.getByRole('tab', { name: 'Sessions' }).click();
  await expect(rows('session')).toHaveText([/2 tracks · 20 min/]);
  await app.expectAccessible();
});

test('the morning after: remove a mistake, and save what worked', async ({ app, page }) => {
  const { button, rows } = boothOn(page);
  const night = aNight(hoursAgo(12), [...track, amber]);
  const transition = [aMatch(amber, basement, { priority: 2 })];
  await app.start({ records: { track, transition, ...night }, path: pathTo(night) });
  await button('More').click();
  await button('Remove plays').click();
  await button('Remove Daybreak').click();
  await expect(app.text('4 tracks · 25 min · 1 proven')).toBeVisible();
  await app.expectAccessible();

  const into = (title) => rows('transition').filter({ hasText: `→ ${title}` });
  await button('Save transitions from session').click();
  await expect(into('Basement')).toContainText('Saved · priority 2');
  await into('Amber').getByRole('checkbox').click();
  await into('Copper').getByRole('radio', { name: 'Priority 1' }).click();
  await button('Save 1 match').click();
  await button('Save transitions from session').click();
  await expect(into('Copper')).toContainText('Saved · priority 1');
  await expect(into('Amber')).not.toContainText('Saved');
});

test('an untimed history shows no times, and restores a deleted track', async ({ app, page }) => {
  const { button, rows } = boothOn(page);
  const deleted = aTrack('Halogen', { deletedAt: hoursAgo(1), camelotKey: '10B' });
  const night = aNight(hoursAgo(48), [amber, deleted], { untimed: true });
  await app.start({ records: { track: [amber, deleted], ...night }, path: pathTo(night) });
  await button('Restore Halogen').click();
  await expect(app.text('10B')).toBeVisible();
  await expect(rows('session-pane')).not.toContainText(/\d:\d\d|\d min/);
});

test('proposals are accepted singly or all at once, and lead to Build', async ({ app, page }) => {
  const { button, fromTop } = boothOn(page);
  const history = historyOf(aNight(hoursAgo(24), track), aNight(hoursAgo(48), [basement, copper]));
  await app.start({ records: { track, ...history } });
  await page.getByRole('tab', { name: 'Sessions' }).click();
  await app.text('Proposed matches').click();
  await expect.poll(() => fromTop('proposal')).toEqual(naming('2 nights', '1 night', '1 night'));
  await app.expectAccessible();
  await button('Accept Basement into Copper').click();
  await button('Accept all 2').click();
  await expect(app.text('2 matches saved')).toBeVisible();
  await button('Build a set').click();
  await expect(page).toHaveURL(/\/build/);
  await expect(page.getByRole('button', { name: /Amber/ })).toBeVisible();
});

test('the free limit holds for every way of saving a match here', async ({ app, page }) => {
  const { button, rows } = boothOn(page);
  const others = Array.from({ length: 15 }, (_, at) => aTrack(`Other ${at}`));
  const transition = others
    .flatMap((from) => others.filter((to) => to !== from).map((to) => aMatch(from, to)))
    .slice(0, 200);
  const night = aNight(hoursAgo(1), [amber, basement], { status: 'open' });
  await app.start({
    records: { track: [...track, ...others], transition, ...night },
    path: '/mix',
  });

  async function expectPaywallFrom(name: string) {
    await button(name).click();
    await expect(app.text(/The free plan holds 200 matches/)).toBeVisible();
    await button('Close').click();
    await expect(button(name)).toBeVisible();
  }

  await expectPaywallFrom('Save as match: Copper');
  await expectPaywallFrom('That worked');
  await expect(rows('match')).toHaveCount(0);
  await page.goto(pathTo(night));
  await button('Save transitions from session').click();
  await page.getByRole('radio', { name: 'Priority 1' }).click();
  await expectPaywallFrom('Save 1 match');
  await expect(page.getByRole('radio', { name: 'Priority 1' })).toBeChecked();
  await page.goto('/library/proposals');
  await expectPaywallFrom('Accept all 1');
});
