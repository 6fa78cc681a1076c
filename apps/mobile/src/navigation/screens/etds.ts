import { EtdsAccountScreen } from '../../screens/etds/EtdsAccountScreen';
import { ReportDetailScreen } from '../../screens/etds/ReportDetailScreen';
import { ReportLoadScreen } from '../../screens/etds/ReportLoadScreen';
import { ReportsScreen } from '../../screens/etds/ReportsScreen';
import type { ScreenEntry } from '../types';

export interface EtdsParams {
  Reports: undefined;
  ReportLoad: { id?: string; copyOf?: string } | undefined;
  ReportDetail: { id: string };
  EtdsAccount: undefined;
}

export const etdsScreens: ScreenEntry[] = [
  { name: 'Reports', component: ReportsScreen, path: 'reports', role: 'carrier' },
  { name: 'ReportLoad', component: ReportLoadScreen, path: 'report-load', role: 'carrier' },
  { name: 'ReportDetail', component: ReportDetailScreen, path: 'reports/:id', role: 'carrier' },
  { name: 'EtdsAccount', component: EtdsAccountScreen, path: 'etds-account', role: 'carrier' },
];
