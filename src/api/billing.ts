import type { StoreName } from '@inkfield/core';
import type { Offer } from '../platform/billing';
import type { AppServices } from '../platform/types';
import { baseApi } from './baseApi';
import { sendRequest } from './client';
import type { RequestResult } from './requestError';

interface CheckedOffer extends Offer {
  /** False if the server cannot verify this store's purchases; nobody must be charged then. */
  isAccepted: boolean;
}

async function fetchOffer({
  billing,
  serverUrl,
}: AppServices): Promise<RequestResult<CheckedOffer | null>> {
  const offer = await billing.getOffer();
  if (!offer) {
    return { data: null };
  }
  const { data, error } = await sendRequest<{ storeNames: StoreName[] }>(
    { serverUrl },
    { url: '/billing/stores' },
  );
  return error
    ? { error }
    : {
        data: {
          ...offer,
          isAccepted: data.storeNames.includes(offer.storeName),
        },
      };
}

const billingApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getOffer: build.query<CheckedOffer | null, void>({
      queryFn: (_input, { extra }) =>
        fetchOffer(extra as AppServices).catch((error: unknown) => {
          console.warn('Offer query failed', error);
          return {
            error: {
              code: 'unavailable',
              message:
                'The store could not be reached. Check your connection, and that you are signed in to the store.',
            },
          };
        }),
    }),
  }),
});

export const { useGetOfferQuery } = billingApi;
