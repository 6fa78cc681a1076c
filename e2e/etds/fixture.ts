// The built server, connected over real SOAP to a stand-in that a test can make misbehave.
import type { StandIn } from '@freight-match/uetds';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startMinistry } from '../../apps/server/test/ministry';
import { fromBuild, spawnServer } from '../../apps/server/test/process';
import { test as base } from '../harness';

export const test = base.extend<
  { standIn: StandIn },
  { connected: { url: string; standIn: StandIn } }
>({
  locale: 'tr-TR',

  connected: [
    async ({ browserName }, use) => {
      const ministry = await startMinistry();
      const DATA_DIR = await mkdtemp(join(tmpdir(), `freight-etds-${browserName}-`));
      const env = { ...ministry.env, DATA_DIR, RATE_LIMIT_SCALE: '1000' };
      const { url, stop } = await spawnServer({ cli: fromBuild, env });
      await use({ url, standIn: ministry.standIn });
      await stop();
      await ministry.close();
      await rm(DATA_DIR, { recursive: true });
    },
    { scope: 'worker', timeout: 90_000 },
  ],

  server: [
    ({ connected: { url } }, use) =>
      use({ url, restart: () => Promise.reject(new Error('This server is not restarted.')) }),
    { scope: 'worker' },
  ],

  standIn: async ({ connected: { standIn } }, use) => {
    await use(standIn);
    standIn.clearSwitches();
  },
});
