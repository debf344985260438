import {
  APPLICATION_ID,
  PREMIUM_PRODUCT_ID,
  type StoreName,
} from '@inkfield/core';

export const STORES: Record<
  StoreName,
  { label: string; subscriptionsUrl: string }
> = {
  appStore: {
    label: 'App Store',
    subscriptionsUrl: 'https://apps.apple.com/account/subscriptions',
  },
  playStore: {
    label: 'Google Play',
    subscriptionsUrl: `https://play.google.com/store/account/subscriptions?sku=${PREMIUM_PRODUCT_ID}&package=${APPLICATION_ID}`,
  },
};
