import type { PlanReply } from '@/domain/api';
import { ENTITLEMENT, readSlot, slotValue, type Transaction } from '../notebook';

/** Keeps the server's answer for use offline, unless a later answer is already kept. */
export async function cacheEntitlement(
  transaction: Transaction,
  { plan, proExpiresAt, serverTime }: PlanReply,
  transactionId?: string,
): Promise<void> {
  const cached = readSlot(transaction.state.values, ENTITLEMENT);
  if (cached && serverTime < cached.verifiedAt) return;
  const storeTransactionId = transactionId ?? cached?.storeTransactionId;
  await transaction.storeValues(
    slotValue(ENTITLEMENT, { plan, proExpiresAt, verifiedAt: serverTime, storeTransactionId }),
  );
}
