// A Redis and a way to PostgreSQL that a test can take away and give back.
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

export interface Service {
  url: string;
  stop: () => Promise<void>;
  /** Does nothing when it is running. */
  start: () => Promise<void>;
}

export interface Relay extends Service {
  /** The connections of this moment stay open and carry nothing more. New ones work. */
  silence: () => void;
}

const HERE = '127.0.0.1';

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, HERE);
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Needs `redis-server` on the path. */
export async function startRedis(): Promise<Service> {
  const port = await freePort();
  let child: ChildProcess | null = null;
  const redis: Service = {
    url: `redis://${HERE}:${port}`,
    start: () =>
      new Promise((resolve, reject) => {
        if (child) return resolve();
        child = spawn('redis-server', ['--port', String(port), '--bind', HERE, '--save', '']);
        child.once('error', reject).stdout?.on('data', (line: Buffer) => {
          if (line.includes('Ready to accept')) resolve();
        });
      }),
    stop: async () => {
      if (child?.kill('SIGKILL')) await once(child, 'exit');
      child = null;
    },
  };
  await redis.start();
  return redis;
}

/** Passes connections on to the database at this address. Stopping it cuts them all. */
export async function startRelay(databaseUrl: string): Promise<Relay> {
  const target = new URL(databaseUrl);
  const port = await freePort();
  const open = new Set<Socket>();
  const server = createServer({ noDelay: true }, (near) => {
    const far = connect({
      host: target.hostname,
      port: Number(target.port || 5432),
      noDelay: true,
    });
    for (const [from, to] of [
      [near, far],
      [far, near],
    ] as const) {
      open.add(from);
      from
        .on('error', () => to.destroy())
        .on('close', () => open.delete(from))
        .pipe(to);
    }
  });
  const relay: Relay = {
    silence: () => open.forEach((socket) => socket.unpipe()),
    url: Object.assign(new URL(databaseUrl), { host: `${HERE}:${port}` }).href,
    start: async () => {
      if (!server.listening) await once(server.listen(port, HERE), 'listening');
    },
    stop: async () => {
      for (const socket of open) socket.destroy();
      if (server.listening) await once(server.close(), 'close');
    },
  };
  await relay.start();
  return relay;
}
