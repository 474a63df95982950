import type { Airfield } from '../utils/flying/model';
import { buildOutlook, type DayOutlook } from '../utils/flying/outlook';
import { forecastOf } from './forecasts';
import type { AppState } from './state';

const latest = new WeakMap<Airfield, { inputs: unknown[]; days: DayOutlook[] }>();

/** Worked out once per change of airfield, forecast, limits or minute, however many screens show it. */
export function outlookOf({ pilot, nowMs }: AppState, airfield: Airfield): DayOutlook[] {
  const forecast = forecastOf(airfield);
  const inputs = [forecast, pilot.limits, nowMs];
  const known = latest.get(airfield);
  if (known?.inputs.every((input, index) => input === inputs[index])) {
    return known.days;
  }
  const days = buildOutlook(forecast, airfield, pilot.limits, new Date(nowMs));
  latest.set(airfield, { inputs, days });
  return days;
}
