import { greatCircleKm, townLabel, type Place, type Point } from '@freight-match/core';

/** Further than this from a district's centre, a pin cannot be in that district. */
const DISTRICT_REACH_KM = 80;

/** A pin renamed to a district, or that district's centre when the pin cannot be in it. */
export function inDistrict(pin: Point | null, district: Place): Place {
  const { lat, lng } = pin && greatCircleKm(pin, district) <= DISTRICT_REACH_KM ? pin : district;
  return { ...district, lat, lng, label: townLabel(district) };
}
