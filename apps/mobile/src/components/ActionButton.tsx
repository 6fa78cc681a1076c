import type { Route } from '@freight-match/core';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../ui';
import { usePressAction, type PressAction } from './use-press-action';

type ActionButtonProps<R extends Route> = Omit<ButtonProps, 'onPress' | 'busy'> &
  PressAction<R, { title: string; message: string; confirmLabel?: string }>;

/**
 * A button whose whole job is one call to the server. The answer to its question is worded and
 * coloured like the button, unless the question says otherwise.
 */
export function ActionButton<R extends Route>(props: ActionButtonProps<R>): ReactNode {
  const { route, input, question: asked, onDone, ...button } = props;
  const answer = { confirmLabel: button.label, danger: button.variant === 'danger' };
  const question = asked && { ...answer, ...asked };
  const { press, isBusy } = usePressAction({ route, input, question, onDone });
  return <Button needsConnection {...button} busy={isBusy} onPress={press} />;
}
