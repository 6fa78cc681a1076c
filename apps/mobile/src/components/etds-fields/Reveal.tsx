import { createContext, useContext, useImperativeHandle, useRef, type ReactNode } from 'react';
import type { RefCallBack } from 'react-hook-form';
import { View } from 'react-native';

/** A long form provides the way to scroll one of its parts into sight. */
export const ScrollTo = createContext<((part: View) => void) | null>(null);

/** A picker takes no focus, so the form scrolls to it when it holds the first error. */
export function Reveal({
  fieldRef,
  children,
}: {
  fieldRef: RefCallBack;
  children: ReactNode;
}): ReactNode {
  const scrollTo = useContext(ScrollTo);
  const view = useRef<View>(null);
  useImperativeHandle(fieldRef, () => ({ focus: () => view.current && scrollTo?.(view.current) }), [
    scrollTo,
  ]);
  return <View ref={view}>{children}</View>;
}
