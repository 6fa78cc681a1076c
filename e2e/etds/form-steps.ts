import {
  codeListRoutes,
  DAY_MS,
  dayOf,
  etdsAccountRoutes,
  reportRoutes,
  type EtdsReport,
} from '@freight-match/core';
import { randomInt } from 'node:crypto';
import { expect, type Browser, type Person } from '../harness';

export const tomorrow = dayOf(Date.now() + DAY_MS);

/** Gives the carrier an account of their own at the stand-in, and returns its user name. */
export async function connect({ call }: Person) {
  const username = String(randomInt(1e8, 1e9));
  await call(etdsAccountRoutes.save, { body: { username, password: 'şifre' } });
  return username;
}

export async function saveReport(
  { call }: Person,
  vehicleId: string,
  startsAt = `${tomorrow}T12:00:00+03:00`,
): Promise<EtdsReport> {
  const { items: kinds } = await call(codeListRoutes.goodsKinds, {});
  return call(reportRoutes.save, {
    body: {
      vehicleId,
      driverIdNo: '12345678950',
      driverName: 'Hasan Yıldız',
      startsAt,
      endsAt: `${tomorrow}T18:00:00+03:00`,
      loads: [
        {
          sender: { name: 'Işık Tekstil A.Ş.', taxOrIdNo: '0012345672' },
          receiver: { name: 'Başkent Depo Ltd.', taxOrIdNo: '1234567890' },
          origin: { provinceCode: 41, district: 'Gebze' },
          destination: { provinceCode: 6, district: 'Çankaya' },
          goodsKindId: kinds[0]?.id,
          weightKg: 12_000,
          loadsAt: `${tomorrow}T13:00:00+03:00`,
        },
      ],
    },
  });
}

export async function pick({ byId }: Browser, field: string, name: string) {
  await byId(field).click();
  await byId('list-search').fill(name);
  await byId('list-entry-0').click();
}

export async function pickPlace({ byId }: Browser, field: string, typed: string) {
  await byId(field).click();
  await byId('end-search').fill(typed);
  // Enter does nothing until the rows are those of the typed text.
  await expect(async () => {
    await byId('end-search').press('Enter');
    await expect(byId('end-search')).toHaveCount(0, { timeout: 300 });
  }).toPass();
}

export async function fillLoad(browser: Browser, at: number, kind: string, from = 'gebze') {
  const field = (name: string) => browser.byId(`load-${at}-${name}`);
  await field('sender-name').fill('Işık Tekstil A.Ş.');
  await field('sender-number').fill('0012345672');
  await pickPlace(browser, `load-${at}-origin`, from);
  await field('receiver-name').fill('Başkent Depo Ltd.');
  await field('receiver-number').fill('1234567890');
  await pickPlace(browser, `load-${at}-destination`, '06 cankaya');
  await pick(browser, `load-${at}-goods-kind`, kind);
  await field('weight').fill('12 ton');
}
