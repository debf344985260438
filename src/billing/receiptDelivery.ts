import type { Receipt, User } from '@inkfield/core';
import { receiptSchema } from '@inkfield/core/schemas';
import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import { accountApi } from '../api/account';
import type { KeyValueStorage } from '../platform/keyValueStorage';
import type { AppServices } from '../platform/types';
import type { SessionState } from '../store/sessionSlice';

export interface DeliveryResult {
  data?: User;
  error?: { code?: string; message?: string };
}

function getKeyPrefix(userId: string): string {
  return `receipt:1:${userId}:`;
}

export function reportDeliveryError(error: unknown): void {
  console.warn('Receipt delivery step failed', error);
}

export async function listStoredReceipts(
  storage: KeyValueStorage,
  userId: string,
): Promise<Receipt[]> {
  const keys = await storage.getAllKeys();
  const entries = await storage.getMany(
    keys.filter(key => key.startsWith(getKeyPrefix(userId))),
  );
  return Object.values(entries).flatMap(json =>
    json ? [receiptSchema.validateSync(JSON.parse(json))] : [],
  );
}

/** Sends `receipt` to the server, and keeps it on the device for `userId` until the server has taken it. */
export function deliverReceipt(
  userId: string,
  receipt: Receipt,
): ThunkAction<
  Promise<DeliveryResult>,
  { session: SessionState },
  AppServices,
  UnknownAction
> {
  return async (dispatch, getState, { storage, billing }) => {
    // The tokens of both stores end in a signature or in random characters.
    const key = getKeyPrefix(userId) + receipt.purchaseToken.slice(-32);
    await storage
      .setItem(key, JSON.stringify(receipt))
      .catch(reportDeliveryError);
    if (getState().session.current?.userId !== userId) {
      return { error: { code: 'unauthenticated' } };
    }
    const result = await dispatch(
      accountApi.endpoints.redeemReceipt.initiate(receipt, { track: false }),
    );
    // With `receipt_in_use`, the server has applied the receipt to the account that bought it.
    if (result.data || result.error.code === 'receipt_in_use') {
      await Promise.all([
        billing.finishPurchase?.(receipt),
        storage.removeItem(key),
      ]).catch(reportDeliveryError);
    }
    return result;
  };
}
