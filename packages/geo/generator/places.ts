import { greatCircleKm, type Point, provinceNames, townName } from '@freight-match/core';
import { itemAt, NEIGHBOURHOOD_SEPARATOR, type PlacesFile, siteKind } from '../src/files';
import { aliasesOfDistrict, keyOf } from '../src/places/names';
import { isIndustrialZone, neighbourhoodName, zoneName } from './neighbourhood-names';
import type { SourceDistrict, SourceTown } from './sources';
import { districtPoints, seatDistricts, sites, strayTowns } from './written-places';

export interface District extends SourceDistrict, Point {
  index: number;
  /** The name of the province for a central district. */
  townName: string;
}

export interface Town extends Point {
  name: string;
  district: District;
}

export interface Places {
  districts: District[];
  seats: Town[];
  /** Those that are neither a district nor a seat. */
  towns: Town[];
}

const sameName = (a: string, b: string): boolean => keyOf(a) === keyOf(b);

function locate(source: SourceDistrict, index: number, towns: SourceTown[]): District {
  const name = townName({ provinceCode: source.provinceCode, district: source.name });
  const [, , lat, lng] =
    districtPoints.find(([code, written]) => code === source.provinceCode && written === name) ??
    [];
  const namesakes = towns.filter(
    (town) => town.provinceCode === source.provinceCode && sameName(town.name, name),
  );
  const point =
    lat && lng
      ? { lat, lng }
      : (namesakes.find((town) => sameName(town.district, name)) ?? namesakes[0]);
  if (!point) throw new Error(`${name} has no point: add it to written-places.ts`);
  return { ...source, index, townName: name, lat: point.lat, lng: point.lng };
}

const answersTo = (district: District, name: string): boolean =>
  [district.name, district.townName, ...aliasesOfDistrict(district.name)].some((known) =>
    sameName(known, name),
  );

function districtOf(town: SourceTown, districts: District[]): District {
  const nearestFirst = districts
    .filter(({ provinceCode }) => provinceCode === town.provinceCode)
    .sort((a, b) => greatCircleKm(town, a) - greatCircleKm(town, b));
  return nearestFirst.find((near) => answersTo(near, town.district)) ?? itemAt(nearestFirst, 0);
}

function districtNamed(districts: District[], provinceCode: number, name: string): District {
  const found = districts.find((each) => each.provinceCode === provinceCode && each.name === name);
  if (!found) throw new Error(`Province ${provinceCode} has no district ${name}`);
  return found;
}

export function joinPlaces(sources: SourceDistrict[], sourceTowns: SourceTown[]): Places {
  const districts = sources.map((source, index) => locate(source, index, sourceTowns));
  const towns = sourceTowns
    .filter(({ name }) => !strayTowns.includes(name))
    .map((town) => ({ ...town, district: districtOf(town, districts) }));

  const seats = provinceNames.map((name, at): Town => {
    const code = at + 1;
    const town = towns.find((each) => each.provinceCode === code && sameName(each.name, name));
    const central = districts.find((each) => each.provinceCode === code && each.townName === name);
    const written = seatDistricts[code];
    if (town && !central && !written) return { ...town, name };
    const district = central ?? districtNamed(districts, code, written ?? name);
    return { name, district, lat: district.lat, lng: district.lng };
  });

  const isListed = (town: (typeof towns)[number]): boolean =>
    answersTo(town.district, town.name) ||
    sameName(town.name, itemAt(provinceNames, town.provinceCode - 1)) ||
    districts.some(({ lat, lng }) => lat === town.lat && lng === town.lng);
  return { districts, seats, towns: towns.filter((town) => !isListed(town)) };
}

function siteRows(districts: District[]): PlacesFile['sites'] {
  const written = siteKind.options.flatMap((kind) =>
    sites[kind].map(([code, name, lat, lng, district]): PlacesFile['sites'][number] => {
      return [districtNamed(districts, code, district).index, name, lat, lng, kind];
    }),
  );
  const listed = districts.flatMap(({ index, lat, lng, neighbourhoods, townName: town }) =>
    [...new Set(neighbourhoods.filter(isIndustrialZone).map((zone) => zoneName(zone, town)))]
      .filter((zone) => !written.some(([at, name]) => at === index && sameName(name, zone)))
      .map((zone): PlacesFile['sites'][number] => [index, zone, lat, lng, 'industrial_zone']),
  );
  return [...written, ...listed];
}

export const placeRows = ({ districts, seats, towns }: Places): PlacesFile => ({
  districts: districts.map(({ provinceCode, name, lat, lng }) => [provinceCode, name, lat, lng]),
  seats: seats.map(({ district, lat, lng }) => [district.index, lat, lng]),
  towns: towns.map(({ district, name, lat, lng }) => [district.index, name, lat, lng]),
  sites: siteRows(districts),
});

export const neighbourhoodRows = ({ districts, towns }: Places): string[] =>
  districts.map((district) => {
    const located = towns.filter((town) => town.district === district).map(({ name }) => name);
    const taken = new Set([district.name, district.townName, ...located].map(keyOf));
    const names = district.neighbourhoods
      .filter((listed) => !isIndustrialZone(listed))
      .map(neighbourhoodName)
      .filter((name) => !taken.has(keyOf(name)));
    return [...new Set(names)].join(NEIGHBOURHOOD_SEPARATOR);
  });
