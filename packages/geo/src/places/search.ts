import type { FoundPlace } from '@freight-match/core';
import MiniSearch from 'minisearch';
import { itemAt } from '../files';
import { lazy } from '../lazy';
import { allEntries, byKind, type Entry, initialsOf, regionEntries, toFoundPlace } from './entries';
import { districtsOf } from './gazetteer';
import { wordsOf } from './names';

/** People add these to a name, and the data leaves them out. */
const titles = new Set(['mah', 'mh', 'mahallesi', 'koyu', 'beldesi', 'ilcesi', 'ili', 'turkiye']);

const MIN_NEIGHBOURHOOD_LETTERS = 3;
const MIN_MISSPELT_LETTERS = 3;
/** Edits allowed for each letter typed. */
const FUZZINESS = 0.25;

/** How an entry matches: by its whole name, by starts of its words, or only by where it lies. */
type Match = 'exact' | 'start' | 'inside';

function matcher(words: string[]): (entry: Entry) => Match | null {
  const key = words.join('');
  const starts = words.map((word) => ` ${word}`);
  // A neighbourhood needs a typed word in its own name, and most fail on their initials alone.
  const wantedInitials = key.length >= MIN_NEIGHBOURHOOD_LETTERS ? initialsOf(words) : 0;
  let context = '';
  let own = { words: starts, key };
  let keyBesideContext = key;

  return (entry) => {
    if (entry.kind === 'neighbourhood' && !(entry.initials & wantedInitials)) return null;
    // Entries that share a context come in a run, so this is done once for a district.
    if (entry.context !== context) {
      context = entry.context;
      const rest = starts.filter((start) => !context.includes(start));
      own = { words: rest, key: rest.join('').replaceAll(' ', '') };
      // In "Çan, Çanakkale" the name is itself the start of a word of the context.
      keyBesideContext = words.filter((word) => !context.includes(` ${word} `)).join('');
    }
    if (entry.key === key || entry.key === own.key || entry.key === keyBesideContext)
      return 'exact';
    if (entry.key.startsWith(key)) return 'start';
    const hasWord = (start: string): boolean => entry.words.includes(start);
    if (own.words.length === 0) return starts.some(hasWord) ? 'start' : 'inside';
    return entry.key.startsWith(own.key) || own.words.every(hasWord) ? 'start' : null;
  };
}

const regionIndex = lazy(() => {
  const index = new MiniSearch({ fields: ['key', 'context'] });
  index.addAll(regionEntries().map(({ key, context }, id) => ({ id, key, context })));
  return index;
});

const misspeltRegions = (words: string[]): Entry[] =>
  regionIndex()
    .search(words.join(' '), {
      combineWith: 'AND',
      fuzzy: (word) => word.length >= MIN_MISSPELT_LETTERS && FUZZINESS,
    })
    .filter(({ match }) => Object.values(match).flat().includes('key'))
    .map(({ id }) => itemAt(regionEntries(), Number(id)));

const isRegion = ({ kind }: Entry): boolean => kind === 'province' || kind === 'district';
const isNeighbourhood = ({ kind }: Entry): boolean => kind === 'neighbourhood';

/** The data has no populations, and a province with more districts is mostly the busier one. */
const largerProvinceFirst = (a: Entry, b: Entry): number =>
  districtsOf(b.place.provinceCode).length - districtsOf(a.place.provinceCode).length;

function ranked(words: string[]): Entry[] {
  const matchOf = matcher(words);
  const main: Record<Match, Entry[]> = { exact: [], start: [], inside: [] };
  const neighbourhoods: Record<Match, Entry[]> = { exact: [], start: [], inside: [] };
  for (const entry of allEntries()) {
    const match = matchOf(entry);
    if (match) (isNeighbourhood(entry) ? neighbourhoods : main)[match].push(entry);
  }
  const key = words.join('');
  const leads = (entry: Entry): number => Number(entry.key.startsWith(key));
  const bestFirst = (a: Entry, b: Entry): number => byKind(a, b) || leads(b) - leads(a);
  const named = [
    ...main.exact.sort((a, b) => bestFirst(a, b) || largerProvinceFirst(a, b)),
    ...main.start.sort(bestFirst),
  ];
  return [
    ...named,
    ...main.inside.sort(byKind),
    ...neighbourhoods.exact,
    ...(named.some(isRegion) ? [] : misspeltRegions(words)),
    ...neighbourhoods.start,
  ];
}

export function searchPlaces(query: string, limit: number): FoundPlace[] {
  const words = wordsOf(query).filter((word, at) => at === 0 || !titles.has(word));
  if (words.length === 0) return [];
  const byLabel = new Map<string, FoundPlace>();
  for (const entry of ranked(words)) {
    if (byLabel.size === limit) break;
    const found = toFoundPlace(entry);
    if (!byLabel.has(found.label)) byLabel.set(found.label, found);
  }
  return [...byLabel.values()];
}
