// Holds every kind of request, and the stand-in's replies to them, against the ministry's XSD.
import { createUetdsClient, fetchCodeLists, startStandIn } from '@freight-match/uetds';
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { operationName } from '../packages/uetds/src/operations';
import { accepted } from '../packages/uetds/src/outcome';
import {
  sampleCredentials as credentials,
  sampleLoad as load,
  sampleNow,
  sampleReason as reason,
  sampleTrip as trip,
} from '../packages/uetds/src/samples';
import { connect } from '../packages/uetds/src/transport';

const schema = resolve(import.meta.dirname, '../../shared/uetds/esyaservisi.xsd');
if (!existsSync(schema)) {
  console.log("uetds-schema: not run, because the ministry's XSD is absent");
  process.exit(0);
}

const seen = new Set<string>();
const messages = new Set<string>();
const standIn = await startStandIn({
  clock: () => sampleNow,
  onAnswer: ({ operation, request, reply }) => {
    seen.add(operation);
    messages.add(request).add(reply);
  },
});
const connection = { url: standIn.url, credentials };
const client = createUetdsClient(connection);
const send = connect(connection);

const loads = [
  load,
  { ...load, number: 'Y-2', goodsKindId: '211', perishableKindId: '401', goodsNote: 'Donuk' },
  {
    ...load,
    number: 'Y-3',
    goodsKindId: '301',
    dangerous: { unId: '120300', carriageMode: '2', exemption: 'YOK' },
  },
  { ...load, number: 'Y-4', goodsKindId: null, origin: { ...load.origin, districtCode: null } },
];

async function callEverything(): Promise<void> {
  await client.testAccount();
  await fetchCodeLists(connection);
  await client.licenceOf(trip.plate);
  await client.inspectionOf(trip.plate);
  await client.certificatesOf(trip.driverIdNo);
  await client.listTrips(trip.plate, trip.startsAt);
  await client.addTrip(trip);
  const seferId = standIn.trips()[0]?.id ?? assert.fail('The stand-in refused the trip');
  await client.addLoads(seferId, loads);
  const yukId = standIn.trips()[0]?.loads[0]?.id ?? assert.fail('The stand-in refused the load');
  await client.editTrip(seferId, { ...trip, trailerPlate: null, secondDriverIdNo: null });
  await client.editLoad(yukId, load);
  await client.listTrips(trip.plate, trip.startsAt);
  await client.tripPdf(seferId);
  await client.cancelLoad(yukId, reason);
  await client.loadDetail(yukId);
  await send('yukAktifEtV3', { yukId }, accepted);
  await client.cancelTrip(seferId, reason);
  await client.listLoads(seferId);
  await send('seferAktifEtV3', { seferId }, accepted);
}

await callEverything();
standIn.setSwitches({ account: credentials.username, noTrips: 'refusal' });
await client.listTrips('34XYZ99', trip.startsAt);
for (const operation of operationName.options) {
  standIn.setSwitches({ account: credentials.username, fault: 'reject', operation });
  await callEverything();
}
await standIn.close();

function problemsOf(envelope: string): string {
  const input = /<s:Body>(.*)<\/s:Body>/s.exec(envelope)?.[1];
  const lint = spawnSync('xmllint', ['--nonet', '--noout', '--schema', schema, '-'], {
    input,
    encoding: 'utf8',
  });
  if (lint.error)
    throw new Error('xmllint is needed (Debian: libxml2-utils)', { cause: lint.error });
  return lint.status === 0 ? '' : `${input}\n${lint.stderr}`;
}

assert.deepEqual([...seen].sort(), [...operationName.options].sort(), 'An operation was not tried');
assert.deepEqual([...messages].map(problemsOf).filter(Boolean), []);
const [first = ''] = messages;
assert.notEqual(problemsOf(first.replace(/<sifre>.*<\/sifre>/, '')), '', 'xmllint passes anything');
console.log(`uetds-schema: ${messages.size} messages of ${seen.size} operations are valid`);
