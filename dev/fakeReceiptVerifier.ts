import {
  createInvalidReceiptError,
  type ReceiptVerifier,
  type StoreVerifier,
} from '../server/src/adapters/receiptVerifier';
import type { Clock } from '../server/src/context';
import { addMilliseconds, DAY_MS } from '../server/src/utils/time';

const ACTIVE_TOKEN_PREFIX = 'fake-active-';

/** Treats a `purchaseToken` that starts with `fake-active-` as a subscription that always has 30 days left. */
export function createFakeReceiptVerifier(clock: Clock): ReceiptVerifier {
  const verifier: StoreVerifier = {
    getSubscriptionId(purchaseToken) {
      if (!purchaseToken.startsWith(ACTIVE_TOKEN_PREFIX)) {
        throw createInvalidReceiptError(
          new Error(`purchaseToken must start with ${ACTIVE_TOKEN_PREFIX}`),
        );
      }
      return purchaseToken;
    },
    fetchStatus: () =>
      Promise.resolve({
        expiresAt: addMilliseconds(clock.now(), 30 * DAY_MS),
        isRenewing: true,
      }),
  };
  return { appStore: verifier, playStore: verifier };
}
