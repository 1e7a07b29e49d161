import { aTrack } from '../support/records';
import { expect, test } from './support';
import { boothOn, naming } from './support/booth';

const ROUNDS = Number(process.env.KILL_ROUNDS ?? 2);
const TITLES = ['Amber', 'Basement', 'Copper'];
const track = TITLES.map((title) => aTrack(title));
const titleOfPlay = (play: number) => TITLES[(play - 1) % TITLES.length];

test('acceptance 8: a session resumes after the browser is killed', async ({ newDevice }) => {
  const device = await newDevice();
  await device.start({ records: { track }, path: '/mix' });
  for (const title of TITLES) await boothOn(device.page).play(title);
  await device.kill();

  const { page } = await device.reopen();
  const { button, playing, fromTop } = boothOn(page);
  await page.goto('/');
  await expect(playing).toHaveText('Copper');
  await button('Live Session').click();
  await expect.poll(() => fromTop('live-entry')).toEqual(naming('Copper', 'Basement', 'Amber'));
});

test('a kill at any moment of a Play loses nothing that was shown', async ({ newDevice }) => {
  test.setTimeout(60_000 * (ROUNDS + 1));
  let device = await newDevice();
  await device.start({ records: { track }, path: '/mix' });
  let plays = 0;

  for (let round = 0; round < ROUNDS; round += 1) {
    const before = boothOn(device.page);
    await before.play(titleOfPlay(++plays));
    const next = titleOfPlay(plays + 1);
    let shown = false;
    await device.page.getByRole('searchbox').fill(next);
    await before.rows('playable').getByLabel(`Play ${next}`).hover();
    await device.page.mouse.down();
    const playing = device.page.mouse
      .up()
      .then(() => before.playing.filter({ hasText: next }).waitFor())
      .then(
        () => (shown = true),
        () => undefined,
      );
    // Mostly within the few milliseconds that the write takes, and sometimes well after it.
    const delay = Math.random() ** 3 * 300;
    await new Promise((resolve) => setTimeout(resolve, delay));
    await device.kill();
    await playing;

    device = await device.reopen();
    const after = boothOn(device.page);
    await device.page.goto('/');
    const resumed = await after.playing.textContent();
    const possible = shown ? [next] : [next, titleOfPlay(plays)];
    expect(possible, `killed ${delay} ms after Play`).toContain(resumed);
    if (resumed === next) plays += 1;
    await after.button('Live Session').click();
    await expect(device.text(new RegExp(`^${plays} tracks? · since`))).toBeVisible();
    await after.button('Back').click();
  }
});
