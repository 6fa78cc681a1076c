import {
  notificationRoutes,
  offerRoutes,
  type CodeKind,
  type Load,
  type NotificationType,
  type Offer,
  type Shipment,
  type Vehicle,
} from '@freight-match/core';
import { addTruck, offerOf } from './availability';
import type { Person } from './person';
import { startServer, type TestServer } from './server';

export interface Market {
  server: TestServer;
  owner: Person;
  carrier: Person;
  /** The carrier's, of 24,000 kg. */
  truck: Vehicle;
}

export async function startMarket(): Promise<Market> {
  const server = await startServer({ config: { rateLimitScale: 1000 } });
  const [owner, carrier] = [await server.signUp('cargo'), await server.signUp('carrier')];
  return { server, owner, carrier, truck: await addTruck(carrier) };
}

export const at = ({ id }: { id: string }): { params: { id: string } } => ({ params: { id } });

/** An offer with this vehicle, or else with a new one. */
export async function bid(carrier: Person, load: Load, vehicle?: Vehicle): Promise<Offer> {
  return carrier.call(offerRoutes.make, offerOf(load, (vehicle ?? (await addTruck(carrier))).id));
}

export const codeOf = (shipment: Shipment, kind: CodeKind): string => shipment[`${kind}Code`]!;

export const wrongCode = (shipment: Shipment, kind: CodeKind): string =>
  codeOf(shipment, kind) === '000000' ? '000001' : '000000';

/** How many notifications of this type the person has. */
export async function told(person: Person, type: NotificationType): Promise<number> {
  const { items } = await person.call(notificationRoutes.list);
  return items.filter((entry) => entry.type === type).length;
}
