import { RESET_PASSWORD_PATH } from '@freight-match/core';
import type { Entry } from './registry';
import type { World } from './world';

/** An address, then the test ids of controls to press in turn. Each state on the way is checked. */
export type Visit = [address: string, ...presses: string[]];

/** For screens that need a record, or that keep some of their content behind a control. */
const special = (world: World): Record<string, Visit[]> => ({
  ResetPassword: [[`${RESET_PASSWORD_PATH}/some-token`]],
  Profile: [['profile', 'change-role']],
  PostLoad: [
    ['post-load'],
    [`post-load?copyOf=${world.offeredLoad.id}`, 'back', 'back', 'back', 'load-origin'],
  ],
  FindLoads: [['find-loads', 'open-filters']],
  LoadDetail: [[`loads/${world.offeredLoad.id}`], [`loads/${world.invitedLoad.id}`]],
  VehicleSearch: [[`vehicle-search?searchId=${world.search.id}`, 'open-filters']],
  VehicleForm: [[`vehicle/${world.vehicle.id}`]],
  PostAvailability: [[`post-availability?id=${world.post.id}`]],
  Shipments: [['shipments', 'shipments-phase-past']],
  ShipmentDetail: [[`shipments/${world.assigned.id}`], [`shipments/${world.moving.id}`]],
  Delivered: [[`shipments/${world.delivered.id}/delivered`]],
  SharedTrip: [[`follow/${world.link.token}`]],
  UsualCrew: [[`usual-driver/${world.vehicle.id}`]],
  ReportDetail: [[`reports/${world.report.id}`, 'cancel-report']],
  Reports: [['reports', 'open-filters']],
  ReportLoad: [[`report-load?copyOf=${world.report.id}`]],
  ReportSheets: [['report-sheets', 'sheets-mode-export']],
});

export function visitsTo({ name, path }: Entry, world: World): Visit[] {
  const visits = special(world)[name];
  if (visits) return visits;
  const address = path?.replace(/\/:\w+\?/g, '');
  if (!address || address.includes(':'))
    throw new Error(`${name} needs a record: give it an address in e2e/screens/visits.ts`);
  return [[address]];
}
