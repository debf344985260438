import type { Receipt } from '@inkfield/core';

export interface Billing {
  restore(): Promise<Receipt | null>;
}
