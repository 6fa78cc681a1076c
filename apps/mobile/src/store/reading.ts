import type { Page, Route, RouteInput, RouteResult, Topic } from '@freight-match/core';
import { skipToken, type SkipToken } from '@reduxjs/toolkit/query/react';
import { useCallback, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type * as z from 'zod';
import { isFinal, type Failure } from '../api/failure';
import { useOnline } from './connection';
import { isGone, type SavedAnswers } from './saved';
import { cacheKey, server, type Call } from './server';

export interface ReadOptions {
  pollMs?: number;
  /** Go on showing the last input's answer until the new one arrives, as while typing a search. */
  keepPrevious?: boolean;
}

interface ReadState {
  error: Failure | undefined;
  /** There is nothing to show yet. */
  isLoading: boolean;
  isFetching: boolean;
  refetch: () => void;
}

export interface Query<Data> extends ReadState {
  data: Data | undefined;
}

export interface List<Item, FirstPage = Page<Item>> extends ReadState {
  items: Item[];
  /** For what a list sends beside its items. */
  firstPage: FirstPage | undefined;
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
}

type ListRoute = Route & { response: z.ZodType<Page<unknown>> };

interface Fetched<Data> {
  data?: Data;
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

const callOf = (route: Route, input: object | SkipToken): Call | SkipToken =>
  input === skipToken ? skipToken : { route, input };

/** What the server sent, or else its saved copy while the server cannot be asked. */
function useShown<Data>(
  endpoint: 'read' | 'list',
  call: Call | SkipToken,
  fetched: Fetched<Data>,
  { keepPrevious }: ReadOptions,
): Query<Data> {
  const online = useOnline();
  const key = call === skipToken ? null : cacheKey(endpoint, call);
  const failure = fetched.error as Failure | undefined;
  const isCutOff = !online || (failure !== undefined && !isFinal(failure));
  const copy = useSelector(({ saved }: { saved: SavedAnswers }) =>
    key && isCutOff ? (saved[key] as Data | undefined) : undefined,
  );
  const previous = keepPrevious && fetched.isFetching ? fetched.data : undefined;
  const data = failure && isGone(failure) ? undefined : (fetched.currentData ?? copy ?? previous);

  const { isFetching, refetch: fetchAgain } = fetched;
  const refetch = useCallback(() => {
    if (key) fetchAgain();
  }, [key, fetchAgain]);

  return {
    data,
    error: isFetching ? undefined : failure,
    isLoading: isFetching && data === undefined,
    isFetching,
    refetch,
  };
}

/** Reads a route, and reads it again whenever one of its topics changes. */
export function useQuery<R extends Route>(
  route: R,
  input: RouteInput<R> | SkipToken,
  options: ReadOptions = {},
): Query<RouteResult<R>> {
  const call = callOf(route, input);
  const fetched = server.useReadQuery(call, { pollingInterval: options.pollMs });
  return useShown('read', call, fetched, options) as Query<RouteResult<R>>;
}

/** As `useQuery`, for a route that answers in pages. */
export function useList<R extends ListRoute>(
  route: R,
  input: RouteInput<R> | SkipToken,
  options: ReadOptions = {},
): List<RouteResult<R>['items'][number], RouteResult<R>> {
  const call = callOf(route, input);
  const fetched = server.useListInfiniteQuery(call, { pollingInterval: options.pollMs });
  const { data, ...state } = useShown('list', call, fetched, options);
  const { hasNextPage, isFetching, fetchNextPage } = fetched;
  const pages = data?.pages as RouteResult<R>[] | undefined;

  return {
    ...state,
    items: useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]),
    firstPage: pages?.[0],
    hasMore: hasNextPage,
    isLoadingMore: fetched.isFetchingNextPage,
    loadMore: useCallback(() => {
      if (hasNextPage && !isFetching) void fetchNextPage();
    }, [hasNextPage, isFetching, fetchNextPage]),
  };
}

/** Makes every screen that shows one of the topics read it again. */
export function useRefresh(): (...topics: Topic[]) => void {
  const dispatch = useDispatch();
  return useCallback((...topics) => void dispatch(server.util.invalidateTags(topics)), [dispatch]);
}
