import { SheetsScreen } from '../../screens/etds/sheets/SheetsScreen';
import type { ScreenEntry } from '../types';

export interface SheetsParams {
  /** The list's filters are text, since they go into the browser's address. */
  ReportSheets:
    | Partial<{ mode: 'export' } & Record<'q' | 'status' | 'vehicleId' | 'from' | 'to', string>>
    | undefined;
}

export const sheetsScreens: ScreenEntry[] = [
  { name: 'ReportSheets', component: SheetsScreen, path: 'report-sheets', role: 'carrier' },
];
