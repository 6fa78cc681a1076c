export type VehiclesTables = Record<never, never>;
