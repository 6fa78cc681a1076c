import { readFileSync } from 'node:fs';
import { greatCircleKm, type Point } from '@freight-match/core';
import { aliasesOfDistrict, keyOf } from '../src/places/names';
import type { Places } from './places';
import { bridges } from './written-places';

interface Stop extends Point {
  name: string;
  provinceCode: number;
}

/** The trunk roads, each as the points of its towns. */
export function readCorridors({ districts, seats, towns }: Places): Point[][] {
  const asStop = (town: (typeof towns)[number]): Stop => ({
    ...town,
    provinceCode: town.district.provinceCode,
  });
  // A name means a seat before a district, and a district before a village.
  const ranks: Stop[][] = [
    seats.map(asStop),
    districts.flatMap((district) =>
      [district.name, ...aliasesOfDistrict(district.name)].map((name) => ({ ...district, name })),
    ),
    bridges.flatMap(([, ...ends]) =>
      ends.map(([provinceCode, name, lat, lng]) => ({ provinceCode, name, lat, lng })),
    ),
    towns.map(asStop),
  ];
  const keyed = ranks.map((stops) => stops.map((stop) => ({ ...stop, key: keyOf(stop.name) })));

  function namesakesOf(word: string): Stop[] {
    const [name = '', code] = word.split(':');
    const wanted = keyOf(name);
    const fits = ({ key, provinceCode }: Stop & { key: string }): boolean =>
      key === wanted && (!code || Number(code) === provinceCode);
    const found = keyed.map((stops) => stops.filter(fits)).find(({ length }) => length > 0);
    if (!found) throw new Error(`trunk-corridors.txt names ${word}, which is no known town`);
    return found;
  }

  return readFileSync(new URL('trunk-corridors.txt', import.meta.url), 'utf8')
    .split('\n')
    .filter((line) => line && !line.startsWith('#'))
    .map((line) => line.split(' ').map(namesakesOf))
    .map((choices) =>
      choices.map((namesakes, at) => {
        const beside = choices[at - 1] ?? choices[at + 1] ?? [];
        const gapKm = (stop: Stop): number =>
          Math.min(...beside.map((other) => greatCircleKm(stop, other)));
        return namesakes.reduce((best, stop) => (gapKm(stop) < gapKm(best) ? stop : best));
      }),
    );
}
