import { Server, type Socket } from 'socket.io';
import { isDatabaseUnavailable } from './db/errors';
import type { SessionStore } from './http/sessions';
import type { Audience, Caller, Host, Realtime, Services } from './services';

const MAX_MESSAGE_BYTES = 4096;

export function roomOf(to: Audience | { sessionId: string } | { room: string }): string {
  if ('room' in to) return to.room;
  if ('sessionId' in to) return `session:${to.sessionId}`;
  return 'userId' in to ? `user:${to.userId}` : `company:${to.companyId}`;
}

export function createSocketServer(): Server {
  // Long polling would need the balancer to pin each client to one process.
  return new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
  });
}

export const realtimeOver = (io: Server): Realtime => ({
  send: (to, event, payload) => io.to(roomOf(to)).emit(event, payload),
  emptyRoom: (room) => io.in(room).socketsLeave(room),
});

/** Lets in users who hold a valid token, and drops their sockets when it ends or changes. */
export function admitSockets(
  io: Server,
  sessions: SessionStore,
  { log }: Pick<Services, 'log'>,
): Host['onSocket'] {
  const listeners: Parameters<Host['onSocket']>[0][] = [];
  const callers = new WeakMap<Socket, Caller>();

  io.use((socket, next) => {
    sessions.authenticate(tokenOf(socket)).then(
      (caller) => {
        if (!caller?.role) return next(new Error('unauthenticated'));
        callers.set(socket, { ...caller, role: caller.role });
        next();
      },
      (err: unknown) => {
        if (!isDatabaseUnavailable(err)) log.error({ err }, 'a socket could not be admitted');
        // A refused client gives up, but one whose connection drops tries again.
        socket.conn.close();
      },
    );
  });

  io.on('connection', (socket) => {
    const caller = callers.get(socket);
    if (!caller) return;
    const { id: userId, companyId, sessionId } = caller;
    void socket.join(
      [{ userId }, { sessionId }, ...(companyId ? [{ companyId }] : [])].map(roomOf),
    );
    for (const listener of listeners) listener(socket, caller);
  });

  sessions.onChange(({ who, ended }) => {
    const { adapter, sockets } = io.sockets;
    for (const id of [...(adapter.rooms.get(roomOf(who)) ?? [])]) {
      const socket = sockets.get(id);
      if (ended) socket?.disconnect(true);
      else if (socket) reconnect(socket);
    }
  });

  return (listener) => listeners.push(listener);
}

function tokenOf({ handshake }: Socket): string {
  const token: unknown = handshake.auth.token;
  return typeof token === 'string' ? token : '';
}

/** Closing waits for what is already queued, so the socket first leaves every room. */
function reconnect(socket: Socket): void {
  for (const room of [...socket.rooms]) void socket.leave(room);
  socket.conn.close();
}
