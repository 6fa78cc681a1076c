import { createGeo } from '@freight-match/geo';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { temporaryFolder } from '../../../test/folder';
import { readDistricts } from './districts';

function read(text: string, encoding: BufferEncoding = 'utf8') {
  const file = join(temporaryFolder(), 'districts.csv');
  writeFileSync(file, text, encoding);
  return readDistricts(file, createGeo({})).matched;
}

test('a list saved from a Turkish spreadsheet reads like a clean one', () => {
  expect(read('\uFEFFPROVINCE_CODE;DISTRICT_CODE;DISTRICT\r\n06;9002;ÇANKAYA\r\n;;\r\n')).toEqual([
    { provinceCode: 6, district: 'Çankaya', code: '9002' },
  ]);
});

test('a list in another encoding is refused, rather than read with its Turkish names lost', () => {
  expect(() => read('province_code,district_code,district\n6,9002,Çankaya\n', 'latin1')).toThrow(
    /Cannot read the district list.*utf-8/,
  );
});
