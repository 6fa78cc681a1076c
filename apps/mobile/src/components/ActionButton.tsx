import type { Route, RouteInput } from '@freight-match/core';
import type { ReactNode } from 'react';
import { useAction } from '../store';
import { Button, confirm, type ButtonProps } from '../ui';

interface ActionButtonProps<R extends Route> extends Omit<ButtonProps, 'onPress' | 'busy'> {
  route: R;
  input: RouteInput<R>;
  /** Asked first. Its answer is worded and coloured like the button, unless it says otherwise. */
  question?: { title: string; message: string; confirmLabel?: string };
  onDone?: () => void;
}

/** A button whose whole job is one call to the server. */
export function ActionButton<R extends Route>(props: ActionButtonProps<R>): ReactNode {
  const { route, input, question, onDone, ...button } = props;
  const action = useAction(route);

  async function act(): Promise<void> {
    const answer = { confirmLabel: button.label, danger: button.variant === 'danger' };
    if (question && !(await confirm({ ...answer, ...question }))) return;
    if ((await action.run(input)).ok) onDone?.();
  }

  return <Button needsConnection {...button} busy={action.isBusy} onPress={act} />;
}
