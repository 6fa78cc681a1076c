// One right use of every route in the contract. The fuzzer spoils these calls, the privacy test aims
// them at other people's records, and the kill rounds and the release backup play them as they are.
import * as accounts from './accounts';
import type { Chapter } from './cast';
import * as market from './market';
import * as reporting from './reporting';

export * from './cast';

export const chapters: Record<string, Chapter> = { ...accounts, ...market, ...reporting };
