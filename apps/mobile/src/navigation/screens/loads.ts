import { OwnerLoadDetail } from '../../screens/cargo/load-detail/OwnerLoadDetail';
import type { LoadPrefill } from '../../screens/cargo/post-load/draft';
import { PostLoad } from '../../screens/cargo/post-load/PostLoad';
import { FindLoads } from '../../screens/carrier/find-loads/FindLoads';
import { CarrierLoadDetail } from '../../screens/carrier/load-detail/CarrierLoadDetail';
import type { OfferStart } from '../../screens/carrier/load-detail/use-offering';
import type { ScreenEntry } from '../types';

export interface LoadsParams {
  PostLoad:
    { copyOf?: string; prefill?: LoadPrefill; inviteAvailabilityIds?: string[] } | undefined;
  LoadDetail: { id: string } & OfferStart;
}

export const loadsScreens: ScreenEntry[] = [
  { name: 'PostLoad', component: PostLoad, path: 'post-load', role: 'cargo' },
  { name: 'FindLoads', component: FindLoads, path: 'find-loads', role: 'carrier' },
  { name: 'LoadDetail', component: OwnerLoadDetail, path: 'loads/:id', role: 'cargo' },
  { name: 'LoadDetail', component: CarrierLoadDetail, path: 'loads/:id', role: 'carrier' },
];
