import type { ReceiptVerifier } from '../server/src/adapters/receiptVerifier';
import type { Clock } from '../server/src/context';
import { ApiError } from '../server/src/errors';
import { addMilliseconds, DAY_MS } from '../server/src/utils/time';

export function createFakeReceiptVerifier(clock: Clock): ReceiptVerifier {
  return {
    verifyReceipt: ({ purchaseToken }) =>
      purchaseToken.startsWith('fake-active-')
        ? Promise.resolve({
            expiresAt: addMilliseconds(clock.now(), 30 * DAY_MS),
          })
        : Promise.reject(
            new ApiError(
              'invalid_receipt',
              'This purchase could not be verified.',
            ),
          ),
  };
}
