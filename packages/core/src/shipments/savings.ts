export const CO2_KG_PER_EMPTY_KM = 0.9;

/** Road distances in km, for a vehicle that takes a load on its way to its home base. */
export interface Legs {
  toPickupKm: number;
  loadedKm: number;
  toHomeKm: number;
  /** From where the vehicle is, straight home and empty. */
  directKm: number;
}

export const detourKm = ({ toPickupKm, loadedKm, toHomeKm, directKm }: Legs): number =>
  toPickupKm + loadedKm + toHomeKm - directKm;

export const avoidedEmptyKm = ({
  toPickupKm,
  toHomeKm,
  directKm,
}: Omit<Legs, 'loadedKm'>): number => Math.max(0, directKm - toPickupKm - toHomeKm);

export const co2Kg = (emptyKm: number): number =>
  Math.round(emptyKm * CO2_KG_PER_EMPTY_KM * 10) / 10;

/** Loads on one run avoid the empty drive only once, so they share the largest saving by weight. */
export function shareSaving<Sharer extends { avoidedEmptyKm: number; weightKg: number }>(
  run: readonly Sharer[],
): (Sharer & { co2SavedKg: number })[] {
  const emptyKm = Math.max(...run.map((each) => each.avoidedEmptyKm));
  const totalKg = run.reduce((kg, each) => kg + each.weightKg, 0);
  return run.map((each) => ({ ...each, co2SavedKg: co2Kg((emptyKm * each.weightKg) / totalKg) }));
}
