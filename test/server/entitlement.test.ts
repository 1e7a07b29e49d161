import { planReplySchema } from '@/domain/api';
import { DAY_MS, toTimestamp } from '@/domain/time';
import { createAppStoreVerifier } from '../../server/entitlement/appStore';
import { startServer } from '../support/server';
import { requestCode, signIn } from '../support/serverClient';
import { aStore, aTransaction, BUNDLE_ID, PRODUCT_ID } from './support/appStore';
import { aClock, sharedServer } from './support/servers';

const clock = aClock();
let store: Awaited<ReturnType<typeof aStore>>;
const server = sharedServer(async () => {
  store = await aStore();
  const app = { bundleId: BUNDLE_ID, productIds: [PRODUCT_ID], environments: ['Production'] };
  const secondStore = {
    store: 'second',
    verify: async (receipt: string) => (receipt.startsWith('{') ? JSON.parse(receipt) : undefined),
  };
  const verifiers = [createAppStoreVerifier({ root: store.root, ...app }), secondStore];
  return startServer({ clock: clock.now, verifiers });
});

let dj: Awaited<ReturnType<typeof signIn>>;
let bought: ReturnType<typeof aTransaction>;
beforeEach(async () => {
  dj = await signIn(server);
  bought = aTransaction(dj.user.id, clock.now());
});

const send = (receipt: unknown, from = dj) => from.send('POST /entitlement/verify', { receipt });
const verify = (fields = {}, from = dj) => send(store.sign({ ...bought, ...fields }), from);
const planAfter = async (fields = {}, from = dj) => (await verify(fields, from)).body.plan;
const day = (days: number) => bought.purchaseDate + days * DAY_MS;
const refund = () => ({ signedDate: day(2), revocationDate: day(2) });
const renewal = () => ({ purchaseDate: day(30), signedDate: day(30), expiresDate: day(60) });

it('makes the account Pro on every device, and no other account', async () => {
  const laptop = await signIn(server, dj.user.email);
  const pro = { plan: 'pro', proExpiresAt: toTimestamp(day(30)), serverTime: toTimestamp(day(0)) };
  const replies = await Promise.all([verify(), verify()]);
  expect(replies.map(({ body }) => planReplySchema.parse(body))).toEqual([pro, pro]);
  expect(await laptop.pull()).toMatchObject(pro);
  expect((await signIn(server)).user.plan).toBe('free');
});

it('gives no Pro for a forged, wrong-app or unknown receipt, and takes none away', async () => {
  const receipts = [
    (await aStore()).sign(bought),
    store.sign({ ...bought, bundleId: 'other' }),
    'Pro, please',
  ];
  for (const plan of ['free', 'pro']) {
    for (const receipt of receipts) {
      expect(await send(receipt)).toMatchObject({ status: 422, code: 'invalid_receipt' });
    }
    expect((await dj.pull()).plan).toBe(plan);
    await verify();
  }
});

it('gives no Pro for a receipt that has expired', async () => {
  clock.advance(30 * DAY_MS);
  expect((await verify()).body).toMatchObject({ plan: 'free', proExpiresAt: null });
});

it('keeps Pro for 14 days past its expiry, while a renewal may be on its way', async () => {
  await verify();
  clock.advance(44 * DAY_MS - 1);
  expect(await dj.pull()).toMatchObject({ plan: 'pro', proExpiresAt: toTimestamp(day(30)) });
  expect(await planAfter()).toBe('pro');
  clock.advance(1);
  expect((await dj.pull()).plan).toBe('free');
  expect(await planAfter(renewal())).toBe('pro');
});

it('ends Pro at a refund, which the earlier receipt cannot undo', async () => {
  await verify();
  expect(await planAfter(refund())).toBe('free');
  expect(await planAfter()).toBe('free');
});

it('gives no Pro for a revoked receipt, until the refund is reversed', async () => {
  expect(await planAfter(refund())).toBe('free');
  expect(await planAfter()).toBe('free');
  expect(await planAfter({ signedDate: day(3) })).toBe('pro');
});

it('keeps a renewal when an earlier period arrives after it, even freshly signed', async () => {
  clock.advance(40 * DAY_MS);
  await verify(renewal());
  for (const earlier of [
    {},
    { signedDate: day(40) },
    { signedDate: day(40), revocationDate: day(40) },
  ]) {
    expect((await verify(earlier)).body.proExpiresAt).toBe(toTimestamp(day(60)));
  }
});

it('gives Pro with no end for a purchase made once', async () => {
  expect((await verify({ expiresDate: undefined })).body).toMatchObject({
    plan: 'pro',
    proExpiresAt: null,
  });
});

it("refuses another account's receipt, before and after its buyer sends it", async () => {
  const stranger = await signIn(server);
  expect(await verify({}, stranger)).toMatchObject({ status: 409, code: 'other_account' });
  expect(await planAfter()).toBe('pro');
  for (const appAccountToken of [dj.user.id, stranger.user.id, undefined]) {
    expect((await verify({ ...renewal(), appAccountToken }, stranger)).code).toBe('other_account');
  }
  expect((await stranger.pull()).plan).toBe('free');
});

it('gives a purchase that names no account to exactly one', async () => {
  const rivals = [dj, await signIn(server), await signIn(server)];
  const replies = await Promise.all(
    rivals.map((rival) => verify({ appAccountToken: undefined }, rival)),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
});

describe('after its account is deleted, a purchase', () => {
  async function comeBack() {
    await dj.send('DELETE /account', { code: await requestCode(server, dj.user.email) });
    return signIn(server, dj.user.email);
  }

  it('can be restored by the same address alone', async () => {
    await verify();
    const returned = await comeBack();
    expect((await verify({}, await signIn(server))).code).toBe('other_account');
    expect(await planAfter({}, returned)).toBe('pro');
  });

  it('stays refunded', async () => {
    await verify(refund());
    expect(await planAfter({}, await comeBack())).toBe('free');
  });
});

it("keeps the operator's grant and a purchase apart", async () => {
  await verify();
  await server.revokePro(dj.user.email);
  expect((await dj.pull()).plan).toBe('pro');
  await server.grantPro(dj.user.email);
  expect((await verify(refund())).body).toMatchObject({ plan: 'pro', proExpiresAt: null });
});

it("takes a second store's purchase, even under an id that the first has used", async () => {
  await verify(refund());
  const { originalTransactionId } = bought;
  const purchase = {
    originalTransactionId,
    purchasedAt: day(0),
    signedAt: day(0),
    expiresAt: day(7),
  };
  expect((await send(JSON.stringify(purchase))).body.proExpiresAt).toBe(toTimestamp(day(7)));
});
