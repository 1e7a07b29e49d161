import { DAY_MS } from '@/domain/time';
import type { ReceiptVerifier } from '../../server/entitlement/verifier';
import { DEV_RECEIPT_PREFIX } from './receipt';

/** Takes the dev store's word for it, and gives a year of Pro. */
export const devStoreVerifier: ReceiptVerifier = {
  store: 'dev',
  async verify(receipt) {
    if (!receipt.startsWith(DEV_RECEIPT_PREFIX)) return undefined;
    const accountId = receipt.slice(DEV_RECEIPT_PREFIX.length);
    const now = Date.now();
    return {
      originalTransactionId: accountId,
      accountId,
      purchasedAt: now,
      signedAt: now,
      expiresAt: now + 365 * DAY_MS,
    };
  },
};
