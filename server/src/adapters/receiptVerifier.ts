import type { Receipt } from '@inkfield/core';

export interface VerifiedSubscription {
  expiresAt: Date;
}

export interface ReceiptVerifier {
  verifyReceipt(receipt: Receipt): Promise<VerifiedSubscription>;
}
