export type ShipmentsTables = Record<never, never>;
