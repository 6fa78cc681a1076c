import {
  addDays,
  availabilityRoutes,
  epochMs,
  greatCircleKm,
  HOUR_MS,
  istanbulTime,
  MINUTE_MS,
  offerRoutes,
  pointText,
  RefusedError,
  roundPoint,
  shipmentRoutes,
  vehicleSearchRoutes,
  type FoundVehicle,
  type Load,
  type Vehicle,
  type VehicleOrder,
  type VehicleResults,
} from '@freight-match/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startServer, type Person, type TestServer } from '../../../test';
import {
  addTruck,
  deliver,
  findVehicles,
  offerOf,
  postCargo,
  TOMORROW,
  towns,
} from '../../../test/availability';
import {
  bruteForce,
  endsAtDelivery,
  type Asked,
  type Booked,
  type World,
} from '../../../test/brute-force-search';

const VEHICLES = 16;

const oneOf = fc.constantFrom;
const maybe = <Value>(value: fc.Arbitrary<Value>) => fc.option(value, { nil: undefined, freq: 2 });
const index = (length: number) => fc.noBias(fc.nat(length - 1));
const pickup = oneOf(towns.gebze, towns.tuzla, towns.izmit, towns.fatih);
const drop = oneOf(towns.bolu, towns.ankara, towns.edirne, towns.izmir);
const type = oneOf('truck' as const, 'truck', 'truck', 'lorry');
const choice = oneOf('both' as const, 'both', 'full', 'partial');
const tonnes = oneOf(2000, 4000, 6000, 8000, 12_000);
const bodies = oneOf<('tenteli' | 'frigo' | 'tanker')[]>(
  [],
  [],
  [],
  ['frigo'],
  ['tenteli', 'tanker'],
);

const vehicles = fc.record({
  type,
  capacityKg: oneOf(12_000, 24_000, 24_000),
  body: oneOf('tenteli' as const, 'frigo', null),
  volumeM3: oneOf(60, null),
});

const cargo = fc.record({
  origin: pickup,
  destination: drop,
  day: index(3),
  extraDays: oneOf(0, 0, 1),
  hour: oneOf('03:00', '10:00', '13:00', '22:00'),
  loadType: oneOf('partial' as const, 'partial', 'full'),
  weightKg: tonnes,
  volumeM3: maybe(oneOf(10, 35)),
});
type Drawn<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

const post = fc.record({
  step: fc.constant('post' as const),
  vehicle: index(VEHICLES),
  areaCenter: oneOf(towns.gebze, towns.tuzla, towns.izmit, towns.fatih, towns.bolu),
  radiusKm: oneOf(10, 45, 100, 300),
  day: index(3),
  extraDays: index(3),
  loadType: choice,
  share: oneOf(1, 1, 0.5),
  freeVolumeM3: maybe(fc.constant(40)),
  destinationProvinceCodes: oneOf<number[]>([], [], [1], [6], [22, 35]),
});

const booking = fc.record({ step: fc.constant('book' as const), vehicle: index(VEHICLES), cargo });
const ending = fc.record({
  step: oneOf('cancel' as const, 'cancel', 'deliver', 'withdraw'),
  which: index(100),
});

const search = fc.record({
  pickup,
  drop: maybe(drop),
  day: index(4),
  loadType: choice,
  weightKg: maybe(tonnes),
  volumeM3: maybe(oneOf(10, 35)),
  vehicleType: maybe(type),
  bodies,
  maxDistanceKm: oneOf(undefined, undefined, 20, 60),
  order: oneOf<VehicleOrder>('nearest', 'capacity', 'newest'),
  limit: oneOf(1, 3, 20),
});

const many = <Value>(value: fc.Arbitrary<Value>, length: number) =>
  fc.array(value, { minLength: length, maxLength: length });

const scenario = fc.record({
  vehicles: many(vehicles, VEHICLES),
  steps: many(fc.oneof(post, post, post, booking, booking, booking, ending), 80),
  loads: many(fc.tuple(cargo, type, bodies), 8),
  searches: many(search, 30),
  // By the later of these, some bookings are overdue.
  hoursLater: oneOf(0, 34),
});

const daysFrom = (day: number, extraDays = 0) =>
  Array.from({ length: extraDays + 1 }, (_, at) => addDays(TOMORROW, day + at));

const loadOf = ({ day, extraDays, hour, ...rest }: Drawn<typeof cargo>) => ({
  ...rest,
  pickupFrom: istanbulTime(addDays(TOMORROW, day), '01:00').toISOString(),
  pickupTo: istanbulTime(addDays(TOMORROW, day + extraDays), hour).toISOString(),
});

const spanOf = ({ pickupTo, durationMin }: Load): [number, number] => [
  epochMs(pickupTo),
  epochMs(pickupTo) + durationMin * MINUTE_MS,
];

/** A post on taken days and an offer that does not fit are refused, and so never happened. */
function refusedAsUnfit(error: unknown): undefined {
  if (!(error instanceof RefusedError && [409, 422].includes(error.status))) throw error;
}

interface Market extends World {
  server: TestServer;
  owner: Person;
  carrier: Person;
  fleet: Vehicle[];
  bookings: (Booked & { id: string })[];
}

async function end(market: Market, { step, which }: Drawn<typeof ending>) {
  const takeOne = <Item>(items: Item[]) => items.splice(which % (items.length || 1), 1);
  if (step === 'withdraw') {
    for (const { id } of takeOne(market.posts))
      await market.carrier.call(availabilityRoutes.withdraw, { params: { id } });
    return;
  }
  for (const booked of takeOne(market.bookings))
    if (step === 'cancel')
      await market.owner.call(shipmentRoutes.cancel, { params: { id: booked.id } });
    else {
      await deliver(market, booked);
      market.posts = market.posts.filter((made) => !endsAtDelivery(made, booked));
    }
}

