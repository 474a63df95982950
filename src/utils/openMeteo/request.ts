import type { Position, WeatherField } from '../flying/model';

export const OPEN_METEO_URL = 'https://api.open-meteo.com/v1/forecast';

interface Variable {
  name: string;
  /** Null where the unit does not matter. */
  unit: string | null;
  /** A value outside this range cannot be true, and counts as missing. */
  range: [min: number, max: number];
}

/** `cloud_base` is not asked for: it exists only around northern Europe, and is 0 for a clear sky. */
export const VARIABLES: Record<Exclude<WeatherField, 'cloudBaseFt'>, Variable> = {
  // Wind and rain have no top: an absurd gale had better be red than missing.
  windKt: { name: 'wind_speed_10m', unit: 'kn', range: [0, Infinity] },
  windDirDeg: { name: 'wind_direction_10m', unit: '°', range: [0, 360] },
  gustKt: { name: 'wind_gusts_10m', unit: 'kn', range: [0, Infinity] },
  visM: { name: 'visibility', unit: 'm', range: [0, Infinity] },
  lowCloudPct: { name: 'cloud_cover_low', unit: '%', range: [0, 100] },
  precipMm: { name: 'precipitation', unit: 'mm', range: [0, Infinity] },
  tempC: { name: 'temperature_2m', unit: '°C', range: [-100, 70] },
  dewPointC: { name: 'dew_point_2m', unit: '°C', range: [-120, 70] },
  // Not `surface_pressure`, which would count the elevation twice in the density altitude.
  qnhHpa: { name: 'pressure_msl', unit: 'hPa', range: [800, 1150] },
  weatherCode: { name: 'weather_code', unit: null, range: [0, 99] },
};

/** All that leaves the device. */
export const forecastQuery = ({ lat, lon }: Position) => ({
  latitude: lat,
  longitude: lon,
  hourly: Object.values(VARIABLES)
    .map(variable => variable.name)
    .join(','),
  wind_speed_unit: 'kn',
  // A local zone would be given one offset for the whole week, across a clock change too.
  timezone: 'GMT',
  // Days count from UTC midnight: it takes these nine to cover seven local days in every zone.
  past_days: 1,
  forecast_days: 8,
});
