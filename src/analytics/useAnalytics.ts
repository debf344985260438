import { useCallback } from 'react';
import {
  ANSWER_LIST_TAG,
  useGetAnalyticsQuery,
  type AnalyticsQuery,
  type AnalyticsResult,
} from '../api/analytics';
import { baseApi } from '../api/baseApi';
import type { QueryResult } from '../components/QueryBoundary';
import { useRefetchOnFocus } from '../navigation/useRefetchOnFocus';
import { useAppDispatch } from '../store/hooks';

interface AnalyticsState extends QueryResult<AnalyticsResult> {
  /** True while `data` is that of the previous filter. */
  isStale: boolean;
  /** Refreshes the figures and the answers listed under them. */
  refetch: () => Promise<unknown>;
}

export function useAnalytics(query: AnalyticsQuery): AnalyticsState {
  const dispatch = useAppDispatch();
  const {
    data,
    currentData,
    error,
    isFetching,
    refetch: refetchFigures,
  } = useGetAnalyticsQuery(query);
  const refetch = useCallback(() => {
    dispatch(baseApi.util.invalidateTags([ANSWER_LIST_TAG]));
    return refetchFigures();
  }, [dispatch, refetchFigures]);
  useRefetchOnFocus({ refetch });

  // The previous figures keep the scroll position while a filter loads, but must not outlast its failure.
  const isStale =
    !currentData &&
    isFetching &&
    !error &&
    data?.query.templateId === query.templateId;
  return {
    data: isStale ? data : currentData,
    error,
    isFetching,
    isStale,
    refetch,
  };
}
