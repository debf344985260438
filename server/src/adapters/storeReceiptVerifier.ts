import type { Clock } from '../context';
import { ApiError } from '../errors';
import type { ReceiptVerifier } from './receiptVerifier';

export function createStoreReceiptVerifier(
  _environment: NodeJS.Dict<string>,
  _clock: Clock,
): ReceiptVerifier {
  return {
    verifyReceipt: () =>
      Promise.reject(
        new ApiError('invalid_receipt', 'Purchases are off on this server.'),
      ),
  };
}
