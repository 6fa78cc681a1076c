// Plays the tour on a test server, to learn its calls.
import type { Route } from '@freight-match/core';
import { startStandIn } from '@freight-match/uetds';
import { setTimeout as sleep } from 'node:timers/promises';
import { chapters, type Caller, type Cast } from '.';
import type { Config } from '../../src/config';
import { createQueue } from '../../src/modules/etds/queue';
import { startMailbox } from '../accounts';
import { visit } from '../person';
import { startServer, type TestServer } from '../server';

/** A call that the server would accept. */
export interface Example {
  token?: string;
  input: { params?: unknown; query?: unknown; body?: unknown };
}

export interface Rehearsal {
  server: TestServer;
  /** The first call of each route, with which chapter made it. */
  examples: Map<Route, Example & { chapter: string }>;
  /** Plays up to the first call of this route, and gives that call unmade. */
  leadUpTo: (route: Route) => Promise<Example>;
  close: () => Promise<void>;
}

export async function rehearse(config: Partial<Config> = {}): Promise<Rehearsal> {
  const standIn = await startStandIn({ clock: () => server.clock.now() });
  const mailbox = await startMailbox();
  const server: TestServer = await startServer({
    config: { rateLimitScale: 1000, uetdsUrl: standIn.url, smtpUrl: mailbox.url, ...config },
  });
  const [owner, carrier] = [await server.signUp('cargo'), await server.signUp('carrier')];
  const queue = createQueue(server.services);

  function castWith(beforeCall: (route: Route, example: Example) => unknown): Cast {
    const as = (token?: string): Caller => ({
      call: async (route, ...rest) => {
        await beforeCall(route, { token, input: rest[0] ?? {} });
        return visit(server.url, token).call(route, ...rest);
      },
    });
    return {
      as,
      owner: as(owner.token),
      carrier: as(carrier.token),
      now: server.clock.now,
      pause: () => Promise.all([queue.dispatch().then(queue.idle), sleep(10)]),
      letters: mailbox.letters,
    };
  }

  const examples: Rehearsal['examples'] = new Map();
  for (const [chapter, play] of Object.entries(chapters))
    await play(
      castWith(
        (route, example) => examples.has(route) || examples.set(route, { ...example, chapter }),
      ),
    );

  return {
    server,
    examples,
    leadUpTo: (wanted) =>
      new Promise((resolve, reject) => {
        const play = chapters[examples.get(wanted)?.chapter ?? ''];
        if (!play) throw new Error(`Add ${wanted.method} ${wanted.path} to test/tour`);
        // The chapter is left waiting at that call for good.
        const stop = (route: Route, example: Example) =>
          route === wanted && new Promise(() => resolve(example));
        play(castWith(stop)).catch(reject);
      }),
    close: async () => {
      await server.close();
      await Promise.all([standIn.close(), mailbox.close()]);
    },
  };
}
