import { createApi } from '@reduxjs/toolkit/query/react';
import { baseQuery } from './baseQuery';

/** Each resource's module adds its endpoints with `injectEndpoints`. */
export const baseApi = createApi({
  baseQuery,
  tagTypes: [
    'Account',
    'TemplateList',
    'Template',
    'ResponseList',
    'Response',
    'Support',
  ],
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
