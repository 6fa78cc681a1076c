import type { ScreenEntry } from '../types';

export interface AccountsParams {
  SignIn: undefined;
  RoleSetup: undefined;
}

export const accountsScreens: ScreenEntry[] = [];
