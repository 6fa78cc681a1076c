// Runs a real car's GPS trace through the spike filter, whole and as a phone would thin it.
import { screenSpike, thin, type Belief, type Fix } from '@freight-match/core';
import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';

const file = resolve(import.meta.dirname, '../../shared/reference/gps-car-trace.csv');
if (!existsSync(file)) {
  console.log('gps-trace: not run, because the trace is absent');
  process.exit(0);
}

const [, ...rows] = readFileSync(file, 'utf8').trim().split('\n');
const trace = rows.map((row): Fix => {
  const [at = '', lat, lng] = row.split(',');
  return { at: Date.parse(at), lat: Number(lat), lng: Number(lng), speedKmh: null, heading: null };
});
assert.ok(trace.length > 0, 'the trace is empty');

for (const [name, fixes] of Object.entries({ whole: trace, thinned: thin(trace, null) })) {
  let belief: Belief = { latest: null, doubted: [] };
  for (const fix of fixes) {
    const screening = screenSpike(belief, fix);
    assert.deepEqual(
      screening.believed,
      [fix],
      `lost the fix of ${new Date(fix.at).toISOString()}`,
    );
    belief = screening;
  }
  console.log(`gps-trace: ${name}, ${fixes.length} fixes and none lost`);
}
