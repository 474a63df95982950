import { toDegrees, toRadians, wrap360 } from './angles';
import type { Position } from './model';

// A sphere on which one minute of arc is one nautical mile, as in Ed Williams's Aviation Formulary.

/** Haversine formula, which stays accurate over a runway's length. */
export function distanceNm(from: Position, to: Position): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return toDegrees(2 * Math.asin(Math.min(1, Math.sqrt(haversine)))) * 60;
}

/** True course on leaving `from`. */
export function initialCourseDeg(from: Position, to: Position): number {
  const fromLat = toRadians(from.lat);
  const toLat = toRadians(to.lat);
  const lonChange = toRadians(to.lon - from.lon);
  const east = Math.sin(lonChange) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonChange);
  return wrap360(toDegrees(Math.atan2(east, north)));
}
