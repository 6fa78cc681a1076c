import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type CSSProperties, type ReactNode } from 'react';

/**
 * A browser drops the focus when its screen is covered or closed. This gives it to the screen that
 * comes into view: to its start when new, and to the control last used on coming back.
 */
export function FocusKeeper({ children }: { children: ReactNode }): ReactNode {
  const screen = useRef<HTMLDivElement>(null);
  const lastUsed = useRef<HTMLElement>(null);
  const isInView = useIsFocused();

  useEffect(() => {
    if (!isInView || screen.current?.contains(document.activeElement)) return;
    const target = lastUsed.current?.isConnected ? lastUsed.current : screen.current;
    target?.focus({ preventScroll: true });
  }, [isInView]);

  return (
    <div
      ref={screen}
      tabIndex={-1}
      style={frame}
      onFocus={({ currentTarget, target }) => {
        // React also passes up the events of a dialog, which lies elsewhere in the page.
        if (currentTarget.contains(target)) lastUsed.current = target;
      }}
    >
      {children}
    </div>
  );
}

const frame: CSSProperties = {
  display: 'flex',
  flexDirection: 'column',
  flex: 1,
  minHeight: 0,
  outline: 'none',
};
