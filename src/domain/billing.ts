/** A store's proof of a purchase, which only the server can judge. */
export interface Receipt {
  transactionId: string;
  /** Opaque to the app, and sent to the server as it is. */
  signed: string;
}

export type PurchaseResult =
  { status: 'purchased'; receipt: Receipt } | { status: 'cancelled' | 'pending' };

export interface Offer {
  /** In the store's own words and currency. */
  price: string;
  /** Absent for a purchase made once. */
  period?: { unit: 'day' | 'week' | 'month' | 'year'; count: number };
}

/** An app store that sells Pro. */
export interface Billing {
  offer(): Promise<Offer>;
  purchase(accountId: string): Promise<PurchaseResult>;
  /** Asks the store again for past purchases, which may prompt for its password. */
  restore(): Promise<Receipt | undefined>;
  /** The latest Pro transaction on this device, a refunded or expired one included. */
  currentEntitlement(): Promise<Receipt | undefined>;
  /** Tells the store that the server has stored the transaction. */
  finish(transactionId: string): Promise<void>;
  /** Renewals, refunds and approvals. Returns a function that stops listening. */
  onUpdate(listener: (receipt: Receipt) => void): () => void;
}
