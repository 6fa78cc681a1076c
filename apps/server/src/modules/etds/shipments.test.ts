import {
  codeListRoutes,
  companyRoutes,
  etdsAccountRoutes,
  HOUR_MS,
  loadRoutes,
  notificationRoutes,
  offerRoutes,
  profileRoutes,
  reportAssistanceRoutes,
  reportRoutes,
  reportSheetRoutes,
  shipmentReportRoutes,
  shipmentRoutes,
  type RouteInput,
  type Shipment,
} from '@freight-match/core';
import { describe, expect, it } from 'vitest';
import { startReporting } from '../../../test/etds';
import { csvOf, gridOf, uploadOf } from '../../../test/sheets';
import { accountPurged } from '../accounts';

const OWNER_NUMBER = '10000000214';
const RECIPIENT_NUMBER = '1234567890';

type LoadChanges = Partial<RouteInput<typeof loadRoutes.post>['body']>;

async function startMarketplace({ automatic = true, usualDriver = true } = {}) {
  const reporting = await startReporting({ logLevel: 'debug' });
  const { server } = reporting;
  const carrier = await reporting.addCarrier();
  const owner = await server.signUp('cargo', {
    companyName: 'Yılmaz Gıda',
    taxOrIdNo: OWNER_NUMBER,
  });
  await carrier.call(etdsAccountRoutes.setAutomatic, { body: { automatic } });
  if (usualDriver)
    await carrier.call(etdsAccountRoutes.saveCrew, {
      params: { id: carrier.vehicleId },
      body: { driverIdNo: '12345678950', trailerPlate: '41 DRS 41' },
    });

  async function assign(changes: LoadChanges = {}, poster = owner): Promise<Shipment> {
    const load = await poster.call(loadRoutes.post, {
      body: {
        origin: server.services.geo.findDistrict(41, 'Gebze')!,
        destination: server.services.geo.findDistrict(6, 'Çankaya')!,
        pickupFrom: server.clock.in(0),
        pickupTo: server.clock.in(2 * HOUR_MS),
        loadType: 'partial',
        weightKg: 4000,
        description: 'Paletli un',
        vehicleType: 'truck',
        recipient: { name: 'Başkent Fırın', taxOrIdNo: RECIPIENT_NUMBER },
        goodsKindId: carrier.load().goodsKindId,
        ...changes,
      },
    });
    const offer = await carrier.call(offerRoutes.make, {
      params: load,
      body: { vehicleId: carrier.vehicleId, priceTry: 9000 },
    });
    return poster.call(offerRoutes.accept, { params: offer });
  }
  async function addColleague() {
    const colleague = await server.signUp('cargo', { taxOrIdNo: '10000000146' });
    const { invitation } = await owner.call(companyRoutes.invite);
    await colleague.call(companyRoutes.join, { body: { code: invitation!.code } });
    return colleague;
  }
  const enterCode = ({ id, loadingCode = '' }: Shipment) =>
    carrier.call(shipmentRoutes.enterLoadingCode, { params: { id }, body: { code: loadingCode } });
  const stateOf = ({ id }: Shipment) => carrier.call(shipmentReportRoutes.get, { params: { id } });
  return { ...reporting, carrier, owner, addColleague, assign, enterCode, stateOf };
}

