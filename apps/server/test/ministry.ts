import { startStandIn, type StandIn } from '@freight-match/uetds';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const MADE_UP_DISTRICTS = 'province_code,district_code,district\n41,9001,Gebze\n6,9002,Çankaya\n';

export interface Ministry {
  standIn: StandIn;
  /** The settings that connect a server process to it. */
  env: Record<string, string>;
  close: () => Promise<void>;
}

export async function startMinistry(): Promise<Ministry> {
  const standIn = await startStandIn({});
  const folder = mkdtempSync(join(tmpdir(), 'freight-ministry-'));
  const districts = join(folder, 'districts.csv');
  writeFileSync(districts, MADE_UP_DISTRICTS);
  return {
    standIn,
    env: { UETDS_URL: standIn.url, UETDS_DISTRICTS_FILE: districts },
    close: () => standIn.close().finally(() => rmSync(folder, { recursive: true })),
  };
}
