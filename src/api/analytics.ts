import type {
  Analytics,
  AnalyticsAnswer,
  AnswerFilter,
  DateRange,
  Page,
} from '@inkfield/core';
import { baseApi } from './baseApi';
import { getDeviceLocale } from './responses';

export interface AnalyticsQuery extends DateRange, AnswerFilter {
  templateId: string;
}

export type ChangeFilter = (changes: DateRange & AnswerFilter) => void;

export interface AnalyticsResult {
  analytics: Analytics;
  /** What `analytics` was requested with; the screen's filter may have changed since. */
  query: AnalyticsQuery;
}

interface AnswerListQuery extends AnalyticsQuery {
  questionId: string;
  firstPageSize: number;
}

const NEXT_PAGE_SIZE = 24;

export const ANSWER_LIST_TAG = {
  type: 'ResponseList',
  id: 'analyticsAnswers',
} as const;

export function getAnalyticsUrl(templateId: string): string {
  return `/analytics/${encodeURIComponent(templateId)}`;
}

const analyticsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getAnalytics: build.query<AnalyticsResult, AnalyticsQuery>({
      query: ({ templateId, ...filter }) => ({
        url: getAnalyticsUrl(templateId),
        params: { ...filter, timeZone: getDeviceLocale().timeZone },
      }),
      transformResponse: (analytics: Analytics, _meta, query) => ({
        analytics,
        query,
      }),
      providesTags: ['ResponseList'],
    }),
    listAnalyticsAnswers: build.infiniteQuery<
      Page<AnalyticsAnswer>,
      AnswerListQuery,
      string | null
    >({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page.nextCursor,
      },
      query: ({
        queryArg: { templateId, questionId, firstPageSize, ...filter },
        pageParam: cursor,
      }) => ({
        url: `${getAnalyticsUrl(templateId)}/questions/${questionId}/answers`,
        params: {
          ...filter,
          timeZone: getDeviceLocale().timeZone,
          cursor,
          limit: cursor ? NEXT_PAGE_SIZE : firstPageSize,
        },
      }),
      providesTags: [ANSWER_LIST_TAG],
    }),
  }),
});

export const { useGetAnalyticsQuery, useListAnalyticsAnswersInfiniteQuery } =
  analyticsApi;
