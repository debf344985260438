import type { AuthSession } from '@inkfield/core';
import { baseApi } from './baseApi';

const authApi = baseApi.injectEndpoints({
  endpoints: build => ({
    signUp: build.mutation<
      AuthSession,
      { email: string; password: string; displayName: string }
    >({
      query: data => ({ url: '/auth/signup', method: 'POST', data }),
    }),
    signInWithPassword: build.mutation<
      AuthSession,
      { email: string; password: string }
    >({
      query: data => ({ url: '/auth/login', method: 'POST', data }),
    }),
    requestCode: build.mutation<null, { email: string }>({
      query: data => ({ url: '/auth/code/request', method: 'POST', data }),
    }),
    verifyCode: build.mutation<AuthSession, { email: string; code: string }>({
      query: data => ({ url: '/auth/code/verify', method: 'POST', data }),
      invalidatesTags: ['Account'],
    }),
  }),
});

export const {
  useSignUpMutation,
  useSignInWithPasswordMutation,
  useRequestCodeMutation,
  useVerifyCodeMutation,
} = authApi;
