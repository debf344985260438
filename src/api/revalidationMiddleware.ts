import {
  isFulfilled,
  type Middleware,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {
  ApiEndpointQuery,
  EndpointDefinitions,
  QueryDefinition,
} from '@reduxjs/toolkit/query';
import { baseApi } from './baseApi';
import type { baseQuery, QueryMeta } from './baseQuery';

interface FulfilledQueryMeta {
  arg: { endpointName: string; originalArgs: unknown };
  baseQueryMeta?: QueryMeta;
}

type QueryEndpoint = ApiEndpointQuery<
  QueryDefinition<unknown, typeof baseQuery, string, unknown>,
  EndpointDefinitions
>;

/** Fetches a query again after it was answered from the device cache. */
export const revalidationMiddleware: Middleware<
  object,
  unknown,
  ThunkDispatch<unknown, unknown, UnknownAction>
> =
  ({ dispatch }) =>
  next =>
  action => {
    const result = next(action);
    if (isFulfilled(action)) {
      const { arg, baseQueryMeta } = action.meta as FulfilledQueryMeta;
      const endpoints: Record<string, QueryEndpoint> = baseApi.endpoints;
      const endpoint =
        baseQueryMeta?.isFromDevice && endpoints[arg.endpointName];
      if (endpoint) {
        void dispatch(
          endpoint.initiate(arg.originalArgs, {
            forceRefetch: true,
            subscribe: false,
          }),
        );
      }
    }
    return result;
  };
