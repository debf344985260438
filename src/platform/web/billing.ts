import type { Billing } from '../billing';

export const billing: Billing = {
  getOffer: () => Promise.resolve(null),
  purchase: () => Promise.reject(new Error('A browser has no app store')),
  restore: () => Promise.resolve(null),
};
