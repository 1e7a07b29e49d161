import { derivedId } from '@/domain/ids';
import { aMatch, aTrack, STAMP } from '../support/records';
import { expect, test } from './support';
import { boothOn, naming } from './support/booth';

const amber = aTrack('Amber', { camelotKey: '8A', bpm: 124 });
const basement = aTrack('Basement', { camelotKey: '9A', bpm: 126 });
const copper = aTrack('Copper', { camelotKey: '3A', bpm: 128 });
const daybreak = aTrack('Daybreak', { camelotKey: '8B', bpm: 123 });
const track = [amber, basement, copper, daybreak];

test('acceptance 2: a match shows its key relation and tempo change', async ({ app, page }) => {
  const { button, rows, playing } = boothOn(page);
  await app.start({ records: { track: [amber, basement] } });
  await app.text('Amber').click();
  await button('Add match').click();
  await page.getByRole('dialog').getByText('Basement').click();
  await page.getByRole('dialog').getByRole('button', { name: /^Save/ }).click();
  await button('Play').click();

  await expect(playing).toHaveText('Amber');
  await expect(rows('match')).toHaveText([/Basement.*9A±1\+1\.6%/]);
});

test('acceptance 3: matches are listed by priority', async ({ app, page }) => {
  const { play, fromTop } = boothOn(page);
  const transition = [
    aMatch(amber, basement, { priority: 2 }),
    aMatch(amber, copper, { priority: 1 }),
  ];
  await app.start({ records: { track, transition }, path: '/mix' });
  await expect(app.text('Pick a track to play')).toBeVisible();
  await play('Amber');
  await expect.poll(() => fromTop('match')).toEqual(naming('Copper', 'Basement'));
  await app.expectAccessible();
});

test('only Play logs a track, and Undo takes it back', async ({ app, page }) => {
  const { button, rows, play, playing } = boothOn(page);
  const transition = [aMatch(amber, basement), aMatch(basement, amber)];
  await app.start({ records: { track, transition }, path: '/mix' });
  await play('Amber');

  await rows('match').getByText('Basement').click();
  await expect(page).toHaveURL(`/mix/track/${basement.id}`);
  await page.goBack();
  await expect(playing).toHaveText('Amber');

  await button('Play Basement').click();
  await expect(rows('match')).toHaveText([/Amber.*played \d\d:\d\d/]);
  await button('Undo last play').click();
  await expect(playing).toHaveText('Amber');
  await expect(rows('match')).not.toContainText('played');
});

test('a double tap on Play logs one play, however soon the list changes', async ({ app, page }) => {
  const { button, rows, play, playing } = boothOn(page);
  const transition = [aMatch(amber, basement), aMatch(basement, copper), aMatch(copper, daybreak)];
  await page.clock.install();
  await app.start({ records: { track, transition }, path: '/mix' });
  await play('Amber');
  await button('Play Basement').hover();
  const spot = await button('Play Basement').boundingBox();
  const tap = () => page.mouse.down().then(() => page.mouse.up());

  // With time stopped, the taps are as close together on a slow machine as under a finger.
  await page.clock.pauseAt(Date.now() + 60_000);
  await tap();
  await tap();
  await expect.poll(() => button('Play Copper').boundingBox()).toEqual(spot);
  await tap();
  await page.clock.resume();

  await button('Undo last play').click();
  await expect(playing).toHaveText('Amber');
  await expect(rows('match')).not.toContainText('played');
});

test('a discovery and a transition just played each become a match', async ({ app, page }) => {
  const { button, rows, play } = boothOn(page);
  await app.start({ records: { track }, path: '/mix' });
  await play('Amber');
  await expect(rows('discovered')).toHaveCount(2);
  await page.getByRole('checkbox', { name: 'Any key' }).click();
  await button('Save as match: Copper').click();
  await expect(rows('match')).toHaveText([/Copper.*Clash/]);

  await play('Daybreak');
  await button('That worked').click();
  await expect(button('That worked')).toBeHidden();
  await button('Undo last play').click();
  await expect(rows('match')).toHaveCount(2);
});

test('a set is followed through a restart, a detour and a route', async ({ app, page }) => {
  const { button, rows, play } = boothOn(page);
  const steps = [amber, basement].map(({ id, title }) => ({
    id: derivedId(title),
    trackId: id,
    origin: 'auto',
    note: `Cue ${title}`,
  }));
  const details = { name: 'Warm-up', startTrackId: amber.id, bpmTolerance: 6 };
  const set = { id: derivedId('set'), ...details, steps, ...STAMP };
  const records = { track, set: [set], transition: [aMatch(copper, daybreak)] };
  await app.start({ records, path: `/library/set/${set.id}` });
  await button('Play this set').click();
  await rows('next-step').getByLabel('Play Amber').click();
  await expect(rows('next-step')).toContainText('Cue Basement');

  await page.reload();
  await play('Copper');
  await expect(rows('next-step')).toContainText('Rejoin at 2 of 2');

  await button('Get me to…').click();
  await page.getByRole('dialog').getByText('Daybreak').click();
  await button('Follow route 1').click();
  await rows('next-step').getByLabel('Play Daybreak').click();
  await button('Rejoin Warm-up').click();
  await expect(rows('next-step')).toContainText('Cue Basement');
  await app.expectAccessible();
});
