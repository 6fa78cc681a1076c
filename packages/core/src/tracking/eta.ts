import { greatCircleKm } from '../places';
import { MINUTE_MS } from '../time';
import { isHeavy, type VehicleType } from '../vehicles';
import type { Fix } from './position';

export const STINT_LIMIT_MIN = 4.5 * 60;
export const BREAK_MIN = 45;
export const DAILY_LIMIT_MIN = 9 * 60;
export const DAILY_REST_MIN = 11 * 60;

const NEAR_DROP_KM = 20;

/** The road left when the owner is told that the truck is near. A short trip waits for halfway. */
export const nearDropKm = (plannedKm: number): number => Math.min(NEAR_DROP_KM, plannedKm / 2);

const STANDING_KMH = 5;
const SLOW_TRAFFIC_KMH = 30;

/** A driver's hours, in minutes. */
export interface Duty {
  /** At the wheel since the last break. */
  stintMin: number;
  /** At the wheel since the last daily rest. */
  dayMin: number;
  /** The length of the stop that the vehicle is in. */
  stoppedMin: number;
}

export const rested: Duty = { stintMin: 0, dayMin: 0, stoppedMin: 0 };

/** The driver's hours after the stretch between two fixes. */
export function dutyAfter(duty: Duty, from: Fix, to: Fix): Duty {
  const elapsedMin = (to.at - from.at) / MINUTE_MS;
  const km = greatCircleKm(from, to);
  const isStanding = km < (STANDING_KMH * elapsedMin) / 60;
  // Of a long silence, only the time that its distance can have taken counts as driving.
  const wheelMin = isStanding ? 0 : Math.min(elapsedMin, (km / SLOW_TRAFFIC_KMH) * 60);
  const stoppedMin = (isStanding ? duty.stoppedMin : 0) + elapsedMin - wheelMin;
  // A vehicle that drives on past a limit has a second driver, whose hours start from nothing.
  return {
    stintMin: stoppedMin >= BREAK_MIN ? 0 : (duty.stintMin + wheelMin) % STINT_LIMIT_MIN,
    dayMin: stoppedMin >= DAILY_REST_MIN ? 0 : (duty.dayMin + wheelMin) % DAILY_LIMIT_MIN,
    stoppedMin,
  };
}

function leavingNow(driveMin: number, stintMin: number, dayMin: number): number {
  const [untilBreak, untilRest] = [STINT_LIMIT_MIN - stintMin, DAILY_LIMIT_MIN - dayMin];
  if (driveMin <= Math.min(untilBreak, untilRest)) return driveMin;
  return untilRest <= untilBreak
    ? untilRest + DAILY_REST_MIN + leavingNow(driveMin - untilRest, 0, 0)
    : untilBreak + BREAK_MIN + leavingNow(driveMin - untilBreak, 0, dayMin + untilBreak);
}

/** The shortest lawful time for so many minutes at the wheel. A stop under way counts as rest. */
export function minutesWithRests(driveMin: number, type: VehicleType, duty = rested): number {
  if (!isHeavy(type)) return driveMin;
  const { stintMin, dayMin, stoppedMin } = duty;
  return Math.min(
    leavingNow(driveMin, stintMin, dayMin),
    Math.max(0, BREAK_MIN - stoppedMin) + leavingNow(driveMin, 0, dayMin),
    Math.max(0, DAILY_REST_MIN - stoppedMin) + leavingNow(driveMin, 0, 0),
  );
}
