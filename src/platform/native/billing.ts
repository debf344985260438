import {
  PREMIUM_PRODUCT_ID,
  type Receipt,
  type StoreName,
} from '@inkfield/core';
import { AppState, Platform } from 'react-native';
import StoreBilling, {
  type StorePurchase,
} from '../../../modules/store-billing';
import type { Billing } from '../billing';

const PERIOD_UNITS: Record<string, string> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

/** Lost at a restart, after which the store reports each unfinished transaction again. */
const transactionIdByToken = new Map<string, string | undefined>();

function getStoreName(): StoreName {
  return Platform.OS === 'ios' ? 'appStore' : 'playStore';
}

function createReceipt({
  purchaseToken,
  transactionId,
}: StorePurchase): Receipt {
  transactionIdByToken.set(purchaseToken, transactionId);
  return { storeName: getStoreName(), purchaseToken };
}

function formatPeriod(period: string): string {
  const [, count, designator = ''] = /^P(\d+)([DWMY])$/.exec(period) ?? [];
  const unit = PERIOD_UNITS[designator];
  if (!unit) {
    throw new Error(`Unsupported subscription period=${period}`);
  }
  return count === '1' ? `a ${unit}` : `every ${count} ${unit}s`;
}

export const billing: Billing = {
  async getOffer() {
    const { formattedPrice, period } =
      await StoreBilling.getOffer(PREMIUM_PRODUCT_ID);
    return {
      storeName: getStoreName(),
      priceText: `${formattedPrice} ${formatPeriod(period)}`,
    };
  },
  async purchase(userId) {
    const result = await StoreBilling.purchase(PREMIUM_PRODUCT_ID, userId);
    return result.status === 'purchased'
      ? { status: 'purchased', receipt: createReceipt(result) }
      : result;
  },
  async restore() {
    const purchase = await StoreBilling.restore(PREMIUM_PRODUCT_ID);
    return purchase ? createReceipt(purchase) : null;
  },
  watchPurchases(listener) {
    const reportPurchases = (): void => {
      StoreBilling.listUnfinishedPurchases(PREMIUM_PRODUCT_ID).then(
        purchases =>
          purchases.forEach(purchase => listener(createReceipt(purchase))),
        (error: unknown) => console.warn('Purchase query failed', error),
      );
    };
    const subscriptions = [
      StoreBilling.addListener('onPurchasesChanged', reportPurchases),
      // Google Play sends no event for a purchase that completed while the app was disconnected.
      AppState.addEventListener(
        'change',
        state => state === 'active' && reportPurchases(),
      ),
    ];
    reportPurchases();
    return () => subscriptions.forEach(subscription => subscription.remove());
  },
  async finishPurchase({ purchaseToken }) {
    const transactionId = transactionIdByToken.get(purchaseToken);
    if (transactionId) {
      await StoreBilling.finishTransaction(transactionId);
    }
  },
};
