import geomagnetism from 'geomagnetism';
import type { Position } from './model';

/**
 * Magnetic declination on a date from the World Magnetic Model, east positive. Past the model's end
 * in November 2029 it extrapolates, which drifts far less than a designator's own 5° of rounding.
 */
export function declinationOn(date: Date): (position: Position) => number {
  const model = geomagnetism.model(date, { allowOutOfBoundsModel: true });
  return ({ lat, lon }) => model.point([lat, lon]).decl;
}
