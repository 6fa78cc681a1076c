import { greatCircleKm, type Point } from '../places';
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
const PARKED_AFTER_MIN = 5;
/** A parked phone's fixes drift, and its driver walks about with it. */
const PARKED_WITHIN_KM = 1;
/** A driver may pass a limit by this much while looking for a place to stop. */
const OVERRUN_MIN = 60;

/** A driver's hours, in minutes. */
export interface Duty {
  /** At the wheel since the last break. */
  stintMin: number;
  /** At the wheel since the last daily rest. */
  dayMin: number;
  /** The length of the stop that the vehicle is in. */
  stoppedMin: number;
  /** Where that stop is, once it is longer than a wait in traffic. */
  parkedAt?: Point | undefined;
}

export const rested: Duty = { stintMin: 0, dayMin: 0, stoppedMin: 0 };

/** A vehicle that drives on well past a limit has a second driver, whose hours began there. */
const ofPresentDriver = (minutes: number, limitMin: number): number =>
  minutes > limitMin + OVERRUN_MIN ? minutes % limitMin : minutes;

/** The driver's hours after the stretch between two fixes. */
export function dutyAfter(duty: Duty, from: Fix, to: Fix): Duty {
  const elapsedMin = (to.at - from.at) / MINUTE_MS;
  const km = greatCircleKm(from, to);
  const stay =
    duty.parkedAt && greatCircleKm(duty.parkedAt, to) <= PARKED_WITHIN_KM ? duty.parkedAt : null;
  const isStanding = stay !== null || km < (STANDING_KMH * elapsedMin) / 60;
  // Of a long silence, only the time that its distance can have taken counts as driving.
  const wheelMin = isStanding ? 0 : Math.min(elapsedMin, (km / SLOW_TRAFFIC_KMH) * 60);
  const stoppedMin = (isStanding ? duty.stoppedMin : 0) + elapsedMin - wheelMin;
  const stintMin = ofPresentDriver(duty.stintMin + wheelMin, STINT_LIMIT_MIN);
  const dayMin = ofPresentDriver(duty.dayMin + wheelMin, DAILY_LIMIT_MIN);
  return {
    stintMin: stoppedMin >= BREAK_MIN ? 0 : stintMin,
    dayMin: stoppedMin >= DAILY_REST_MIN ? 0 : dayMin,
    stoppedMin,
    parkedAt: stoppedMin >= PARKED_AFTER_MIN ? (stay ?? { lat: to.lat, lng: to.lng }) : undefined,
  };
}

function leavingNow(driveMin: number, stintMin: number, dayMin: number): number {
  const untilBreak = Math.max(0, STINT_LIMIT_MIN - stintMin);
  const untilRest = Math.max(0, DAILY_LIMIT_MIN - dayMin);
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
