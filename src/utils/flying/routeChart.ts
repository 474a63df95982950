import { toRadians, wrap180 } from './angles';
import type { Position } from './model';

/** Longitudes made to run on past 180°, so that a leg over the date line takes the short way. */
export function unwrapped(stops: Position[]): Position[] {
  let lon = stops[0]!.lon;
  return stops.map(stop => {
    lon += wrap180(stop.lon - lon);
    return { lat: stop.lat, lon };
  });
}

/** The stops on a flat chart with north up, centred on 0, 0 and as large as fits. */
export function chartPoints(
  stops: Position[],
  width: number,
  height: number,
): { x: number; y: number }[] {
  const positions = unwrapped(stops);
  const extent = (values: number[]) => ({
    middle: (Math.min(...values) + Math.max(...values)) / 2,
    size: Math.max(...values) - Math.min(...values),
  });
  const lat = extent(positions.map(position => position.lat));
  const lon = extent(positions.map(position => position.lon));
  const narrowing = Math.cos(toRadians(lat.middle));
  const degreesPerPoint = Math.max((lon.size * narrowing) / width, lat.size / height) || 1;
  return positions.map(position => ({
    x: ((position.lon - lon.middle) * narrowing) / degreesPerPoint,
    y: (lat.middle - position.lat) / degreesPerPoint,
  }));
}
