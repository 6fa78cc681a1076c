import type { accounts as tr } from '../tr/accounts';

export const accounts: typeof tr = {};
