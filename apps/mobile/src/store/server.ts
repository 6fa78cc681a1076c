import type { CallOptions, Page, Route, RouteInput, Topic } from '@freight-match/core';
import {
  createApi,
  defaultSerializeQueryArgs,
  type BaseQueryFn,
} from '@reduxjs/toolkit/query/react';
import { client } from '../api/client';
import { failureOf, type Failure } from '../api/failure';
import { tokenStore } from '../platform/token-store';
import { connection } from './connection';
import { tokenRefused } from './session';

export interface Call {
  route: Route;
  input: { query?: unknown };
  options?: CallOptions;
}

/** Every read carries this tag beside its topics, to be fetched again after a spell offline. */
export const EVERYTHING = 'everything';

const baseQuery: BaseQueryFn<Call, unknown, Failure> = async (call, { dispatch }) => {
  const readToken = (): Promise<string | null> => tokenStore.read().catch(() => null);
  const tokenAtStart = readToken();
  try {
    const data = await client.call(call.route, call.input as RouteInput<Route>, call.options);
    dispatch(connection.actions.serverAnswered(true));
    return { data };
  } catch (cause) {
    const error = failureOf(cause);
    // One slow call does not prove that the server is gone, and its retry button must stay usable.
    if (error.kind !== 'timeout')
      dispatch(connection.actions.serverAnswered(error.kind === 'refused'));
    if (error.status === 401 && call.route.access !== 'public') {
      // A late answer to an earlier token must not end the session that replaced it.
      if ((await tokenAtStart) === (await readToken())) dispatch(tokenRefused());
    }
    return { error };
  }
};

export const cacheKey = (endpointName: string, { route, input }: Call): string =>
  defaultSerializeQueryArgs({
    endpointName: `${endpointName} ${route.path}`,
    queryArgs: input,
    endpointDefinition: {} as never,
  });

const tagsOf = ({ route }: Call): (Topic | typeof EVERYTHING)[] => [...route.topics, EVERYTHING];

export const server = createApi({
  reducerPath: 'server',
  baseQuery,
  tagTypes: [] as (Topic | typeof EVERYTHING)[],
  refetchOnMountOrArgChange: true,
  serializeQueryArgs: ({ endpointName, queryArgs }) => cacheKey(endpointName, queryArgs as Call),
  endpoints: (build) => ({
    read: build.query<unknown, Call>({
      query: (call) => call,
      providesTags: (_result, _error, call) => tagsOf(call),
    }),
    list: build.infiniteQuery<Page<unknown>, Call, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: { route, input }, pageParam }) => ({
        route,
        input: { ...input, query: { ...(input.query as object), cursor: pageParam ?? undefined } },
      }),
      providesTags: (_result, _error, call) => tagsOf(call),
    }),
    act: build.mutation<unknown, Call>({
      query: (call) => call,
      // Also after a failure: a refusal means that our copy is stale, and a lost reply may hide a change.
      invalidatesTags: (_result, _error, { route }) => route.topics,
    }),
  }),
});
