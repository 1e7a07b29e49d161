import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { withDatabase } from '../../dev/server/postgres';
import { DEV_RECEIPT_PREFIX } from '../../dev/store/receipt';
import { call, signIn } from '../support/serverClient';
import { aStore, aTransaction, BUNDLE_ID, PRODUCT_ID } from './support/appStore';
import { saved } from './support/changes';
import { deploy } from './support/deployment';
import { sharedServer, stoppedAfterEach } from './support/servers';

const deployment = sharedServer(deploy);
const use = stoppedAfterEach();
const inFolder = (name: string) => path.join(deployment.folder, name);

it('signs in with a code received over SMTP, and serves the web app from the same origin', async () => {
  mkdirSync(inFolder('dist/web'));
  writeFileSync(inFolder('dist/web/index.html'), 'Blendline');
  const server = await use(deployment.start());
  const dj = await signIn(server, 'nina@example.com');
  await dj.push([saved('Glue')]);

  expect((await dj.pull()).changes).toEqual([saved('Glue')]);
  expect(deployment.mails.at(-1)?.text.split('\r\n')).toEqual(
    expect.arrayContaining([
      'From: Blendline <codes@example.com>',
      `Subject: ${server.codeFor('nina@example.com')} is your Blendline code`,
    ]),
  );
  expect(await (await fetch(`${server.url}/mix`)).text()).toBe('Blendline');
});

it('says when mail cannot be sent, and logs no code, token, address or record', async () => {
  const server = await use(deployment.start({ LOG_LEVEL: 'debug' }));
  const dj = await signIn(server);
  const code = server.codeFor(dj.user.email);
  await dj.push([saved('Secret dub')]);
  await dj.send(`GET /sync/pull?token=${dj.token}`);
  await call(server, 'POST /auth/signin', { body: `{"email":"${dj.user.email}","code":"${code}"` });
  const bounced = await call(server, 'POST /auth/code', { body: { email: 'nobody@example.com' } });
  expect(bounced).toMatchObject({ status: 503, code: 'mail_unavailable' });

  const { output } = await server.stop();
  expect(
    output
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ method: 'POST', path: '/auth/signin', status: 200 }),
      expect.objectContaining({
        err: { code: 'EENVELOPE', stack: expect.stringContaining('no such mailbox') },
      }),
    ]),
  );
  for (const secret of [dj.token, code, '@example.com', 'Secret dub'])
    expect(output).not.toContain(secret);
});

it('says what is wrong when it cannot start', async () => {
  const { port } = new URL((await use(deployment.start())).url);
  const missing = withDatabase(deployment.databaseUrl, 'blendline_never_created');
  await Promise.all([
    expect(deployment.start({ AUTH_SECRET: '' })).rejects.toThrow(/^Status 1: .*AUTH_SECRET must/s),
    expect(deployment.start({ DATABASE_URL: missing })).rejects.toThrow(
      /^Status 1: .*DATABASE_URL.*\n$/,
    ),
    expect(deployment.start({ PORT: port })).rejects.toThrow(
      /^Status 1: .*PORT.*already in use.*\n$/,
    ),
  ]);
});

describe.each(['DER', 'PEM'])('with a %s root named in .env', (form) => {
  it("verifies the App Store's receipts, and refuses the sandbox's and the dev store's", async () => {
    const store = await aStore();
    const root = form === 'DER' ? Buffer.from(store.root.rawData) : store.root.toString('pem');
    writeFileSync(inFolder('root.cer'), root);
    writeFileSync(
      inFolder('.env'),
      `APP_STORE_ROOT_CERTIFICATE=root.cer\nAPP_STORE_BUNDLE_ID=${BUNDLE_ID}\nAPP_STORE_PRODUCT_IDS=${PRODUCT_ID}\n`,
    );
    const dj = await signIn(await use(deployment.start().finally(() => rmSync(inFolder('.env')))));
    const verify = (receipt: string) => dj.send('POST /entitlement/verify', { receipt });
    const transaction = aTransaction(dj.user.id, Date.now());

    expect((await verify(store.sign({ ...transaction, environment: 'Sandbox' }))).code).toBe(
      'invalid_receipt',
    );
    expect((await verify(DEV_RECEIPT_PREFIX + dj.user.id)).code).toBe('invalid_receipt');
    expect((await dj.pull()).plan).toBe('free');
    expect((await verify(store.sign(transaction))).body.plan).toBe('pro');
  });
});

it("takes the operator's commands while it runs", async () => {
  const dj = await signIn(await use(deployment.start()));
  const { cursor } = await dj.pull();

  const granted = await deployment.admin('grant-pro', dj.user.email);
  expect(granted).toEqual({ status: 0, output: `${dj.user.email} has Pro with no end date.\n` });
  expect(await dj.pull(cursor)).toMatchObject({ plan: 'pro', reset: false });

  await Promise.all([deployment.admin('revoke-pro', dj.user.email), deployment.admin('new-epoch')]);
  expect(await dj.pull(cursor)).toMatchObject({ plan: 'free', reset: true });
  expect(await deployment.admin()).toEqual({ status: 1, output: expect.stringMatching(/^Usage/) });
});
