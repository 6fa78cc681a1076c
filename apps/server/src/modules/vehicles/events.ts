import type { Vehicle } from '@freight-match/core';
import { defineEvent } from '../../services';

/** `previous` is null for a new vehicle. */
export const vehicleSaved = defineEvent<{ vehicle: Vehicle; previous: Vehicle | null }>(
  'vehicleSaved',
);

export const vehicleRemoved = defineEvent<{ vehicle: Vehicle }>('vehicleRemoved');
