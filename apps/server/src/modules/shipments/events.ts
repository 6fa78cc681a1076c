import { defineEvent } from '../../services';
import type { LoadRow } from '../loads';
import type { ShipmentRow } from './access';

/** Both records as they are after the step. */
export interface ShipmentChange {
  shipment: ShipmentRow;
  load: LoadRow;
}

export const shipmentAssigned = defineEvent<ShipmentChange>('shipmentAssigned');
export const shipmentLoaded = defineEvent<ShipmentChange>('shipmentLoaded');
export const shipmentStarted = defineEvent<ShipmentChange>('shipmentStarted');
export const shipmentDelivered = defineEvent<ShipmentChange>('shipmentDelivered');
export const shipmentCancelled = defineEvent<ShipmentChange>('shipmentCancelled');
