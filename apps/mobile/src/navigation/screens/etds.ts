import type { ScreenEntry } from '../types';

export interface EtdsParams {
  Reports: undefined;
  ReportLoad: { id?: string; copyOf?: string; shipmentId?: string } | undefined;
  ReportDetail: { id: string };
}

export const etdsScreens: ScreenEntry[] = [];