describe('automatic reporting', () => {
  it('files a shipment at its loading code, once, with nothing typed', async () => {
    const { assign, enterCode, stateOf, send, filed } = await startMarketplace();
    const shipment = await assign();
    await enterCode(shipment);
    await enterCode(shipment);
    await send();
    expect((await stateOf(shipment)).report).toMatchObject({
      status: 'accepted',
      source: 'shipment',
      shipmentId: shipment.id,
    });
    expect(filed()).toMatchObject([
      {
        fields: { plaka2: '41DRS41', sofor1TCNo: '12345678950', baslangicSaati: '09:00' },
        loads: [
          {
            fields: {
              gonderenUnvan: 'Yılmaz Gıda',
              gonderenVergiNo: OWNER_NUMBER,
              aliciVergiNo: RECIPIENT_NUMBER,
              yukMiktari: '4000',
            },
          },
        ],
      },
    ]);
  });

  it("names the team's founder as the sender of a colleague's load", async () => {
    const { server, owner, addColleague, assign, enterCode, send, filed } =
      await startMarketplace();
    const colleague = await addColleague();
    await enterCode(await assign({}, colleague));
    await send();
    expect(filed()[0]?.loads).toMatchObject([
      { fields: { gonderenUnvan: 'Yılmaz Gıda', gonderenVergiNo: OWNER_NUMBER } },
    ]);
    const stored = server.db.selectFrom('etdsReports').select('payload');
    expect((await stored.executeTakeFirstOrThrow()).payload.loads).toMatchObject([
      { sender: { suppliedBy: owner.id }, receiver: { suppliedBy: colleague.id } },
    ]);
  });

  it('starts the trip no earlier than its report, however long ago it was loaded', async () => {
    const { server, carrier, assign, enterCode } = await startMarketplace({ automatic: false });
    const shipment = await assign();
    await enterCode(shipment);
    server.clock.advance(HOUR_MS);
    const { report } = await carrier.call(shipmentReportRoutes.file, {
      params: shipment,
      body: {},
    });
    expect(report?.payload.startsAt).toBe(server.clock.in(0));
  });

  it.each([
    ['leaves the trip as it is when the truck leaves soon after loading', 0.5, '01/03/2027', 1],
    ['moves the end of the trip when the truck leaves the next morning', 22, '02/03/2027', 2],
  ])('%s', async (_, hours, day, attempts) => {
    const { server, carrier, assign, enterCode, stateOf, send, filed } = await startMarketplace();
    const shipment = await assign();
    await enterCode(shipment);
    await send();
    server.clock.advance(hours * HOUR_MS);
    await carrier.call(shipmentRoutes.start, { params: shipment });
    await send();
    expect((await stateOf(shipment)).report).toMatchObject({ status: 'accepted', attempts });
    expect(filed()).toMatchObject([
      {
        fields: { baslangicTarihi: '01/03/2027', bitisTarihi: day },
        loads: [{ fields: { bosaltmaTarihi: day } }],
      },
    ]);
  });

  it('tells the carrier of each load that cannot be sent, also when it joins a trip', async () => {
    const { carrier, assign, enterCode } = await startMarketplace();
    await carrier.call(etdsAccountRoutes.remove);
    for (const shipment of [await assign(), await assign()]) await enterCode(shipment);
    const { items } = await carrier.call(notificationRoutes.list);
    expect(items.filter(({ type }) => type === 'report_delayed')).toHaveLength(2);
  });

  it('no longer names the parties once the shipment is cancelled', async () => {
    const { owner, assign, stateOf } = await startMarketplace();
    const shipment = await assign();
    await owner.call(shipmentRoutes.cancel, { params: shipment });
    expect(JSON.stringify(await stateOf(shipment))).not.toMatch(/Yılmaz|Başkent|Paletli|•/);
  });

  it('refuses an edit that was made before another load joined the trip', async () => {
    const { carrier, assign, enterCode, stateOf } = await startMarketplace();
    const [first, second] = [await assign(), await assign()];
    await enterCode(first);
    const seen = (await stateOf(first)).report!;
    await enterCode(second);
    const edit = (revision?: number) => ({ params: seen, body: { ...seen.payload, revision } });

    for (const revision of [seen.revision, undefined])
      expect(await carrier.refused(reportRoutes.edit, edit(revision))).toMatchObject({
        status: 409,
        code: 'report_changed',
      });
    const latest = await carrier.reread(seen);
    expect(latest.payload.loads).toHaveLength(2);

    await carrier.call(reportRoutes.edit, edit(latest.revision));
    expect((await stateOf(second)).report).toBeNull();
  });

  it('puts the partial loads of a run on one trip, each with its own loading time', async () => {
    const { server, assign, enterCode, send, filed } = await startMarketplace();
    const [first, second] = [await assign(), await assign({ weightKg: 2500 })];
    await enterCode(first);
    await send();
    server.clock.advance(HOUR_MS);
    await enterCode(second);
    await send();
    expect(filed()).toMatchObject([
      {
        loads: [
          { fields: { yuklemeSaati: '09:00' } },
          { fields: { yuklemeSaati: '10:00', yukMiktari: '2500' } },
        ],
      },
    ]);
  });

  it.each([
    ['joins the trip that is under way', 1, [2]],
    ['starts a trip of its own once the first has run its time', 12, [1, 1]],
  ])('a partial load that was planned for later %s', async (_, hours, loadsByTrip) => {
    const { server, assign, enterCode, send, filed } = await startMarketplace();
    await enterCode(await assign());
    const later = await assign({ pickupTo: server.clock.in(24 * HOUR_MS) });
    server.clock.advance(hours * HOUR_MS);
    await enterCode(later);
    await send();
    expect(filed().map(({ loads }) => loads.length)).toEqual(loadsByTrip);
  });

  it('starts one trip for two loads whose codes are entered at once', async () => {
    const { assign, enterCode, send, filed } = await startMarketplace();
    await Promise.all([await assign(), await assign()].map(enterCode));
    await send();
    expect(filed()).toMatchObject([{ loads: [{}, {}] }]);
  });

  it('files nothing while it is switched off', async () => {
    const { assign, enterCode, stateOf } = await startMarketplace({ automatic: false });
    const shipment = await assign();
    await enterCode(shipment);
    expect(await stateOf(shipment)).toMatchObject({ report: null, missing: [], automatic: false });
  });

  it('lets the goods load when details are missing, and asks for just those', async () => {
    const { carrier, assign, enterCode, stateOf, send, filed } = await startMarketplace({
      usualDriver: false,
    });
    const shipment = await assign({ recipient: { name: 'Başkent Fırın' } });
    expect((await enterCode(shipment)).status).toBe('loaded');
    expect((await stateOf(shipment)).missing).toEqual(['driverIdNo', 'receiverTaxOrIdNo']);
    expect((await carrier.call(notificationRoutes.list)).items[0]).toMatchObject({
      type: 'report_incomplete',
      shipmentId: shipment.id,
    });

    const some = { driverIdNo: '12345678950', rememberCrew: true };
    const refused = await carrier.refused(shipmentReportRoutes.file, {
      params: shipment,
      body: some,
    });
    expect(Object.keys(refused.fields ?? {})).toEqual(['receiverTaxOrIdNo']);
    const call = { params: shipment, body: { ...some, receiverTaxOrIdNo: '0012345672' } };
    await carrier.call(shipmentReportRoutes.file, call);
    await carrier.call(shipmentReportRoutes.file, call);
    await send();
    expect(filed()).toMatchObject([{ loads: [{ fields: { aliciVergiNo: '0012345672' } }] }]);
    expect((await carrier.call(etdsAccountRoutes.crews)).items).toMatchObject([
      { driverIdNo: '12345678950' },
    ]);
  });

  it('lists a shipment for as long as it is aboard with no live report', async () => {
    const { carrier, owner, assign, enterCode } = await startMarketplace({ usualDriver: false });
    const unreported = async () =>
      (await carrier.call(etdsAccountRoutes.get)).unreportedShipmentIds;
    const file = async (params: Shipment) => {
      const body = { driverIdNo: '12345678950' };
      return (await carrier.call(shipmentReportRoutes.file, { params, body })).report!;
    };
    const [first, second] = [await assign(), await assign()];
    await enterCode(first);
    expect(await unreported()).toEqual([first.id]);
    const report = await file(first);
    expect(await unreported()).toEqual([]);
    await carrier.call(reportRoutes.cancel, { params: report });
    expect(await unreported()).toEqual([first.id]);
    await carrier.call(reportRoutes.fileByHand, { params: await file(first) });

    await enterCode(second);
    for (const automatic of [false, true]) {
      await carrier.call(etdsAccountRoutes.setAutomatic, { body: { automatic } });
      expect(await unreported()).toEqual(automatic ? [second.id] : []);
    }
    await owner.call(shipmentRoutes.confirmDelivery, { params: second });
    expect(await unreported()).toEqual([]);
  });

  it('asks which food a perishable load is, as Report Load does', async () => {
    const { carrier, assign, enterCode, stateOf, send, filed } = await startMarketplace();
    const { goodsKinds, perishableKinds } = await carrier.call(codeListRoutes.all);
    const shipment = await assign({ goodsKindId: goodsKinds.find((kind) => kind.perishable)?.id });
    await enterCode(shipment);
    expect(await stateOf(shipment)).toMatchObject({ report: null, missing: ['perishableKindId'] });
    const body = { perishableKindId: perishableKinds[1]?.id };
    await carrier.call(shipmentReportRoutes.file, { params: shipment, body });
    await send();
    expect(filed()[0]?.loads[0]?.fields.bozulabilirGidaYukCinsId).toBe('402');
  });

  it('takes a cancelled shipment off its trip, and cancels a trip that is left empty', async () => {
    const { carrier, owner, assign, send, filed } = await startMarketplace();
    const shipments = [await assign(), await assign()];
    for (const params of shipments)
      await carrier.call(shipmentReportRoutes.file, { params, body: {} });
    const loadCounts = [];
    for (const params of shipments) {
      await send();
      loadCounts.push(filed()[0]?.loads.length);
      await owner.call(shipmentRoutes.cancel, { params });
    }
    await send();
    expect([loadCounts, filed()]).toEqual([[2, 1], []]);
  });
});