async function play(market: Market, step: Drawn<typeof scenario>['steps'][number]) {
  const { server, owner, carrier, fleet, posts, bookings } = market;
  server.clock.advance(MINUTE_MS);
  const at = server.clock.now().getTime();
  if ('which' in step) return end(market, step);

  const vehicle = fleet[step.vehicle]!;
  if (step.step === 'book') {
    const load = await postCargo(owner, { ...loadOf(step.cargo), vehicleType: vehicle.type });
    const offer = await carrier
      .call(offerRoutes.make, offerOf(load, vehicle.id))
      .catch(refusedAsUnfit);
    if (!offer) return;
    const { id } = await owner.call(offerRoutes.accept, { params: { id: offer.id } });
    const [from, until] = spanOf(load);
    const { loadType, weightKg: kg, volumeM3: m3 = 0, destination: drop } = step.cargo;
    bookings.push({ id, vehicleId: vehicle.id, loadType, kg, m3, at, from, until, drop });
    return;
  }

  const days = daysFrom(step.day, step.extraDays);
  const kg = vehicle.capacityKg * step.share;
  const body = {
    ...step,
    vehicleId: vehicle.id,
    date: days[0]!,
    dateTo: days.at(-1),
    freeCapacityKg: kg,
  };
  const made = await carrier.call(availabilityRoutes.post, { body }).catch(refusedAsUnfit);
  if (made)
    posts.push({
      id: made.id,
      vehicle,
      centre: roundPoint(step.areaCenter),
      radiusKm: step.radiusKm,
      days,
      takes: step.loadType,
      kg,
      m3: step.freeVolumeM3,
      destinations: step.destinationProvinceCodes,
      at,
    });
}

const sortKeys: Record<VehicleOrder, (found: FoundVehicle) => number> = {
  nearest: (found) => found.distanceKm,
  capacity: (found) => -found.freeCapacityKg,
  newest: (found) => -epochMs(found.postedAt),
};

async function expectAgreement(
  world: World,
  asked: Asked,
  order: VehicleOrder,
  pageAt: (cursor?: string) => Promise<VehicleResults>,
): Promise<FoundVehicle[]> {
  let page = await pageAt();
  const found = [...page.items];
  while (page.nextCursor) found.push(...(page = await pageAt(page.nextCursor)).items);

  const byId = (a: { id: string }, b: { id: string }) => a.id.localeCompare(b.id);
  expect(found.toSorted(byId)).toMatchObject(bruteForce(world, asked).sort(byId));
  for (const { id, distanceKm } of found) {
    const { centre } = world.posts.find((made) => made.id === id)!;
    expect(distanceKm).toBeCloseTo(greatCircleKm(asked.pickup, centre), 1);
  }
  const keys = found.map(sortKeys[order]);
  expect(keys).toEqual(keys.toSorted((a, b) => a - b));
  return found;
}

test('search agrees with a brute-force statement of the rules', { timeout: 300_000 }, async () => {
  const seen = { matches: 0, reduced: 0, offers: 0 };
  const property = fc.asyncProperty(scenario, async (drawn) => {
    const server = await startServer({ config: { rateLimitScale: 1000 } });
    const [owner, carrier] = [await server.signUp('cargo'), await server.signUp('carrier')];
    const fleet = await Promise.all(drawn.vehicles.map((details) => addTruck(carrier, details)));
    const { geo } = server.services;
    const market: Market = { server, owner, carrier, fleet, geo, now: 0, posts: [], bookings: [] };
    for (const step of drawn.steps) await play(market, step);

    market.now = server.clock.now().getTime();
    for (const [details, vehicleType, bodies] of drawn.loads) {
      const load = await postCargo(owner, { ...loadOf(details), vehicleType, bodies });
      const days = daysFrom(details.day, details.extraDays);
      const ends = { pickup: details.origin, drop: details.destination };
      const asked = { ...details, ...ends, vehicleType, bodies, days, span: spanOf(load) };
      const found = await expectAgreement(market, asked, 'nearest', (cursor) =>
        owner.call(vehicleSearchRoutes.forLoad, {
          params: { id: load.id },
          query: { cursor, limit: 3 },
        }),
      );
      for (const { vehicleId } of found) {
        const offer = await carrier.call(offerRoutes.make, offerOf(load, vehicleId));
        await carrier.call(offerRoutes.withdraw, { params: { id: offer.id } });
        seen.offers += 1;
      }
    }

    server.clock.advance(drawn.hoursLater * HOUR_MS);
    market.now = server.clock.now().getTime();
    for (const each of drawn.searches) {
      const { pickup, drop, day, ...filters } = each;
      const query = {
        ...filters,
        lat: pickup.lat,
        lng: pickup.lng,
        date: addDays(TOMORROW, day),
        to: drop && pointText(drop),
      };
      const found = await expectAgreement(
        market,
        { ...each, days: daysFrom(day) },
        each.order,
        (cursor) => findVehicles(owner, { ...query, cursor }),
      );
      seen.matches += found.length;
      seen.reduced += found.filter(
        ({ id, freeCapacityKg }) =>
          freeCapacityKg < market.posts.find((made) => made.id === id)!.kg,
      ).length;
    }
    await server.close();
  });
  await fc.assert(property, { seed: 2027, numRuns: 8, unbiased: true, endOnFailure: true });

  // Agreement on empty results would prove nothing.
  expect(seen.matches).toBeGreaterThan(200);
  expect(seen.reduced).toBeGreaterThan(15);
  expect(seen.offers).toBeGreaterThan(30);
});
