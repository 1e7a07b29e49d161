import { addMs } from '@/domain/time';
import { NoAnswerError, RefusedError } from '@/services/api';
import { cacheEntitlement } from '@/services/billing/entitlement';
import { purchasePro, reportEntitlement, restorePurchases } from '@/services/billing/purchases';
import { ENTITLEMENT, planOf, readSlot } from '@/services/notebook';
import { testNotebook } from '../../support/notebook';

const RECEIPT = { transactionId: '2000000001', signed: 'header.payload.signature' };
const NOW = '2027-01-07T22:00:00.000Z';
const PRO = { plan: 'pro', proExpiresAt: '2028-01-07T22:00:00.000Z', serverTime: NOW } as const;
const free = (serverTime: string) => ({ plan: 'free', proExpiresAt: null, serverTime }) as const;
const refused = (status: number, code: string) => new RefusedError(status, { code, message: code });

async function aBuyer() {
  const notebook = await testNotebook();
  const billing = {
    offer: jest.fn(),
    purchase: jest.fn().mockResolvedValue({ status: 'purchased', receipt: RECEIPT }),
    restore: jest.fn(async () => undefined),
    currentEntitlement: jest.fn(async () => RECEIPT),
    finish: jest.fn(async () => undefined),
    onUpdate: jest.fn(),
  };
  const api = { verifyReceipt: jest.fn().mockResolvedValue(PRO) };
  const plan = () => planOf(notebook.getState().values);
  return { accountId: 'account-1', billing, api, notebook, plan };
}

it('buys for the account, has the server verify, caches the answer and then finishes', async () => {
  const buyer = await aBuyer();
  expect(await purchasePro(buyer)).toBe('pro');
  expect(buyer.billing.purchase).toHaveBeenCalledWith('account-1');
  expect(buyer.api.verifyReceipt).toHaveBeenCalledWith(RECEIPT.signed);
  expect(buyer.billing.finish).toHaveBeenCalledWith(RECEIPT.transactionId);
  expect(readSlot(buyer.notebook.getState().values, ENTITLEMENT)).toEqual({
    plan: 'pro',
    proExpiresAt: PRO.proExpiresAt,
    verifiedAt: NOW,
    storeTransactionId: RECEIPT.transactionId,
  });
});

it.each(['cancelled', 'pending'])('sends nothing for a %s purchase', async (status) => {
  const buyer = await aBuyer();
  buyer.billing.purchase.mockResolvedValue({ status });
  expect(await purchasePro(buyer)).toBe(status);
  expect(buyer.api.verifyReceipt).not.toHaveBeenCalled();
});

it('says so when the store fails, or has nothing to restore', async () => {
  const buyer = await aBuyer();
  buyer.billing.purchase.mockRejectedValue(new Error('Payment not allowed'));
  expect(await purchasePro(buyer)).toBe('storeFailed');
  expect(await restorePurchases(buyer)).toBe('none');
  expect(buyer.plan()).toBe('free');
});

it.each([
  [new NoAnswerError('unreachable'), 'unconfirmed'],
  [refused(500, 'internal'), 'unconfirmed'],
  [refused(401, 'unauthorized'), 'unconfirmed'],
  [refused(422, 'invalid_receipt'), 'rejected'],
  [refused(409, 'other_account'), 'otherAccount'],
])('keeps the cached plan and the transaction open after %s', async (error, outcome) => {
  const buyer = await aBuyer();
  await buyer.notebook.transact((transaction) => cacheEntitlement(transaction, PRO));
  buyer.api.verifyReceipt.mockRejectedValue(error);
  expect(await reportEntitlement(buyer)).toBe(outcome);
  expect(buyer.plan()).toBe('pro');
  expect(buyer.billing.finish).not.toHaveBeenCalled();
});

it('ends Pro on a later answer, and ignores an earlier one', async () => {
  const buyer = await aBuyer();
  await purchasePro(buyer);
  await buyer.notebook.transact((transaction) =>
    cacheEntitlement(transaction, free(addMs(NOW, -1))),
  );
  expect(buyer.plan()).toBe('pro');

  buyer.api.verifyReceipt.mockResolvedValue(free(addMs(NOW, 1)));
  expect(await reportEntitlement(buyer)).toBe('none');
  expect(buyer.plan()).toBe('free');
});
