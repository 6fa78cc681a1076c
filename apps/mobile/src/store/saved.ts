import type { Route } from '@freight-match/core';
import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { Failure } from '../api/failure';
import { server } from './server';
import { session } from './session';

/** The last answer to each read by cache key, oldest first. Screens show it while offline. */
export type SavedAnswers = Record<string, unknown>;

const MAX_SAVED_ANSWERS = 100;

const { read, list } = server.endpoints;

// Place searches and the base map have no topic, and would crowd out the user's own records.
const isWorthSaving = (route: Route): boolean =>
  route.access !== 'public' && route.topics.length > 0;

const without = (answers: SavedAnswers, key: string): [string, unknown][] =>
  Object.entries(answers).filter(([other]) => other !== key);

export const saved = createSlice({
  name: 'saved',
  initialState: (): SavedAnswers => ({}),
  reducers: {
    restored: (_, { payload }: PayloadAction<SavedAnswers>) => payload,
  },
  extraReducers: (builder) => {
    builder
      .addCase(session.actions.ended, () => ({}))
      .addMatcher(isAnyOf(read.matchFulfilled, list.matchFulfilled), (answers, action) => {
        const { originalArgs, queryCacheKey } = action.meta.arg;
        if (!isWorthSaving(originalArgs.route)) return answers;
        const kept = without(answers, queryCacheKey).slice(1 - MAX_SAVED_ANSWERS);
        return Object.fromEntries([...kept, [queryCacheKey, action.payload]]);
      })
      .addMatcher(isAnyOf(read.matchRejected, list.matchRejected), (answers, action) => {
        const failure = action.payload;
        if (!failure || !isGone(failure)) return answers;
        return Object.fromEntries(without(answers, action.meta.arg.queryCacheKey));
      });
  },
});

/** The record is no longer this user's to see, so no copy of it may be shown. */
export const isGone = ({ status }: Pick<Failure, 'status'>): boolean =>
  status === 403 || status === 404;
