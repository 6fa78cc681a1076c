// Holds our places against the ministry's district list: each must resolve to a code of its own.
import { createGeo } from '@freight-match/geo';
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { readDistricts } from '../apps/server/src/modules/etds/districts';

const DISTRICTS = 973;

const list = resolve(import.meta.dirname, '../../shared/uetds/mernis-districts.csv');
if (!existsSync(list)) {
  console.log("uetds-districts: not run, because the ministry's list is absent");
  process.exit(0);
}

const { matched, leftOver } = readDistricts(list, createGeo({}));
assert.deepEqual(leftOver, []);
assert.equal(new Set(matched.map(({ code }) => code)).size, DISTRICTS);
assert.equal(new Set(matched.map((end) => `${end.provinceCode} ${end.district}`)).size, DISTRICTS);
console.log(`uetds-districts: all ${DISTRICTS} districts resolve`);