describe('a marketplace load that was typed or imported too', () => {
  const itsOwn = { sender: { name: 'Yılmaz', taxOrIdNo: OWNER_NUMBER }, weightKg: 4000 };

  it('is not filed again by its loading code, and the rest of the run joins its trip', async () => {
    const { carrier, assign, enterCode, stateOf, send, filed } = await startMarketplace();
    const [shipment, second] = [await assign(), await assign({ weightKg: 2500 })];
    const typed = await carrier.save({ loads: [carrier.load(itsOwn)] });
    await send();
    await enterCode(shipment);
    expect((await stateOf(shipment)).report).toMatchObject({
      id: typed.id,
      status: 'accepted',
      shipmentId: shipment.id,
    });
    await enterCode(second);
    await send();
    expect(filed()).toMatchObject([{ loads: [{}, {}] }]);
  });

  it('is not filed after its carrier has filed it by hand', async () => {
    const { carrier, assign, enterCode, stateOf, send, filed } = await startMarketplace();
    const shipment = await assign();
    const typed = await carrier.save({ loads: [carrier.load(itsOwn)] });
    await carrier.call(reportRoutes.fileByHand, { params: typed });
    await enterCode(shipment);
    await send();
    expect((await stateOf(shipment)).report).toMatchObject({ id: typed.id, status: 'cancelled' });
    expect(filed()).toEqual([]);
  });

  it.each([
    ['another weight', { weightKg: 4200 }, 1],
    ['another sender', { sender: { name: 'Yılmaz', taxOrIdNo: '0012345672' } }, 1],
    ['another district', { origin: { provinceCode: 41, district: 'Dilovası' } }, 1],
    ['a start next morning', {}, 20],
  ])(
    'with %s is neither taken for it nor filed, until the carrier says',
    async (_, load, hours) => {
      const { server, carrier, assign, enterCode, stateOf } = await startMarketplace();
      const shipment = await assign();
      const typed = await carrier.save({
        startsAt: server.clock.in(hours * HOUR_MS),
        endsAt: server.clock.in((hours + 8) * HOUR_MS),
        loads: [carrier.load({ ...itsOwn, ...load })],
      });
      await enterCode(shipment);
      expect(await stateOf(shipment)).toMatchObject({
        report: null,
        lookalike: { report: { id: typed.id }, loadId: typed.payload.loads[0]?.id },
      });
      expect((await carrier.call(notificationRoutes.list)).items[0]).toMatchObject({
        shipmentId: shipment.id,
        text: { en: expect.stringContaining('whether it is the same load') },
      });
      expect(
        await carrier.refused(shipmentReportRoutes.file, { params: shipment, body: {} }),
      ).toMatchObject({ status: 409, code: 'maybe_reported' });
    },
  );

  it.each([
    ['the same load', true, 1],
    ['another load', false, 2],
  ])('is filed once when the carrier says that it is %s', async (_, isSame, trips) => {
    const { carrier, assign, enterCode, stateOf, send, filed } = await startMarketplace();
    const shipment = await assign();
    const typed = await carrier.save();
    await enterCode(shipment);
    const body = { sameAsLoadId: isSame ? typed.payload.loads[0]?.id : null };
    await carrier.call(shipmentReportRoutes.file, { params: shipment, body });
    await send();
    expect((await stateOf(shipment)).report?.status).toBe('accepted');
    expect(filed()).toMatchObject(Array(trips).fill({ loads: [{}] }));
  });

  it('is not sought among cancelled reports, other lanes and trips that are over', async () => {
    const { server, carrier, assign, enterCode, stateOf } = await startMarketplace();
    const load = carrier.load(itsOwn);
    await carrier.call(reportRoutes.cancel, { params: await carrier.save({ loads: [load] }) });
    await carrier.save({
      loads: [{ ...load, origin: load.destination, destination: load.origin }],
    });
    const earlier = { startsAt: server.clock.in(-9 * HOUR_MS), endsAt: server.clock.in(-HOUR_MS) };
    await carrier.save({ ...earlier, loads: [load] });
    const shipment = await assign();
    await enterCode(shipment);
    expect((await stateOf(shipment)).report?.source).toBe('shipment');
  });

  it('is not imported after its loading code has filed it', async () => {
    const { carrier, assign, enterCode, stateOf } = await startMarketplace();
    const shipment = await assign();
    await enterCode(shipment);
    const on = (day: string) => ({ 'Başlangıç tarihi': day, 'Bitiş tarihi': day });
    const plan = csvOf(gridOf(on('01.03.2027'), on('02.03.2027'), on('03.03.2027')));
    const { trips } = await carrier.call(reportSheetRoutes.preview, { body: uploadOf(plan) });
    expect(trips).toMatchObject([
      { rows: [3], verdict: 'new', warnings: ['shipment'] },
      { rows: [4], verdict: 'new', warnings: [] },
      { rows: [2], verdict: 'changed', report: { id: (await stateOf(shipment)).report?.id } },
    ]);
  });
});

