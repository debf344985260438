import type { Receipt } from '@inkfield/core';
import type { Billing } from '../src/platform/billing';

/** A store that charges nothing, and returns receipts that dev/fakeReceiptVerifier.ts accepts. */
export function createFakeBilling(): Billing {
  const storeName = 'appStore';
  let receipt: Receipt | null = null;
  return {
    getOffer: () => Promise.resolve({ storeName, priceText: '$9.99 a month' }),
    purchase(userId) {
      receipt = { storeName, purchaseToken: `fake-active-${userId}` };
      return Promise.resolve({ status: 'purchased', receipt });
    },
    restore: () => Promise.resolve(receipt),
  };
}
