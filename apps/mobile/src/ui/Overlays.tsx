import type { ReactNode } from 'react';
import { ConfirmHost } from './confirm';
import { ToastHost } from './toast';

/** Where toasts and questions appear: once at the root, and again inside whatever covers it. */
export function Overlays(): ReactNode {
  return (
    <>
      <ConfirmHost />
      <ToastHost />
    </>
  );
}
