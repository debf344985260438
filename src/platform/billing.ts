import type { Receipt, StoreName } from '@inkfield/core';

export interface Offer {
  storeName: StoreName;
  /** The store's localized price with its period, such as "$9.99 a month". */
  priceText: string;
}

export type PurchaseResult =
  | { status: 'purchased'; receipt: Receipt }
  | { status: 'cancelled' | 'pending' };

/** The device's app store. A method rejects if the store fails or cannot be reached. */
export interface Billing {
  /** Resolves to null where there is no store. */
  getOffer(): Promise<Offer | null>;
  /** The store records `userId` with the purchase. */
  purchase(userId: string): Promise<PurchaseResult>;
  /** Resolves to null if the store account has no current subscription. */
  restore(): Promise<Receipt | null>;
  /** Reports each paid purchase that is not finished, now and later; returns the unsubscribe function. */
  watchPurchases?(listener: (receipt: Receipt) => void): () => void;
  /** Tells the store that the server has taken `receipt`. */
  finishPurchase?(receipt: Receipt): Promise<void>;
}
