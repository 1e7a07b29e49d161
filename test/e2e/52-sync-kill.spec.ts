import { setTimeout as sleep } from 'node:timers/promises';
import { MAX_PUSH_CHANGES } from '@/domain/api';
import { changesOf, createRandom } from '../../dev/samples';
import { aTrack } from '../support/records';
import { signIn } from '../support/serverClient';
import { expect, test } from './support';
import { DJ, enterCode, syncBadge } from './support/account';

const ROUNDS = Number(process.env.KILL_ROUNDS ?? 3);
const LONGEST_DELAY_MS = 250;

/** Each stage of a first sync, by the reply that it follows. */
const STAGES = [
  ['moving the local notebook', '/auth/signin'],
  ['downloading', '/sync/pull'],
  ['uploading', '/sync/push'],
];

const tracks = (name: string, length: number) =>
  Array.from({ length }, (_, at) => aTrack(`${name} ${at}`));

test.use({ serverOptions: { limits: { pageChanges: 200 } } });

const random = createRandom(Number(process.env.TEST_SEED ?? 1));
for (let round = 0; round < ROUNDS; round++) {
  const [stage, route] = STAGES[round % STAGES.length];
  const delay = random.int(0, LONGEST_DELAY_MS);

  test(`round ${round + 1}: killed ${delay} ms into ${stage}, a first sync loses nothing`, async ({
    newDevice,
    server,
    consoleGuard,
  }) => {
    // SQLite's word for a pool file with no header yet, which a kill during a sign-in can leave.
    consoleGuard.allow(/bad digest/);
    const elsewhere = await signIn(server, DJ);
    for (const name of ['Laptop', 'Tablet']) {
      await elsewhere.push(changesOf({ track: tracks(name, MAX_PUSH_CHANGES) }));
    }
    const killed = await newDevice();
    await killed.start({ plan: 'pro', records: { track: tracks('Phone', 4000) } });
    await syncBadge(killed).click();
    const begun = killed.page.waitForResponse((response) => response.url().includes(route));
    await enterCode(killed, server);
    await begun;
    await sleep(delay);
    await killed.kill();

    const device = await killed.reopen();
    await device.page.goto('/library');
    await expect(device.text(/^[456],\d{3} tracks/)).toBeVisible();

    // A killed browser forgets its latest writes to local storage, and so perhaps the token.
    await device.page.goto('/settings/sync');
    const signInButton = device.page.getByRole('button', { name: /^Sign in/ });
    await expect(signInButton.or(device.text('Synced'))).toBeVisible();
    if (await signInButton.isVisible()) {
      await signInButton.click();
      await enterCode(device, server);
      await expect(device.page.getByTestId('sync-state')).toHaveText('Synced');
    }

    await device.tab('Library').click();
    await expect(device.text(/^6,000 tracks/)).toBeVisible();
    expect((await elsewhere.pullAll()).changes.length).toBe(6000);
  });
}
