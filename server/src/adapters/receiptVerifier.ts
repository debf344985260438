import type { StoreName } from '@inkfield/core';
import { ApiError } from '../errors';

/** What a store reports about a subscription. */
export interface SubscriptionStatus {
  /** The end of the paid or grace period; null if the subscription gives no access. */
  expiresAt: Date | null;
  isRenewing: boolean;
  /** The user ID that the app attached to the purchase. */
  purchaserId?: string;
  replacedSubscriptionId?: string;
  /** Present while the store waits for confirmation that the purchase was delivered. */
  acknowledgePurchase?: () => Promise<void>;
}

/** Fails with `invalid_receipt`, or with `unavailable` if the store gives no answer. */
export interface StoreVerifier {
  getSubscriptionId(purchaseToken: string): string;
  fetchStatus(subscriptionId: string): Promise<SubscriptionStatus>;
}

/** Purchases are off for a store that has no entry. */
export type ReceiptVerifier = Partial<Record<StoreName, StoreVerifier>>;

export function createInvalidReceiptError(cause: unknown): ApiError {
  return new ApiError(
    'invalid_receipt',
    'This purchase could not be verified.',
    { cause },
  );
}
