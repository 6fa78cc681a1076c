import { codeListRoutes, HOUR_MS, reportRoutes } from '@freight-match/core';
import type { Person } from '../harness';
import { addVehicle } from '../loads/steps';

/** A report saved through the API, for a vehicle of its own that leaves in an hour. */
export async function saveReport(carrier: Person, sender = 'Işık Tekstil A.Ş.') {
  const { items: kinds } = await carrier.call(codeListRoutes.goodsKinds, {});
  return carrier.call(reportRoutes.save, {
    body: {
      vehicleId: (await addVehicle(carrier)).id,
      driverIdNo: '12345678950',
      startsAt: new Date(Date.now() + HOUR_MS).toISOString(),
      endsAt: new Date(Date.now() + 9 * HOUR_MS).toISOString(),
      loads: [
        {
          sender: { name: sender, taxOrIdNo: '0012345672' },
          receiver: { name: 'Başkent Depo Ltd.', taxOrIdNo: '1234567890' },
          origin: { provinceCode: 41, district: 'Gebze' },
          destination: { provinceCode: 6, district: 'Çankaya' },
          goodsKindId: kinds[0]?.id,
          weightKg: 12_000,
        },
      ],
    },
  });
}
