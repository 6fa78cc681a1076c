import { type Place, provinceName, townLabel } from '@freight-match/core';
import placesJson from '../../data/places.json';
import { itemAt, placesFile } from '../files';
import { lazy } from '../lazy';
import { aliasesOfDistrict, aliasesOfProvince, keyOf } from './names';

export const CENTRAL_DISTRICT = 'Merkez';

export const gazetteer = lazy(() => {
  const file = placesFile.parse(placesJson);
  const districts = file.districts.map(([provinceCode, district, lat, lng]): Place => {
    return { lat, lng, label: townLabel({ provinceCode, district }), provinceCode, district };
  });
  const within = (district: number, lat: number, lng: number): Place => ({
    ...itemAt(districts, district),
    lat,
    lng,
  });
  return {
    districts,
    seats: file.seats
      .map((seat) => within(...seat))
      .map((seat) => ({ ...seat, label: provinceName(seat.provinceCode) })),
    towns: file.towns.map(([district, name, ...at]) => ({ name, place: within(district, ...at) })),
    sites: file.sites.map(([district, name, lat, lng, kind]) => ({
      name,
      kind,
      place: within(district, lat, lng),
    })),
  };
});

export const provinceSpellings = (code: number): string[] => [
  provinceName(code),
  ...aliasesOfProvince(code),
];

export function districtSpellings({ provinceCode, district }: Place): string[] {
  if (district !== CENTRAL_DISTRICT) return [district, ...aliasesOfDistrict(district)];
  const province = provinceSpellings(provinceCode);
  return [district, ...province, ...province.map((name) => `${name} ${district}`)];
}

const districtsByKey = lazy(
  () =>
    new Map(
      gazetteer().districts.flatMap((place) =>
        districtSpellings(place).map((name) => [`${place.provinceCode} ${keyOf(name)}`, place]),
      ),
    ),
);

export const findDistrict = (provinceCode: number, name: string): Place | null =>
  districtsByKey().get(`${provinceCode} ${keyOf(name)}`) ?? null;

const provincesByKey = lazy(
  () =>
    new Map(
      gazetteer().seats.flatMap(({ provinceCode }) =>
        provinceSpellings(provinceCode).map((name) => [keyOf(name), provinceCode]),
      ),
    ),
);

export const findProvince = (name: string): number | null =>
  provincesByKey().get(keyOf(name)) ?? null;

export const districtsOf = (provinceCode: number): Place[] =>
  gazetteer().districts.filter((place) => place.provinceCode === provinceCode);

export const provinceSeat = (provinceCode: number): Place =>
  itemAt(gazetteer().seats, provinceCode - 1);
