import { getEffectivePlan, type Plan, type User } from '@inkfield/core';
import { baseApi } from './baseApi';

const accountApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getAccount: build.query<User, void>({
      query: () => ({ url: '/account', isCached: true }),
      providesTags: ['Account'],
    }),
  }),
});

export const { useGetAccountQuery } = accountApi;

/** Returns the signed-in user's plan, or undefined until the account has loaded. */
export function usePlan(): Plan | undefined {
  const { data: user } = useGetAccountQuery();
  return user && getEffectivePlan(user, new Date());
}
