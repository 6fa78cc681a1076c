import type { FastifyInstance } from 'fastify';
import { Server, type Socket } from 'socket.io';
import type { RedisLink } from './cluster/redis';
import { isDatabaseUnavailable } from './db/errors';
import type { SessionStore } from './http/sessions';
import type { Audience, Caller, Host, Realtime, Services } from './services';

const MAX_MESSAGE_BYTES = 4096;

export interface Sockets extends Realtime {
  onSocket: Host['onSocket'];
  count: () => number;
  /** Drops every connection. Unlike a disconnect, that makes each client come back by itself. */
  dropAll: () => void;
}

export function roomOf(to: Audience | { sessionId: string }): string {
  if ('sessionId' in to) return `session:${to.sessionId}`;
  return 'userId' in to ? `user:${to.userId}` : `company:${to.companyId}`;
}

function tokenOf({ handshake }: Socket): string {
  const token: unknown = handshake.auth.token;
  return typeof token === 'string' ? token : '';
}

/** Closing waits for what is already queued, so the socket first leaves every room. */
function drop(socket: Socket): void {
  for (const room of [...socket.rooms]) void socket.leave(room);
  socket.conn.close();
}

/** Lets in users who hold a valid token, and drops their sockets when it ends or changes. */
export function serveSockets(
  http: FastifyInstance,
  sessions: SessionStore,
  { log }: Pick<Services, 'log'>,
  redis?: RedisLink,
): Sockets {
  const io = new Server(http.server, {
    // Long polling would need the balancer to pin each client to one process.
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    ...(redis && { adapter: redis.adapter }),
  });
  const { adapter, sockets } = io.sockets;
  const listeners: Parameters<Host['onSocket']>[0][] = [];
  const callers = new WeakMap<Socket, Caller>();
  const dropAll = (): void => [...sockets.values()].forEach(drop);

  // A refused client gives up, but one whose connection drops polls and tries again. Without Redis
  // a socket would look alive and miss what happens on the other processes.
  io.use((socket, next) => {
    if (redis && !redis.isUp()) return void socket.conn.close();
    sessions.authenticate(tokenOf(socket)).then(
      (caller) => {
        if (!caller?.role) return next(new Error('unauthenticated'));
        callers.set(socket, { ...caller, role: caller.role });
        next();
      },
      (err: unknown) => {
        if (!isDatabaseUnavailable(err)) log.error({ err }, 'a socket could not be admitted');
        socket.conn.close();
      },
    );
  });
  redis?.onLost(dropAll);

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
    for (const id of [...(adapter.rooms.get(roomOf(who)) ?? [])]) {
      const socket = sockets.get(id);
      if (ended) socket?.disconnect(true);
      else if (socket) drop(socket);
    }
  });

  http.addHook('preClose', (done) => {
    io.engine.close();
    done();
  });

  return {
    dropAll,
    count: () => sockets.size,
    onSocket: (listener) => listeners.push(listener),
    send: (to, event, payload) => {
      const rooms = 'room' in to ? [to.room].flat() : [roomOf(to)];
      // To socket.io, no room means everyone. And a room with nobody in it need cost no encoding.
      const wanted = redis ? rooms : rooms.filter((room) => adapter.rooms.has(room));
      if (wanted.length > 0) io.to(wanted).emit(event, payload);
    },
    emptyRoom: (room) => {
      io.local.in(room).socketsLeave(room);
      if (redis) io.in(room).socketsLeave(room);
    },
  };
}
