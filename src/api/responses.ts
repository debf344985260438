import type {
  DisplayLocale,
  Page,
  RemoteFile,
  ResponseDetail,
  ResponseFilter,
  ResponseListItem,
  SecureLink,
} from '@inkfield/core';
import { baseApi } from './baseApi';
import { getTemplateUrl } from './templates';

export function getResponseUrl(id: string): string {
  return `/responses/${encodeURIComponent(id)}`;
}

export function getDeviceLocale(): Required<DisplayLocale> {
  const { locale, timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return { locale, timeZone };
}

export function isFilterActive({
  search,
  startDate,
  endDate,
}: ResponseFilter): boolean {
  return !!(search || startDate || endDate);
}

const responsesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listResponses: build.infiniteQuery<
      Page<ResponseListItem>,
      ResponseFilter & { templateId: string },
      string | null
    >({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page.nextCursor,
      },
      query: ({ queryArg: { templateId, ...filter }, pageParam: cursor }) => ({
        url: `${getTemplateUrl(templateId)}/responses`,
        params: { ...filter, timeZone: getDeviceLocale().timeZone, cursor },
        isCached: !cursor && !isFilterActive(filter),
      }),
      providesTags: ['ResponseList'],
    }),
    getResponse: build.query<ResponseDetail, string>({
      query: id => ({ url: getResponseUrl(id), isCached: true }),
      providesTags: (_result, _error, id) => [{ type: 'Response', id }],
    }),
    deleteResponse: build.mutation<null, string>({
      query: id => ({ url: getResponseUrl(id), method: 'DELETE' }),
      // Fetching the deleted response again removes it from the device cache.
      invalidatesTags: (_result, _error, id) => [
        'ResponseList',
        'TemplateList',
        'Template',
        { type: 'Response', id },
      ],
    }),
    createSecureLink: build.mutation<SecureLink, string>({
      query: id => ({
        url: `${getResponseUrl(id)}/secure-link`,
        method: 'POST',
        data: getDeviceLocale(),
      }),
      invalidatesTags: (_result, _error, id) => [{ type: 'Response', id }],
    }),
    revokeSecureLink: build.mutation<null, string>({
      query: secureToken => ({
        url: `/secure/${secureToken}/revoke`,
        method: 'POST',
      }),
      invalidatesTags: ['Response'],
    }),
    createDownloadLink: build.mutation<
      RemoteFile,
      { url: string; options?: object }
    >({
      query: ({ url, options }) => ({
        url,
        method: 'POST',
        data: { ...getDeviceLocale(), ...options },
      }),
    }),
  }),
});

export const {
  useListResponsesInfiniteQuery,
  useGetResponseQuery,
  useDeleteResponseMutation,
  useCreateSecureLinkMutation,
  useRevokeSecureLinkMutation,
  useCreateDownloadLinkMutation,
} = responsesApi;
