import { getPosition, getTimes } from 'suncalc';
import type { Instant, Position } from './model';
import { HOUR_MS, toInstant } from './time';

const CIVIL_TWILIGHT_DEG = -6;
const SUNRISE_DEG = -0.833;
/** suncalc adds this much refraction to any sun below the horizon; both angles are defined without it. */
const REFRACTION_DEG = 0.48396;
const CLOSE_ENOUGH_DEG = 0.002;

/** A time is null on a day when it does not happen. */
export interface SunTimes {
  civilDawn: Instant | null;
  sunrise: Instant | null;
  sunset: Instant | null;
  civilDusk: Instant | null;
}

const altitudeDeg = (ms: number, { lat, lon }: Position) =>
  getPosition(new Date(ms), lat, lon).altitude - REFRACTION_DEG;

/** Between civil dawn and dusk. Asking where the sun is also works in polar day and night. */
export const isDaylight = (ms: number, position: Position) =>
  altitudeDeg(ms, position) >= CIVIL_TWILIGHT_DEG;

/** When the sun passes an angle between noon and a midnight, by halving; null if it does not. */
function crossingMs(angleDeg: number, noonMs: number, midnightMs: number, position: Position) {
  const isAbove = (ms: number) => altitudeDeg(ms, position) >= angleDeg;
  let [aboveMs, belowMs] = [noonMs, midnightMs];
  if (!isAbove(aboveMs) || isAbove(belowMs)) {
    return null;
  }
  while (Math.abs(aboveMs - belowMs) > 1000) {
    const middleMs = (aboveMs + belowMs) / 2;
    [aboveMs, belowMs] = isAbove(middleMs) ? [middleMs, belowMs] : [aboveMs, middleMs];
  }
  return aboveMs;
}

/** Of the solar day whose noon is nearest to `nearMs`. Its dusk may fall after midnight. */
export function sunTimes(nearMs: number, position: Position): SunTimes {
  const times = getTimes(new Date(nearMs), position.lat, position.lon);
  const noonMs = times.solarNoon.getTime();

  // At the edges of polar day, where the sun only grazes the angle, suncalc's answer can be hours
  // off or name a crossing that never happens. It is kept only where the sun's position bears it out.
  function event(answer: Date | null, angleDeg: number, side: -1 | 1): Instant | null {
    const holds =
      answer && Math.abs(altitudeDeg(answer.getTime(), position) - angleDeg) < CLOSE_ENOUGH_DEG;
    const ms = holds
      ? answer.getTime()
      : crossingMs(angleDeg, noonMs, noonMs + side * 12 * HOUR_MS, position);
    return ms === null ? null : toInstant(ms);
  }

  return {
    civilDawn: event(times.dawn, CIVIL_TWILIGHT_DEG, -1),
    sunrise: event(times.sunrise, SUNRISE_DEG, -1),
    sunset: event(times.sunset, SUNRISE_DEG, 1),
    civilDusk: event(times.dusk, CIVIL_TWILIGHT_DEG, 1),
  };
}
