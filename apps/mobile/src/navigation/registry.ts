import type { Role } from '@freight-match/core';
import type { FunctionComponent } from 'react';
import type { SessionState } from '../store/session';
import { screens } from './screens';
import { isTab, tabsByRole, type Tab } from './tabs';
import type { ScreenEntry } from './types';

/** An entry as a navigator takes it, after `ScreenEntry` has matched its component to its params. */
export interface Registered {
  name: string;
  component: FunctionComponent<{ navigation: unknown; route: unknown }>;
}

function isOpen(entry: ScreenEntry, { stage, user }: SessionState): boolean {
  if (entry.public) return true;
  return stage === (entry.stage ?? 'signedIn') && (!entry.role || entry.role === user?.role);
}

/** The first is where the stack starts, so public screens come last. */
export const stackScreens = (session: SessionState): Registered[] =>
  screens
    .filter((entry) => !isTab(entry.name) && isOpen(entry, session))
    .sort((a, b) => Number(a.public ?? false) - Number(b.public ?? false)) as Registered[];

export const tabScreens = (role: Role): (Tab & Registered)[] =>
  tabsByRole[role].flatMap((tab) => {
    const entry = screens.find((one) => one.name === tab.name && (one.role ?? role) === role);
    return entry ? [{ ...tab, component: entry.component as Registered['component'] }] : [];
  });
