// The built server, connected over real SOAP to a stand-in that a test can make misbehave.
import { startStandIn, type StandIn } from '@freight-match/uetds';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fromBuild, spawnServer } from '../../apps/server/test/process';
import { test as base } from '../harness';

const MADE_UP_DISTRICTS = 'province_code,district_code,district\n41,9001,Gebze\n6,9002,Çankaya\n';

export const test = base.extend<
  { standIn: StandIn },
  { connected: { url: string; standIn: StandIn } }
>({
  locale: 'tr-TR',

  connected: [
    async ({ browserName }, use) => {
      const standIn = await startStandIn({});
      const DATA_DIR = await mkdtemp(join(tmpdir(), `freight-etds-${browserName}-`));
      const UETDS_DISTRICTS_FILE = join(DATA_DIR, 'districts.csv');
      await writeFile(UETDS_DISTRICTS_FILE, MADE_UP_DISTRICTS);
      const env = {
        DATA_DIR,
        UETDS_DISTRICTS_FILE,
        RATE_LIMIT_SCALE: '1000',
        UETDS_URL: standIn.url,
      };
      const { url, stop } = await spawnServer({ cli: fromBuild, env });
      await use({ url, standIn });
      await stop();
      await standIn.close();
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