describe('a report that names a shipment', () => {
  it("can name only the caller's own, in one live report at a time", async () => {
    const { carrier, addCarrier, assign } = await startMarketplace();
    const { id: shipmentId } = await assign();
    const rival = await addCarrier();
    const loads = [carrier.load({ shipmentId })];
    expect((await rival.refused(reportRoutes.save, { body: rival.trip({ loads }) })).status).toBe(
      404,
    );
    expect(
      (await rival.refused(shipmentReportRoutes.get, { params: { id: shipmentId } })).status,
    ).toBe(404);

    const first = await carrier.save({ loads });
    expect(
      (await carrier.refused(reportRoutes.save, { body: carrier.trip({ loads }) })).status,
    ).toBe(409);
    await carrier.call(reportRoutes.cancel, { params: first });
    expect((await carrier.save({ loads })).shipmentId).toBe(shipmentId);
  });

  it("never shows the other party's numbers, and keeps them through an edit", async () => {
    const { server, carrier, standIn, assign, enterCode, stateOf, send, filed } =
      await startMarketplace();
    const shipment = await assign();
    const message = `${OWNER_NUMBER} / ${RECIPIENT_NUMBER} hatalı`;
    standIn.setSwitches({ fault: 'refuse_load', times: 1, message });
    await enterCode(shipment);
    await send();
    const state = await stateOf(shipment);
    const report = state.report!;
    expect(report.error).toBe('10•••••••14 / 12••••••90 hatalı');
    const { vehicleId, startsAt, endsAt } = report.payload;
    const shown = [
      state,
      await carrier.call(reportAssistanceRoutes.remembered),
      await carrier.call(notificationRoutes.list),
      await carrier.call(reportRoutes.list),
      await carrier.call(reportAssistanceRoutes.duplicates, {
        query: { vehicleId, startsAt, endsAt },
      }),
      await (await carrier.call(reportSheetRoutes.export, { query: { format: 'csv' } })).text(),
      server.logs,
    ];
    expect(JSON.stringify(shown)).not.toMatch(new RegExp(`${OWNER_NUMBER}|${RECIPIENT_NUMBER}`));
    expect((await carrier.call(reportRoutes.list, { query: { q: OWNER_NUMBER } })).items).toEqual(
      [],
    );

    await carrier.call(reportRoutes.edit, { params: report, body: report.payload });
    await send();
    expect(filed()[0]?.loads).toMatchObject([{ fields: { gonderenVergiNo: OWNER_NUMBER } }]);

    standIn.setSwitches({ fault: 'reject', operation: 'seferRaporuV3', message });
    expect((await carrier.refused(reportRoutes.pdf, { params: report })).message).toContain(
      report.error,
    );
  });

  it("takes a number that the cargo owner has corrected, but not their successor's", async () => {
    const { carrier, owner, addColleague, assign, enterCode, stateOf, send, filed } =
      await startMarketplace();
    const shipment = await assign();
    await enterCode(shipment);
    await send();
    const numberAfterEdit = async () => {
      const report = (await stateOf(shipment)).report!;
      await carrier.call(reportRoutes.edit, { params: report, body: report.payload });
      await send();
      return filed()[0]?.loads[0]?.fields.gonderenVergiNo;
    };

    await owner.call(profileRoutes.update, { body: { taxOrIdNo: '0012345672' } });
    expect(await numberAfterEdit()).toBe('0012345672');
    await addColleague();
    await owner.call(companyRoutes.leave);
    expect(await numberAfterEdit()).toBe('0012345672');
  });

  it('loses a purged cargo owner, and goes altogether with its purged carrier', async () => {
    const { server, carrier, owner, assign, enterCode } = await startMarketplace();
    await enterCode(await assign());
    const purge = (userId: string, role: 'cargo' | 'carrier') =>
      server.services.transact((tx) =>
        tx.emit(accountPurged, { userId, role, companyId: null, lastMember: false }),
      );
    const stored = () =>
      Promise.all(
        (['etdsReports', 'etdsAccounts', 'etdsCrews'] as const).map((table) =>
          server.db.selectFrom(table).selectAll().execute(),
        ),
      );

    await purge(owner.id, 'cargo');
    expect(JSON.stringify(await stored())).not.toMatch(
      new RegExp(`${OWNER_NUMBER}|${RECIPIENT_NUMBER}|Yılmaz|yilmaz`),
    );
    expect((await carrier.call(reportRoutes.list)).items[0]?.payload.loads[0]?.sender.name).toBe(
      'Silinmiş kullanıcı',
    );
    await purge(carrier.id, 'carrier');
    expect((await stored()).flat()).toEqual([]);
  });
});
