import { SECOND_MS, sessionRoutes, type Topic, type User } from '@freight-match/core';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { io, type Socket } from 'socket.io-client';
import { serverUrl } from '../api/address';
import { tokenStore } from '../platform/token-store';
import { connectionDoubted } from './connection';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useQuery } from './reading';
import { EVERYTHING, server } from './server';
import { UserContext } from './session';
import { SocketContext } from './socket';
import { useAppDispatch, type Dispatch } from './state';

const RECONNECT_AFTER_MS = 2 * SECOND_MS;

function openSocket(dispatch: Dispatch): { socket: Socket; close: () => void } {
  const socket = io(serverUrl, {
    transports: ['websocket'],
    auth: (send) =>
      void tokenStore.read().then(
        (token) => send({ token }),
        () => send({}),
      ),
  });
  let retry: ReturnType<typeof setTimeout> | undefined;

  function onLost(): void {
    dispatch(connectionDoubted());
    if (socket.active) return;
    // The server turned us away, and socket.io gives up on that. Reading the user shows whether
    // the token died, which signs out, or was only replaced.
    dispatch(server.util.invalidateTags(['me']));
    retry = setTimeout(() => socket.connect(), RECONNECT_AFTER_MS);
  }

  socket
    // Whatever changed while there was no socket was not announced.
    .on('connect', () => dispatch(server.util.invalidateTags([EVERYTHING])))
    .on('changed', ({ topics }: { topics: Topic[] }) =>
      dispatch(server.util.invalidateTags(topics)),
    )
    .on('disconnect', onLost)
    .on('connect_error', onLost);

  function close(): void {
    clearTimeout(retry);
    socket.off().disconnect();
  }
  return { socket, close };
}

/** Gives screens the user and their socket, and keeps both current. */
export function UserProvider({
  user,
  children,
}: {
  user: User | null;
  children: ReactNode;
}): ReactElement {
  const dispatch = useAppDispatch();
  const [socket, setSocket] = useState<Socket | null>(null);
  const userId = user?.id;
  const role = user?.role;
  useQuery(sessionRoutes.me, user ? {} : skipToken);

  useEffect(() => {
    if (!userId) return;
    const opened = openSocket(dispatch);
    setSocket(opened.socket);
    return () => {
      opened.close();
      setSocket(null);
    };
  }, [dispatch, userId, role]);

  return (
    <UserContext value={user}>
      <SocketContext value={socket}>{children}</SocketContext>
    </UserContext>
  );
}
