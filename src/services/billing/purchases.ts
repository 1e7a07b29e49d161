import type { Billing, Receipt } from '@/domain/billing';
import { RefusedError, type Api } from '../api';
import type { Notebook } from '../notebook';
import { cacheEntitlement } from './entitlement';

/** A signed-in DJ on a device with a store. */
export interface Buyer {
  accountId: string;
  billing: Billing;
  api: Pick<Api, 'verifyReceipt'>;
  notebook: Notebook;
}

export type PurchaseOutcome =
  | 'pro'
  /** No purchase, or one that has expired or was refunded. */
  | 'none'
  | 'cancelled'
  /** Waiting for a parent's or a bank's approval. */
  | 'pending'
  | 'storeFailed'
  | 'otherAccount'
  | 'rejected'
  /** The server gave no definite answer. The cached plan holds, and the receipt is sent again. */
  | 'unconfirmed';

const REFUSALS: Record<string, PurchaseOutcome> = {
  other_account: 'otherAccount',
  invalid_receipt: 'rejected',
};

export async function submitReceipt(buyer: Buyer, receipt: Receipt): Promise<PurchaseOutcome> {
  const { api, billing, notebook } = buyer;
  try {
    const reply = await api.verifyReceipt(receipt.signed);
    await notebook.transact((transaction) =>
      cacheEntitlement(transaction, reply, receipt.transactionId),
    );
    // Only now: the store offers an unfinished transaction again, so a failure here is harmless.
    await billing.finish(receipt.transactionId).catch(() => undefined);
    return reply.plan === 'pro' ? 'pro' : 'none';
  } catch (error) {
    return (error instanceof RefusedError && REFUSALS[error.code]) || 'unconfirmed';
  }
}

function submitFound(buyer: Buyer, found: Promise<Receipt | undefined>): Promise<PurchaseOutcome> {
  return found.then(
    (receipt) => (receipt ? submitReceipt(buyer, receipt) : 'none'),
    () => 'storeFailed',
  );
}

export function purchasePro(buyer: Buyer): Promise<PurchaseOutcome> {
  return buyer.billing.purchase(buyer.accountId).then(
    (result) =>
      result.status === 'purchased' ? submitReceipt(buyer, result.receipt) : result.status,
    () => 'storeFailed',
  );
}

export function restorePurchases(buyer: Buyer): Promise<PurchaseOutcome> {
  return submitFound(buyer, buyer.billing.restore());
}

/** Tells the server of a renewal or refund that happened while the app was closed. */
export function reportEntitlement(buyer: Buyer): Promise<PurchaseOutcome> {
  return submitFound(buyer, buyer.billing.currentEntitlement());
}
