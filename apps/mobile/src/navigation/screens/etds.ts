import { EtdsAccountScreen } from '../../screens/etds/EtdsAccountScreen';
import { ReportDetailScreen } from '../../screens/etds/detail/ReportDetailScreen';
import { ReportLoadScreen } from '../../screens/etds/report-load/ReportLoadScreen';
import { ReportsScreen } from '../../screens/etds/list/ReportsScreen';
import { UsualCrewScreen } from '../../screens/etds/UsualCrewScreen';
import type { ScreenEntry } from '../types';

export interface EtdsParams {
  Reports: { view?: string } | undefined;
  ReportLoad: { id?: string; copyOf?: string; addLoad?: boolean } | undefined;
  ReportDetail: { id: string };
  EtdsAccount: undefined;
  UsualCrew: { id: string };
}

export const etdsScreens: ScreenEntry[] = [
  { name: 'Reports', component: ReportsScreen, path: 'reports', role: 'carrier' },
  { name: 'ReportLoad', component: ReportLoadScreen, path: 'report-load', role: 'carrier' },
  { name: 'ReportDetail', component: ReportDetailScreen, path: 'reports/:id', role: 'carrier' },
  { name: 'EtdsAccount', component: EtdsAccountScreen, path: 'etds-account', role: 'carrier' },
  { name: 'UsualCrew', component: UsualCrewScreen, path: 'usual-driver/:id', role: 'carrier' },
];
