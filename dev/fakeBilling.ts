import type { Billing } from '../src/platform/billing';

export function createFakeBilling(): Billing {
  return { restore: () => Promise.resolve(null) };
}
