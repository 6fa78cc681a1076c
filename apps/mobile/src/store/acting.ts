import type { Route, RouteInput, RouteResult } from '@freight-match/core';
import { nanoid } from '@reduxjs/toolkit';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { toast } from '../ui/toast';
import type { Failure, Outcome } from '../api/failure';
import { server } from './server';

export interface ActionOptions {
  /** Gets the server's field errors. What it has no field for is shown in a toast. */
  form?: { showErrors: (fields: Record<string, string>) => boolean };
  /** The caller shows `error` itself, so there is no toast. */
  silent?: boolean;
  timeoutMs?: number;
}

export interface Action<R extends Route> {
  /** Never rejects. */
  run: (input: RouteInput<R>) => Promise<Outcome<RouteResult<R>>>;
  isBusy: boolean;
  error: Failure | undefined;
}

function report(failure: Failure, { form, silent }: ActionOptions): void {
  if (failure.fields && form?.showErrors(failure.fields)) return;
  const [firstField] = Object.values(failure.fields ?? {});
  if (!silent) toast.error(firstField ?? failure.message);
}

/** Calls a route that changes something, then refreshes its topics. */
export function useAction<R extends Route>(route: R, options: ActionOptions = {}): Action<R> {
  const [send, { isLoading, error }] = server.useActMutation();
  const latest = useRef(options);
  useLayoutEffect(() => {
    latest.current = options;
  });

  // An input keeps its key until it succeeds, so a retry creates nothing twice. A refusal does not
  // show that an earlier try came to nothing: it may only say "too fast".
  const unsettled = useRef(new Map<unknown, string>());

  const run = useCallback(
    async (input: RouteInput<R>): Promise<Outcome<RouteResult<R>>> => {
      const body: unknown = input.body;
      const identity = body instanceof FormData ? body : JSON.stringify(input);
      const key = unsettled.current.get(identity) ?? nanoid();
      unsettled.current.set(identity, key);

      const { timeoutMs } = latest.current;
      const idempotencyKey = route.creates ? key : undefined;
      const reply = await send({ route, input, options: { idempotencyKey, timeoutMs } });
      const failure = reply.error as Failure | undefined;
      if (!failure) {
        unsettled.current.delete(identity);
        return { ok: true, data: reply.data as RouteResult<R> };
      }
      report(failure, latest.current);
      return { ok: false, error: failure };
    },
    [route, send],
  );

  return { run, isBusy: isLoading, error: error as Failure | undefined };
}
