import {
  getEffectivePlan,
  type Plan,
  type Receipt,
  type User,
} from '@inkfield/core';
import type { PickedImage } from '../platform/capture';
import { baseApi } from './baseApi';
import type { ApiRequest } from './client';

const accountQueryApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getAccount: build.query<User, void>({
      query: () => ({ url: '/account', isCached: true }),
      providesTags: ['Account'],
    }),
    // The answer depends on the session's token, which is therefore the cache key.
    getPasswordPolicy: build.query<
      { requiresCurrentPassword: boolean },
      string | undefined
    >({
      query: () => ({ url: '/account/password' }),
      providesTags: ['Account'],
      keepUnusedDataFor: 0,
    }),
  }),
});

export const accountApi = accountQueryApi.injectEndpoints({
  endpoints(build) {
    /** The reply replaces the loaded account at once; the refetch then updates the device's copy. */
    const defineAccountChange = <Input>(query: (input: Input) => ApiRequest) =>
      build.mutation<User, Input>({
        query,
        invalidatesTags: ['Account'],
        async onQueryStarted(_input, { dispatch, queryFulfilled }) {
          const reply = await queryFulfilled.catch(() => null);
          dispatch(
            accountQueryApi.util.updateQueryData(
              'getAccount',
              undefined,
              user => (reply?.data.id === user.id ? reply.data : user),
            ),
          );
        },
      });

    return {
      updateProfile: defineAccountChange((data: { displayName: string }) => ({
        url: '/account',
        method: 'PATCH',
        data,
      })),
      changePassword: defineAccountChange(
        (data: { currentPassword: string; newPassword: string }) => ({
          url: '/account/password',
          method: 'PUT',
          data,
        }),
      ),
      uploadLogo: defineAccountChange(({ part }: PickedImage) => {
        const data = new FormData();
        data.append('file', part);
        return {
          url: '/account/logo',
          method: 'PUT',
          headers: { 'Content-Type': 'multipart/form-data' },
          data,
        };
      }),
      removeLogo: defineAccountChange<void>(() => ({
        url: '/account/logo',
        method: 'DELETE',
      })),
      redeemReceipt: defineAccountChange((data: Receipt) => ({
        url: '/billing/receipts',
        method: 'POST',
        data,
      })),
      deleteAccount: build.mutation<null, void>({
        query: () => ({ url: '/account', method: 'DELETE' }),
      }),
    };
  },
});

export const {
  useGetAccountQuery,
  useGetPasswordPolicyQuery,
  useUpdateProfileMutation,
  useChangePasswordMutation,
  useUploadLogoMutation,
  useRemoveLogoMutation,
  useDeleteAccountMutation,
} = accountApi;

/** Returns the signed-in user's plan, or undefined until the account has loaded. */
export function usePlan(): Plan | undefined {
  const { data: user, fulfilledTimeStamp = 0 } = useGetAccountQuery();
  // The device's copy of the account may be older than `planRenewsAt`.
  return user && getEffectivePlan(user, new Date(fulfilledTimeStamp));
}
