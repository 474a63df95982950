import type { Airfield, HourForecast, Limits, WeatherField } from './model';
import { tidy, toTenth } from './rounding';
import { bestEnd, endWinds, isUsable, type EndWind, type Wind } from './runwayWind';

/** Rising air meets its dew point about 400 ft up for each °C between the two. */
const BASE_FT_PER_C = 400;

/** An hour without one of these is never green. */
const REQUIRED = [
  'windKt',
  'windDirDeg',
  'gustKt',
  'visM',
  'lowCloudPct',
  'precipMm',
  'tempC',
  'qnhHpa',
] as const satisfies WeatherField[];
export type RequiredField = (typeof REQUIRED)[number];

/** One hour's forecast at one airfield, worked into the numbers that the rules look at. */
export interface Conditions {
  forecast: HourForecast;
  /** Never under the mean. */
  gustKt: number | null;
  spreadKt: number | null;
  baseFt: number | null;
  /** The forecast gives no cloud base, so `baseFt` is an estimate if it is anything. */
  baseEstimated: boolean;
  runways: 'usable' | 'closed' | 'unknown';
  /** Empty when the wind or the runways are unknown. */
  ends: EndWind[];
  best: EndWind | null;
  missing: RequiredField[];
}

function estimateBaseFt({ tempC, dewPointC }: HourForecast): number | null {
  return tempC === null || dewPointC === null
    ? null
    : Math.max(0, Math.round(tidy((tempC - dewPointC) * BASE_FT_PER_C)));
}

function windOf({ windKt, windDirDeg }: HourForecast, gustKt: number | null): Wind | null {
  const fromDeg = windKt === 0 ? 0 : windDirDeg;
  return windKt === null || fromDeg === null ? null : { fromDeg, meanKt: windKt, gustKt };
}

export function conditionsOf(
  forecast: HourForecast,
  { runways }: Airfield,
  limits: Limits,
): Conditions {
  const { windKt } = forecast;
  const gustKt = forecast.gustKt === null ? null : Math.max(forecast.gustKt, windKt ?? 0);
  const wind = windOf(forecast, gustKt);
  const usable = runways.filter(isUsable);
  const allClosed = runways.length > 0 && runways.every(runway => runway.closed);
  const ends = wind ? usable.flatMap(runway => endWinds(runway, wind)) : [];

  return {
    forecast,
    gustKt,
    spreadKt: gustKt === null || windKt === null ? null : toTenth(gustKt - windKt),
    baseFt: forecast.cloudBaseFt ?? estimateBaseFt(forecast),
    baseEstimated: forecast.cloudBaseFt === null,
    runways: usable.length > 0 ? 'usable' : allClosed ? 'closed' : 'unknown',
    ends,
    best: bestEnd(ends, limits.maxTailKt),
    missing: REQUIRED.filter(
      field => forecast[field] === null && !(field === 'windDirDeg' && windKt === 0),
    ),
  };
}
