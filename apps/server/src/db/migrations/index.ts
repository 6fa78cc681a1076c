import type { Migration } from 'kysely';
import * as base from './000-base';
import * as accounts from './001-accounts';
import * as notifications from './002-notifications';
import * as vehicles from './003-vehicles';
import * as loads from './004-loads';
import * as offers from './005-offers';
import * as shipments from './006-shipments';
import * as tracking from './007-tracking';
import * as availability from './008-availability';
import * as etds from './009-etds';
import * as routing from './010-routing';
import * as photos from './011-photos';
import * as mirrors from './012-mirrors';
import * as etdsSweepsLast from './013-etds-sweeps-last';
import * as longHistories from './014-long-histories';
import * as changedPosts from './015-changed-posts';
import * as emptiedCompanies from './016-emptied-companies';
import * as loadsInMemory from './017-loads-in-memory';

/** Listed by hand, since the bundle has no folder to scan. They run in the order of their names. */
export const migrations: Record<string, Migration> = {
  '000-base': base,
  '001-accounts': accounts,
  '002-notifications': notifications,
  '003-vehicles': vehicles,
  '004-loads': loads,
  '005-offers': offers,
  '006-shipments': shipments,
  '007-tracking': tracking,
  '008-availability': availability,
  '009-etds': etds,
  '010-routing': routing,
  '011-photos': photos,
  '012-mirrors': mirrors,
  '013-etds-sweeps-last': etdsSweepsLast,
  '014-long-histories': longHistories,
  '015-changed-posts': changedPosts,
  '016-emptied-companies': emptiedCompanies,
  '017-loads-in-memory': loadsInMemory,
};
