import type { Selectable } from 'kysely';
import type { Database } from '../../db';
import { defineEvent } from '../../services';
import type { LoadRow } from '../loads';

export type OfferRow = Selectable<Database['offers']>;

export const offerMade = defineEvent<{ offer: OfferRow; load: LoadRow }>('offerMade');
export const offerWithdrawn = defineEvent<{ offer: OfferRow }>('offerWithdrawn');
