import { LIMITS, type Page } from '@inkfield/core';
import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import type { FillServices } from '../platform/types';
import { endSession, type SessionState } from '../store/sessionSlice';
import { sendRequest, type ApiRequest, type ServerAccess } from './client';
import { openDeviceCache } from './deviceCache';
import type { RequestError, RequestResult } from './requestError';

export interface QueryRequest extends ApiRequest {
  /** Keeps the reply on the device, keyed by `url` alone. The copy shows at once and is then refreshed. */
  isCached?: boolean;
  /** Follows `nextCursor`, and returns the items of all pages as one array. */
  includesAllPages?: boolean;
}

export interface QueryMeta {
  isFromDevice: boolean;
}

interface QueryState {
  session: SessionState;
  api: { queries: Record<string, { data?: unknown } | undefined> };
}

async function fetchAllPages(
  access: ServerAccess,
  request: ApiRequest,
): Promise<RequestResult<unknown[]>> {
  const items: unknown[] = [];
  let cursor: string | null = null;
  do {
    const params: object = {
      ...request.params,
      cursor,
      limit: LIMITS.maxPageSize,
    };
    const { data, error } = await sendRequest<Page<unknown>>(access, {
      ...request,
      params,
    });
    if (error) {
      return { error };
    }
    items.push(...data.items);
    cursor = data.nextCursor;
  } while (cursor);
  return { data: items };
}

export const baseQuery: BaseQueryFn<
  QueryRequest,
  unknown,
  RequestError,
  object,
  QueryMeta
> = async (
  { isCached, includesAllPages, ...request },
  { dispatch, getState, extra, queryCacheKey = '' },
) => {
  const { serverUrl, storage } = extra as FillServices;
  const readState = (): QueryState => getState() as QueryState;
  const session = readState().session.current;
  const cache = openDeviceCache(storage, session?.userId);

  if (isCached && readState().api.queries[queryCacheKey]?.data === undefined) {
    const data = await cache.readReply(request.url);
    if (data !== undefined) {
      return { data, meta: { isFromDevice: true } };
    }
  }

  const access = { serverUrl, token: session?.token };
  const result = await (includesAllPages
    ? fetchAllPages(access, request)
    : sendRequest(access, request));
  // A reply that arrives after sign-out must neither refill the cache nor end the next session.
  if (readState().session.current?.token !== session?.token) {
    return result;
  }
  const errorCode = result.error?.code;
  if (errorCode === 'unauthenticated' && session) {
    await dispatch<Promise<void>>(endSession({ isExpired: true }));
  } else if (isCached && !errorCode) {
    await cache.writeReply(request.url, result.data);
  } else if (
    isCached &&
    (errorCode === 'not_found' || errorCode === 'template_closed')
  ) {
    await cache.removeReply(request.url);
  }
  return result;
};
