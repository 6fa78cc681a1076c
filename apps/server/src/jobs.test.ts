import { HOUR_MS } from '@freight-match/core';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createJobs } from './jobs';
import { createLog } from './log';

const silent = createLog('silent', { write: () => undefined });

test('waking a running job many times makes it run once more, afterwards', async () => {
  const jobs = createJobs(silent);
  const finishers: (() => void)[] = [];
  const job = jobs.every(
    'slow',
    HOUR_MS,
    () => new Promise<void>((finish) => finishers.push(finish)),
  );
  jobs.start();
  await nextTurn();

  for (let times = 0; times < 5; times++) job.wake();
  await nextTurn();
  expect(finishers).toHaveLength(1);

  finishers[0]!();
  await nextTurn();
  finishers[1]!();
  await jobs.stop();
  expect(finishers).toHaveLength(2);
});

test('a job that fails is reported and runs again', async () => {
  const jobs = createJobs(silent);
  const failures: string[] = [];
  const job = jobs.every('failing', HOUR_MS, () => Promise.reject(new Error('no')));
  jobs.onFailure((name) => failures.push(name));
  jobs.start();
  await nextTurn();
  job.wake();
  await nextTurn();
  await jobs.stop();
  expect(failures).toEqual(['failing', 'failing']);
});
