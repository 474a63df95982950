import * as z from 'zod/mini';
import { emptyRecord } from '../utils/flying/hourly';
import type {
  Airfield,
  Forecast,
  HourForecast,
  Instant,
  Position,
  WeatherField,
} from '../utils/flying/model';
import { storage } from '../utils/platform/storage';
import { readRecord } from './records';
import { instant } from './schemas';
import { persist } from './state';

/** An hour is stored as its time and these, in this order: a quarter of the size of named fields. */
const COLUMNS: WeatherField[] = [
  'windKt',
  'windDirDeg',
  'gustKt',
  'visM',
  'lowCloudPct',
  'cloudBaseFt',
  'precipMm',
  'tempC',
  'dewPointC',
  'qnhHpa',
  'weatherCode',
];

const stampSchema = z.object({ fetchedAt: instant, lat: z.number(), lon: z.number() });

const forecastSchema = z.extend(stampSchema, {
  hours: z.array(
    z.tuple([instant, z.array(z.nullable(z.number())).check(z.length(COLUMNS.length))]),
  ),
});

const keyOf = (airfieldId: string) => `forecast/${airfieldId}`;

export const isSamePlace = (a: Position, b: Position) => a.lat === b.lat && a.lon === b.lon;

/** By airfield id. Each is read from storage when first wanted, so launch reads only the one shown. */
const loaded = new Map<string, (Forecast & Position) | null>();

function read(airfieldId: string): (Forecast & Position) | null {
  const reading = readRecord(keyOf(airfieldId), forecastSchema);
  if (reading.status !== 'whole') {
    return null;
  }
  const hours = reading.data.hours.map(([time, values]) => {
    const hour = emptyRecord(Date.parse(time));
    COLUMNS.forEach((field, index) => (hour[field] = values[index]!));
    return hour;
  });
  return { ...reading.data, hours };
}

/** Null when there is none for the place where the airfield now is. */
export function forecastOf(airfield: Airfield): Forecast | null {
  if (!loaded.has(airfield.id)) {
    loaded.set(airfield.id, read(airfield.id));
  }
  const forecast = loaded.get(airfield.id);
  return forecast && isSamePlace(forecast, airfield) ? forecast : null;
}

/** Skips checking the hours of a forecast that is not loaded, which for fifty airfields would hold up the launch. */
export function fetchedAtOf(airfield: Airfield): Instant | null {
  if (loaded.has(airfield.id)) {
    return forecastOf(airfield)?.fetchedAt ?? null;
  }
  const reading = readRecord(keyOf(airfield.id), stampSchema);
  return reading.status === 'whole' && isSamePlace(reading.data, airfield)
    ? reading.data.fetchedAt
    : null;
}

/** A forecast that cannot be written is still used until the app closes. */
export function keepForecast({ id, lat, lon }: Airfield, hours: HourForecast[]) {
  const forecast = { fetchedAt: new Date().toISOString(), lat, lon, hours };
  loaded.set(id, forecast);
  persist(keyOf(id), {
    ...forecast,
    hours: hours.map(hour => [hour.time, COLUMNS.map(field => hour[field])]),
  });
}

export function dropForecast(airfieldId: string) {
  loaded.delete(airfieldId);
  storage.remove(keyOf(airfieldId));
}

export const forgetLoadedForecasts = () => loaded.clear();
