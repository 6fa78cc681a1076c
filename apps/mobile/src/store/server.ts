import {
  session as sessionReply,
  type CallOptions,
  type Page,
  type Route,
  type RouteInput,
  type Session,
  type Topic,
} from '@freight-match/core';
import {
  createApi,
  defaultSerializeQueryArgs,
  type BaseQueryFn,
} from '@reduxjs/toolkit/query/react';
import { client } from '../api/client';
import { failureOf, type Failure } from '../api/failure';
import { tokenStore } from '../platform/token-store';
import { connectionDoubted } from './connection';
import { tokenRefused } from './session';

export interface Call {
  route: Route;
  input: { query?: unknown };
  options?: CallOptions;
}

/** Every read carries this tag beside its topics, to be fetched again after a spell offline. */
export const EVERYTHING = 'everything';

const baseQuery: BaseQueryFn<Call, unknown, Failure> = async (call, { dispatch }) => {
  const { route, input, options } = call;
  const tokenAtStart = tokenStore.read().catch(() => null);
  try {
    const data = await client.call(route, input as RouteInput<Route>, options);
    if (route.response === sessionReply) await tokenStore.write((data as Session).token);
    return { data };
  } catch (cause) {
    const error = failureOf(cause);
    if (error.kind !== 'refused') dispatch(connectionDoubted());
    if (error.status === 401 && route.access !== 'public')
      dispatch(tokenRefused(await tokenAtStart));
    return { error };
  }
};

export const cacheKey = (endpointName: string, { route, input }: Call): string =>
  defaultSerializeQueryArgs({
    endpointName: `${endpointName} ${route.path}`,
    queryArgs: input,
    endpointDefinition: {} as never,
  });

// A record, so that a new topic in core fails to compile until it is listed.
const everyTopic: Record<Topic, true> = {
  me: true,
  company: true,
  vehicles: true,
  loads: true,
  offers: true,
  shipments: true,
  tracking: true,
  availability: true,
  invites: true,
  searches: true,
  notifications: true,
  etds: true,
};

const tagsOf = ({ route }: Call): (Topic | typeof EVERYTHING)[] => [...route.topics, EVERYTHING];

export const server = createApi({
  reducerPath: 'server',
  baseQuery,
  tagTypes: [...(Object.keys(everyTopic) as Topic[]), EVERYTHING],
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
