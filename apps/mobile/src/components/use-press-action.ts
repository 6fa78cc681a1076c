import type { Route, RouteInput } from '@freight-match/core';
import { useAction } from '../store';
import { confirm, type Question } from '../ui';

export interface PressAction<R extends Route, Asked = Question> {
  route: R;
  input: RouteInput<R>;
  /** Asked first. */
  question?: Asked;
  onDone?: () => void;
}

/** For a control whose whole job is one call to the server. */
export function usePressAction<R extends Route>({
  route,
  input,
  question,
  onDone,
}: PressAction<R>): { press: () => Promise<void>; isBusy: boolean } {
  const { run, isBusy } = useAction(route);

  async function press(): Promise<void> {
    if (question && !(await confirm(question))) return;
    if ((await run(input)).ok) onDone?.();
  }

  return { press, isBusy };
}
