// Makes the backup that every later release must open: `npx tsx scripts/release-backup.ts`.
// Run it last before a release. It replaces the file of the same version.
import { availabilityRoutes, dayOf, photoRoutes, shareLinkRoutes } from '@freight-match/core';
import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { delivered, GEBZE, offered, sendFix, underWay } from '../apps/server/test/journey';
import { signUpAt } from '../apps/server/test/person';
import { runFreight, spawnServer } from '../apps/server/test/process';
import { version } from '../package.json';

async function useTheProduct(url: string): Promise<void> {
  const owner = await signUpAt(url, 'cargo', { email: 'owner@example.com' });
  const carrier = await signUpAt(url, 'carrier', { email: 'carrier@example.com' });
  const parties = { owner, carrier, now: () => new Date() };

  await delivered(parties);
  const { shipment } = await underWay(parties);
  await sendFix(parties, shipment.id);
  await owner.call(shareLinkRoutes.create, { params: { id: shipment.id } });

  const { vehicle } = await offered(parties);
  await carrier.call(availabilityRoutes.post, {
    body: {
      vehicleId: vehicle.id,
      areaCenter: GEBZE,
      radiusKm: 50,
      date: dayOf(Date.now()),
      freeCapacityKg: 24_000,
      loadType: 'both',
    },
  });

  const photo = sharp({ create: { width: 64, height: 48, channels: 3, background: 'teal' } });
  const form = new FormData();
  form.set('file', new Blob([new Uint8Array(await photo.jpeg().toBuffer())]), 'load.jpg');
  await owner.call(photoRoutes.upload, { body: form });
}

const folder = mkdtempSync(join(tmpdir(), 'freight-release-'));
const [env, made] = [{ DATA_DIR: folder }, join(folder, 'backup')];
try {
  const server = await spawnServer({ env });
  await useTheProduct(server.url).finally(server.stop);
  await runFreight(['backup', made], { env });
  copyFileSync(made, `apps/server/test/releases/${version}.jsonl.gz`);
} finally {
  rmSync(folder, { recursive: true });
}
