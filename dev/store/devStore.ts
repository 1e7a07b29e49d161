import type { Billing, Receipt } from '@/domain/billing';
import { DEV_RECEIPT_PREFIX } from './receipt';

/** A store that sells Pro for nothing. Only the dev server accepts its receipts. */
export function createDevStore(): Billing {
  let latest: Receipt | undefined;
  return {
    offer: async () => ({ price: '$0.00', period: { unit: 'year', count: 1 } }),
    async purchase(accountId) {
      latest = { transactionId: accountId, signed: DEV_RECEIPT_PREFIX + accountId };
      return { status: 'purchased', receipt: latest };
    },
    restore: async () => latest,
    currentEntitlement: async () => latest,
    finish: async () => undefined,
    onUpdate: () => () => undefined,
  };
}
