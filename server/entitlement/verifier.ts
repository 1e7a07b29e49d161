import { Refusal } from '../refusal';

/** What a store has signed about one period of Pro. Times are in milliseconds since 1970. */
export interface Purchase {
  /** The same for a subscription and all its renewals. */
  originalTransactionId: string;
  /** The account that the app named when buying. A purchase made outside the app names none. */
  accountId?: string;
  purchasedAt: number;
  signedAt: number;
  /** Absent for a purchase made once. */
  expiresAt?: number;
  revokedAt?: number;
}

/** Judges the receipts of one store. */
export interface ReceiptVerifier {
  /** Stored with each purchase, so it can never change. */
  store: string;
  /**
   * Resolves to nothing for a receipt that is not in this store's format. Throws an
   * `invalid_receipt` refusal for one that is, but proves no purchase of Pro.
   */
  verify(receipt: string): Promise<Purchase | undefined>;
}

export async function verifyReceipt(
  verifiers: readonly ReceiptVerifier[],
  receipt: string,
): Promise<{ store: string; purchase: Purchase }> {
  if (verifiers.length === 0) {
    throw new Refusal('store_not_configured', 'This server is not set up to verify purchases.');
  }
  for (const verifier of verifiers) {
    const purchase = await verifier.verify(receipt);
    if (purchase) return { store: verifier.store, purchase };
  }
  throw new Refusal('invalid_receipt', 'The receipt is not from a store that sells Blendline Pro.');
}
