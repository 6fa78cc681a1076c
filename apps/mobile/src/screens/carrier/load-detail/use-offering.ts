import {
  describeMisfits,
  formatPlate,
  misfits,
  offerNote,
  offerRoutes,
  placeRoutes,
  priceTry,
  typedTry,
  type Load,
  type Place,
  type Vehicle,
} from '@freight-match/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useDevicePlace } from '../../../components/loads/use-device-place';
import { vehicleIcons, vehicleSummary } from '../../../components/vehicles/look';
import { useVehicles } from '../../../components/vehicles/use-vehicles';
import { useForm, useLeaveGuard, type Form } from '../../../forms';
import { useLanguage } from '../../../i18n';
import { skipToken, useAction, useQuery, type List } from '../../../store';
import { toast, type RowOption } from '../../../ui';

const typedOffer = z.object({ priceTry: typedTry.pipe(priceTry), note: offerNote });

/** What the screen that led here already knows of the offer. */
export interface OfferStart {
  vehicleId?: string;
  /** Where the vehicle starts, as `lat,lng`. The device's position when left out. */
  from?: string;
}

export interface Offering {
  form: Form<z.input<typeof typedOffer>, z.output<typeof typedOffer>>;
  vehicles: List<Vehicle>;
  /** Every vehicle, those that fit first, and the others with their reasons. */
  rows: RowOption<string>[];
  /** When none fits, the one that comes nearest. */
  chosen: RowOption<string> | undefined;
  choose: (vehicleId: string) => void;
  start: Place | undefined;
  setStart: (place: Place) => void;
  send: () => Promise<void>;
  isBusy: boolean;
}

/** An offer being written. Its fields scroll with the page while its button stays at the foot. */
export function useOffering(load: Load, { vehicleId, from }: OfferStart): Offering {
  const { t } = useTranslation();
  const language = useLanguage();
  const vehicles = useVehicles();
  const [wantedId, choose] = useState(vehicleId);
  const device = useDevicePlace();
  const given = useQuery(placeRoutes.at, from ? { query: { point: from } } : skipToken);
  const [picked, setStart] = useState<Place>();
  const form = useForm(typedOffer, { priceTry: '', note: '' });
  const making = useAction(offerRoutes.make, { form });
  useLeaveGuard(form.formState.isDirty && load.status === 'open');

  const rows = vehicles.items
    .map((vehicle) => ({ vehicle, faults: misfits(vehicle, load) }))
    .sort((a, b) => a.faults.length - b.faults.length)
    .map(({ vehicle, faults }) => ({
      value: vehicle.id,
      label: formatPlate(vehicle.plate),
      icon: vehicleIcons[vehicle.type],
      caption: vehicleSummary(vehicle, language),
      reason: faults.length > 0 ? describeMisfits(faults)[language] : undefined,
    }));
  const chosen = rows.find(({ value, reason }) => value === wantedId && !reason) ?? rows[0];
  const start = picked ?? (from ? given.data : device.place);

  const submit = form.handleSubmit(async ({ note, ...typed }) => {
    if (!chosen) return;
    const body = { ...typed, vehicleId: chosen.value, note: note || null, from: start };
    if (!(await making.run({ params: { id: load.id }, body })).ok) return;
    form.reset();
    toast.success(t('offers.made'));
  });

  async function send(): Promise<void> {
    // The first press on a phone comes before the form has been seen, and only leads to it.
    if (form.getValues('priceTry') === '') form.setFocus('priceTry');
    else await submit();
  }

  return { form, vehicles, rows, chosen, choose, start, setStart, send, isBusy: making.isBusy };
}
