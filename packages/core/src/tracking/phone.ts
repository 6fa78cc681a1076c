import { greatCircleKm, type Point } from '../places';
import { SECOND_MS } from '../time';
import type { Fix } from './position';

export const KEEP_FIX_AFTER_MS = 30 * SECOND_MS;
export const KEEP_FIX_BEYOND_KM = 0.2;

const KMH_PER_METRE_PER_SECOND = 3.6;

/** A location as phones and browsers report it, with speed in metres a second. */
export interface DeviceLocation {
  coords: { latitude: number; longitude: number; speed: number | null; heading: number | null };
  timestamp: number;
}

// iOS reports -1 for an unknown speed or heading, and browsers NaN for a heading at rest.
const isKnown = (reading: number | null): reading is number => reading !== null && reading >= 0;

export function fixOf({ coords, timestamp }: DeviceLocation): Fix {
  const { latitude, longitude, speed, heading } = coords;
  return {
    lat: latitude,
    lng: longitude,
    speedKmh: isKnown(speed) ? Math.round(speed * KMH_PER_METRE_PER_SECOND * 10) / 10 : null,
    heading: isKnown(heading) ? Math.round(heading) : null,
    at: Math.round(timestamp),
  };
}

/** The fixes worth sending: those 30 s after, or over 200 m from, the one kept before. */
export function thin(fixes: Fix[], lastKept: (Point & { at: number }) | null): Fix[] {
  let last = lastKept;
  return fixes.filter((fix) => {
    // The distance in time is unsigned, or a clock set back would silence the phone.
    const keep =
      !last ||
      Math.abs(fix.at - last.at) >= KEEP_FIX_AFTER_MS ||
      greatCircleKm(last, fix) > KEEP_FIX_BEYOND_KM;
    if (keep) last = fix;
    return keep;
  });
}
