// Makes the backup that every later release must open: `npx tsx scripts/release-backup.ts`.
// Run it last before a release. It replaces the file of the same version.
import {
  addDays,
  dayOf,
  isReportUnderWay,
  passwordRoutes,
  reportRoutes,
  savedSearchRoutes,
  shareLinkRoutes,
} from '@freight-match/core';
import { randomUUID } from 'node:crypto';
import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { postTruck, towns } from '../apps/server/test/availability';
import { sendFix, underWay } from '../apps/server/test/journey';
import { at } from '../apps/server/test/market';
import { signUpAt, visit } from '../apps/server/test/person';
import { runFreight, spawnServer } from '../apps/server/test/process';
import { chapters, type Cast } from '../apps/server/test/tour';
import { startOutside } from '../apps/server/test/tour/outside';
import { reportingAShipment } from '../apps/server/test/tour/reporting';
import { version } from '../package.json';

const OWNER_EMAIL = 'owner@example.com';

/** What the tour undoes again: a followed trip, a search with its alert, a reset link, a retry's key. */
async function leaveThingsOpen(cast: Cast): Promise<void> {
  const { owner, carrier, as, now, pause } = cast;
  const { shipment } = await underWay(cast);
  await sendFix(cast, shipment.id);
  await owner.call(shareLinkRoutes.create, at(shipment), { idempotencyKey: randomUUID() });
  const date = addDays(dayOf(now()), 1);
  await owner.call(savedSearchRoutes.save, { body: { origin: towns.gebze, date } });
  await postTruck(carrier, { date });
  await as().call(passwordRoutes.requestReset, { body: { email: OWNER_EMAIL } });
  do await pause();
  while ((await carrier.call(reportRoutes.list)).items.some(isReportUnderWay));
}

async function useTheProduct(url: string, letters: Cast['letters']): Promise<void> {
  const cast: Cast = {
    owner: await signUpAt(url, 'cargo', { email: OWNER_EMAIL }),
    carrier: await signUpAt(url, 'carrier', { email: 'carrier@example.com' }),
    as: (token) => visit(url, token),
    now: () => new Date(),
    pause: () => sleep(500),
    letters,
  };
  for (const play of [...Object.values(chapters), reportingAShipment, leaveThingsOpen])
    await play(cast);
}

const outside = await startOutside();
const folder = mkdtempSync(join(tmpdir(), 'freight-release-'));
const [env, made] = [{ ...outside.env, DATA_DIR: folder }, join(folder, 'backup')];
try {
  const server = await spawnServer({ env });
  await useTheProduct(server.url, outside.letters).finally(server.stop);
  await runFreight(['backup', made], { env });
  copyFileSync(made, `apps/server/test/releases/${version}.jsonl.gz`);
} finally {
  rmSync(folder, { recursive: true });
  await outside.close();
}
