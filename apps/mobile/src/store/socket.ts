import {
  createContext,
  use,
  useCallback,
  useEffect,
  useEffectEvent,
  useSyncExternalStore,
} from 'react';
import type { Socket } from 'socket.io-client';

export const SocketContext = createContext<Socket | null>(null);

/** The signed-in user's socket. It reconnects by itself, and rooms must then be joined again. */
export const useSocket = (): Socket | null => use(SocketContext);

export function useSocketConnected(): boolean {
  const socket = useSocket();
  const subscribe = useCallback(
    (onChange: () => void) => {
      socket?.on('connect', onChange).on('disconnect', onChange);
      return () => void socket?.off('connect', onChange).off('disconnect', onChange);
    },
    [socket],
  );
  return useSyncExternalStore(subscribe, () => socket?.connected ?? false);
}

export function useSocketEvent(name: string, listener: (payload: never) => void): void {
  const socket = useSocket();
  const onEvent = useEffectEvent(listener);
  useEffect(() => {
    const handle = (payload: unknown): void => onEvent(payload as never);
    socket?.on(name, handle);
    return () => void socket?.off(name, handle);
  }, [socket, name]);
}
