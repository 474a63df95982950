import { endNames } from './designator';
import type { Airfield, Flight, LocalClock } from './model';
import { windComponents } from './runwayWind';
import { DAY_MS } from './time';

const clockMs = (clock: LocalClock) => Date.parse(`1970-01-01T${clock}Z`);

/** By the wall clock. A landing time before the take-off's is on the next day. */
export const flightDurationMs = ({ takeoff, landing }: Pick<Flight, 'takeoff' | 'landing'>) =>
  (clockMs(landing) - clockMs(takeoff) + DAY_MS) % DAY_MS;

/** Null when the airfield has no such runway end with a heading. */
export function crosswindOnKt(
  airfield: Airfield,
  endName: string,
  fromDeg: number,
  meanKt: number,
): number | null {
  const headingDeg =
    airfield.runways.find(runway => endNames(runway.designator).includes(endName))
      ?.headingTrueDeg ?? null;
  return headingDeg === null
    ? null
    : windComponents({ fromDeg, meanKt, gustKt: null }, headingDeg).crossKt;
}
