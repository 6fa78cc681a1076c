import { type FoundPlace, type Place, type PlaceKind, placeKinds } from '@freight-match/core';
import neighbourhoodsByDistrict from '../../data/neighbourhoods.json';
import { itemAt, NEIGHBOURHOOD_SEPARATOR } from '../files';
import { lazy } from '../lazy';
import { CENTRAL_DISTRICT, districtSpellings, gazetteer, provinceSpellings } from './gazetteer';
import { wordsOf } from './names';

/** Folded words, each between spaces, so that `includes` finds a whole word or its start. */
type Words = string;

/** One spelling of a place. */
export interface Entry {
  kind: PlaceKind;
  place: Place;
  /** Set where the label of `place` is only that of the district. */
  name: string | null;
  key: string;
  words: Words;
  initials: number;
  /** Words that may come with the name: its province, its district, and its kind. */
  context: Words;
}

const kindWords: Partial<Record<PlaceKind, string>> = {
  province: CENTRAL_DISTRICT,
  port: 'liman port',
  border_gate: 'gümrük border gate',
  industrial_zone: 'OSB organize sanayi bölgesi industrial zone',
};

const spaced = (words: string[]): Words => ` ${words.join(' ')} `;

/** One bit for the first letter of each word. Letters may share a bit. */
export const initialsOf = (words: string[]): number =>
  words.reduce((bits, word) => bits | (1 << (word.charCodeAt(0) % 30)), 0);

/** Makes the entries of one kind in one district, which share their context. */
function entryMaker(kind: PlaceKind, place: Place): (spelling: string) => Entry {
  const isPart = kind !== 'province' && kind !== 'district';
  const around = [
    kindWords[kind] ?? '',
    ...(kind === 'province' ? [] : provinceSpellings(place.provinceCode)),
    ...(isPart ? districtSpellings(place) : []),
  ];
  const context = spaced(around.flatMap(wordsOf));
  return (spelling) => {
    const words = wordsOf(spelling);
    const name = isPart ? spelling : null;
    return {
      kind,
      place,
      name,
      key: words.join(''),
      words: spaced(words),
      initials: initialsOf(words),
      context,
    };
  };
}

/** A central district is left out, because its province is the same place. */
export const regionEntries = lazy((): Entry[] => [
  ...gazetteer().seats.flatMap((seat) =>
    provinceSpellings(seat.provinceCode).map(entryMaker('province', seat)),
  ),
  ...gazetteer()
    .districts.filter(({ district }) => district !== CENTRAL_DISTRICT)
    .flatMap((place) => districtSpellings(place).map(entryMaker('district', place))),
]);

export const allEntries = lazy((): Entry[] => {
  const { districts, towns, sites } = gazetteer();
  return [
    ...regionEntries(),
    ...sites.map(({ name, kind, place }) => entryMaker(kind, place)(name)),
    ...towns.map(({ name, place }) => entryMaker('town', place)(name)),
    ...neighbourhoodsByDistrict.flatMap((names, district) =>
      names
        .split(NEIGHBOURHOOD_SEPARATOR)
        .filter(Boolean)
        .map(entryMaker('neighbourhood', itemAt(districts, district))),
    ),
  ];
});

export const byKind = (a: Entry, b: Entry): number =>
  placeKinds.indexOf(a.kind) - placeKinds.indexOf(b.kind);

export const toFoundPlace = ({ kind, place, name }: Entry): FoundPlace => ({
  ...place,
  label: name === null ? place.label : `${name}, ${place.label}`,
  kind,
  approximate: name !== null && kind !== 'town',
});
