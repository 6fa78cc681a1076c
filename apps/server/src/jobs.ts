import type { Logger } from 'pino';
import type { Host } from './services';

export interface Jobs {
  every: Host['every'];
  /** Until this is called, jobs run only through `run`. */
  start: () => void;
  /** Runs the named job or all of them, now, and passes on a failure. */
  run: (name?: string) => Promise<void>;
  onFailure: (listener: (name: string) => void) => void;
  stop: () => Promise<void>;
}

interface Entry {
  intervalMs: number;
  work: () => Promise<unknown>;
  /** Settles when the last run asked for has ended. */
  idle: Promise<unknown>;
  /** A run that has not begun yet, which every new request can share. */
  waiting?: Promise<unknown>;
}

function runNext(job: Entry): Promise<unknown> {
  if (job.waiting) return job.waiting;
  job.waiting = job.idle.then(() => {
    job.waiting = undefined;
    return job.work();
  });
  job.idle = job.waiting.catch(() => undefined);
  return job.waiting;
}

export function createJobs(log: Logger): Jobs {
  const jobs = new Map<string, Entry>();
  const failureListeners: ((name: string) => void)[] = [];
  let timers: NodeJS.Timeout[] | null = null;

  function wake(name: string): void {
    const job = jobs.get(name);
    if (!timers || !job || job.waiting) return;
    runNext(job).catch((err: unknown) => {
      log.error({ err, job: name }, 'job failed');
      for (const listener of failureListeners) listener(name);
    });
  }

  return {
    every: (name, intervalMs, work) => {
      if (jobs.has(name)) throw new Error(`Two jobs are named ${name}`);
      jobs.set(name, { intervalMs, work, idle: Promise.resolve() });
      return { wake: () => wake(name) };
    },
    start: () => {
      timers = [...jobs].map(([name, { intervalMs }]) => setInterval(wake, intervalMs, name));
      for (const name of jobs.keys()) wake(name);
    },
    run: async (name) => {
      if (name && !jobs.has(name)) throw new Error(`No job is named ${name}`);
      for (const [each, job] of jobs) if (!name || each === name) await runNext(job);
    },
    onFailure: (listener) => failureListeners.push(listener),
    stop: async () => {
      timers?.forEach(clearInterval);
      timers = null;
      await Promise.all([...jobs.values()].map((job) => job.idle));
    },
  };
}
