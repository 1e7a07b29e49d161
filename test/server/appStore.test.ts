import { createAppStoreVerifier } from '../../server/entitlement/appStore';
import {
  aStore,
  aTransaction,
  AUTHORITY,
  BUNDLE_ID,
  INTERMEDIATE_MARKER,
  PRODUCT_ID,
} from './support/appStore';

const NOW = Date.parse('2025-06-01');
const ACCOUNT = '7c1f3a52-9d0e-4b86-a4c7-52e8b1d06f39';
const transaction = aTransaction(ACCOUNT.toUpperCase(), NOW);
const [BEFORE, AFTER] = [new Date(NOW - 1000), new Date(NOW + 1000)];

let store: Awaited<ReturnType<typeof aStore>>;
let forger: typeof store;
beforeAll(async () => {
  [store, forger] = await Promise.all([aStore(), aStore()]);
});

function verify(receipt: string, { root } = store, environments = ['Production']) {
  const settings = { root, bundleId: BUNDLE_ID, productIds: [PRODUCT_ID], environments };
  return createAppStoreVerifier(settings).verify(receipt);
}

const refusal = (reason: string) => ({
  code: 'invalid_receipt',
  message: expect.stringContaining(reason),
});

it('reads the purchase from a receipt that the store signed', async () => {
  expect(await verify(store.sign({ ...transaction, revocationDate: NOW - 1 }))).toEqual({
    originalTransactionId: transaction.originalTransactionId,
    accountId: ACCOUNT,
    purchasedAt: NOW,
    signedAt: NOW,
    expiresAt: transaction.expiresDate,
    revokedAt: NOW - 1,
  });
});

it.each([
  ['a chain to its own root', () => forger.sign(transaction)],
  [
    'its own chain under the true root',
    () => forger.sign(transaction, { x5c: [...forger.x5c.slice(0, 2), store.x5c[2]] }),
  ],
  [
    'its own leaf under the true chain',
    () => forger.sign(transaction, { x5c: [forger.x5c[0], ...store.x5c.slice(1)] }),
  ],
  ['the true chain and its own key', () => forger.sign(transaction, { x5c: store.x5c })],
  [
    'an altered payload',
    () => store.sign({}).replace(/\..+\./, `.${store.sign(transaction).split('.')[1]}.`),
  ],
  ['no signature', () => store.sign(transaction, { alg: 'none' }).replace(/[^.]+$/, '')],
  ['another algorithm', () => store.sign(transaction, { alg: 'HS256' })],
  ['two certificates', () => store.sign(transaction, { x5c: store.x5c.slice(0, 2) })],
  ['four certificates', () => store.sign(transaction, { x5c: [...store.x5c, store.x5c[2]] })],
  ['unreadable certificates', () => store.sign(transaction, { x5c: ['AAAA', 'AAAA', 'AAAA'] })],
  ['no signing date', () => store.sign({ ...transaction, signedDate: undefined })],
  ['nonsense between the dots', () => 'a.b.c'],
])('refuses a receipt with %s', async (_name, receipt) => {
  await expect(verify(receipt())).rejects.toMatchObject(refusal('not signed'));
});

it.each([
  ["a leaf without the store's extension", { leaf: { extensions: [] } }],
  ["an intermediate without Apple's extension", { intermediate: { extensions: [AUTHORITY] } }],
  ['an intermediate that is no authority', { intermediate: { extensions: [INTERMEDIATE_MARKER] } }],
  ['a leaf that names another issuer', { leaf: { issuer: 'CN=Other' } }],
  ['a leaf that had expired', { leaf: { notAfter: BEFORE } }],
  ['a leaf that was not yet valid', { leaf: { notBefore: AFTER } }],
  ['an intermediate that had expired', { intermediate: { notAfter: BEFORE } }],
  ['a root that had expired', { root: { notAfter: BEFORE } }],
])('refuses a chain with %s', async (_name, flaws) => {
  const flawed = await aStore(flaws);
  await expect(verify(flawed.sign(transaction), flawed)).rejects.toMatchObject(
    refusal('not signed'),
  );
});

it('accepts a certificate that has expired since it signed', async () => {
  const retired = await aStore({ leaf: { notAfter: AFTER } });
  expect(await verify(retired.sign(transaction), retired)).toMatchObject({ accountId: ACCOUNT });
});

it.each([
  ['another app', { bundleId: 'com.example.other' }],
  ['another product', { productId: 'com.example.blendline.tip' }],
  ['the Sandbox environment', { environment: 'Sandbox' }],
])('refuses a true receipt of %s', async (reason, fields) => {
  await expect(verify(store.sign({ ...transaction, ...fields }))).rejects.toMatchObject(
    refusal(reason),
  );
});

it('accepts the sandbox where the settings allow it', async () => {
  const receipt = store.sign({ ...transaction, environment: 'Sandbox' });
  expect(await verify(receipt, store, ['Production', 'Sandbox'])).toMatchObject({
    accountId: ACCOUNT,
  });
});

it("leaves another store's receipt to that store", async () => {
  expect(await verify('{"purchaseToken":"abc"}')).toBeUndefined();
});
