import { toRadians, wrap360 } from '../../src/utils/flying/angles';
import { emptyRecord } from '../../src/utils/flying/hourly';
import type { HourForecast, Position } from '../../src/utils/flying/model';
import { toTenth } from '../../src/utils/flying/rounding';
import { DAY_MS, HOUR_MS } from '../../src/utils/flying/time';
import { VARIABLES } from '../../src/utils/openMeteo/request';

const clamp = (value: number, min: number, max: number) => Math.min(max, Math.max(min, value));

/**
 * Believable weather, always the same for a place and hour: a front passes every five days or so,
 * the sun stirs the wind each afternoon, and nearby airfields get nearly the same.
 */
export function madeUpHour({ lat, lon }: Position, ms: number): HourForecast {
  const days = ms / DAY_MS;
  const wave = (periodDays: number) =>
    Math.sin(2 * Math.PI * (days / periodDays + lat / 50 - lon / 70));
  const front = clamp(wave(5.3) * 1.6 - 0.6 + wave(2.1) * 0.15, 0, 1);
  // −1 before dawn, 1 in mid-afternoon, by the sun's own time.
  const heat = Math.sin(2 * Math.PI * (days + lon / 360 - 9 / 24));
  const summer = -Math.cos((2 * Math.PI * (days - 20)) / 365.25) * Math.sin(toRadians(lat));

  const windKt = clamp(4.5 + 2.5 * heat + 2.5 * wave(3.1) + 11 * front, 0, 60);
  const tempC = 30 * Math.cos(toRadians(lat)) - 7 + 13 * summer + 5 * heat * (1 - front);
  const dewGapC = clamp((8 + 4.5 * heat + 2 * wave(3.7)) * (1 - 0.8 * front), 0.3, 25);
  const precipMm = toTenth(clamp((front - 0.7) * 7, 0, 3));
  const lowCloudPct = Math.round(clamp(8 + 10 * heat + 100 * front, 0, 100));
  const wetCode = tempC < 0 ? 71 : tempC > 24 && front > 0.9 ? 95 : 61;

  return {
    ...emptyRecord(ms),
    windKt: toTenth(windKt),
    windDirDeg: Math.round(wrap360(250 + 70 * wave(4.3) + 20 * heat)) || 360,
    gustKt: toTenth(windKt * (1.4 + 0.15 * heat) + 1),
    visM: Math.round(clamp(dewGapC * 5000 - precipMm * 1500, 800, 45_000) / 20) * 20,
    lowCloudPct,
    precipMm,
    tempC: toTenth(tempC),
    dewPointC: toTenth(tempC - dewGapC),
    qnhHpa: toTenth(1016 - 11 * wave(5.3)),
    weatherCode: precipMm > 0 ? wetCode : Math.round(lowCloudPct / 34),
  };
}

/** The hours that the app's request covers: from yesterday's UTC midnight, nine days. */
export function requestedHoursMs(nowMs: number): number[] {
  const startMs = (Math.floor(nowMs / DAY_MS) - 1) * DAY_MS;
  return Array.from({ length: 9 * 24 }, (_, hour) => startMs + hour * HOUR_MS);
}

/** Hours in the shape of Open-Meteo's reply. */
export function replyOf(hours: HourForecast[]) {
  const fields = Object.keys(VARIABLES) as (keyof typeof VARIABLES)[];
  const perVariable = <Value>(valueOf: (field: keyof typeof VARIABLES) => Value) =>
    Object.fromEntries(fields.map(field => [VARIABLES[field].name, valueOf(field)]));
  return {
    utc_offset_seconds: 0,
    timezone: 'GMT',
    hourly_units: { time: 'iso8601', ...perVariable(field => VARIABLES[field].unit ?? 'wmo code') },
    hourly: {
      time: hours.map(hour => hour.time.slice(0, 16)),
      ...perVariable(field => hours.map(hour => hour[field])),
    },
  };
}

export const madeUpReply = (position: Position, nowMs: number) =>
  replyOf(requestedHoursMs(nowMs).map(ms => madeUpHour(position, ms)));
