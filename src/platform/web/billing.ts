import type { Billing } from '../billing';

export const billing: Billing = { restore: () => Promise.resolve(null) };
