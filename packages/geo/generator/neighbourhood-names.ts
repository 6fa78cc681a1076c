// The postal list writes "Barış Mah", "Esirlik Mah (kızılseki Köyü)" and "Kayseriosb Mah".
import { turkishCapitals } from '@freight-match/core';

const titles = /\s+(Mah|Köyü|Beldesi)$/u;
const zoneWord = /osb(?!\p{L})|organize/iu;

const capitalised = (name: string): string =>
  name.replace(/(?<=^|[\s.-])\p{Ll}/gu, turkishCapitals);

export const isIndustrialZone = (listed: string): boolean => zoneWord.test(listed);

/** A hamlet gives the name of its village, which is what a driver is told. */
export function neighbourhoodName(listed: string): string {
  const [, village] = /\(([^()]+) (?:Köyü|Beldesi)\)/u.exec(listed) ?? [];
  return capitalised(village ?? listed.replace(/\s*\(.*/, '').replace(titles, '')).trim();
}

/** A zone listed with no name of its own takes that of its town. */
export function zoneName(listed: string, town: string): string {
  const own = listed
    .replace(/\s*\(.*/, '')
    .replace(/\s+Mah$/, '')
    .replace(/^.* Mah[. ]/, '')
    .replace(/organize sanayii? bölgesi/i, ' OSB')
    .replace(/(?<=^|[\s-])\p{L}{1,2}osb/gu, turkishCapitals)
    .replace(/[oO]sb/, ' OSB')
    .replace(/OSB(\d)/, 'OSB $1 ')
    .replace(/^Iı /, 'II. ')
    .replace(/\s+/g, ' ')
    .trim();
  const name = capitalised(own.includes('OSB') ? own : `${own} OSB`);
  return /^((\d|II)\. )?OSB/.test(name) ? `${town} ${name}` : name;
}
