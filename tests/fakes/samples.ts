import type { Pilot } from '../../src/store/schemas';
import { DEFAULT_LIMITS } from '../../src/utils/flying/limits';
import { firstSettings, type Settings } from '../../src/utils/settings/settings';
import type { Airfield, Flight, HourForecast, Runway } from '../../src/utils/flying/model';

export const aRunway = (change: Partial<Runway> = {}): Runway => ({
  id: 'runway',
  designator: '09/27',
  headingTrueDeg: 90,
  headingEstimated: false,
  lengthFt: null,
  surface: null,
  closed: false,
  use: 'either',
  ...change,
});

/** A made-up strip near Madrid with runway 09/27. */
export const anAirfield = (change: Partial<Airfield> = {}): Airfield => ({
  id: 'vega',
  sourceIdent: null,
  name: 'La Vega',
  lat: 40.2,
  lon: -4,
  elevationFt: 2000,
  timeZone: 'Europe/Madrid',
  isHome: true,
  createdAt: '2027-01-01T00:00:00Z',
  runways: [aRunway()],
  frequencies: [],
  ...change,
});

/** Green on runway 09/27 under the default limits. */
export const anHour = (change: Partial<HourForecast> = {}): HourForecast => ({
  time: '2027-06-01T10:00:00Z',
  windKt: 6,
  windDirDeg: 90,
  gustKt: 9,
  visM: 24_000,
  lowCloudPct: 20,
  cloudBaseFt: null,
  precipMm: 0,
  tempC: 18,
  dewPointC: 6,
  qnhHpa: 1016,
  weatherCode: 1,
  ...change,
});

export const aFlight = (change: Partial<Flight> = {}): Flight => ({
  id: 'flight',
  date: '2027-05-01',
  airfieldId: 'vega',
  airfieldName: 'La Vega',
  runway: '09',
  takeoff: '10:00',
  landing: '11:00',
  meanKt: 8,
  gustKt: null,
  windDirDeg: null,
  crossKt: null,
  comfort: 'easy',
  notes: '',
  ...change,
});

/** Past the first run. */
export const aPilot = ({
  settings,
  ...change
}: Partial<Omit<Pilot, 'settings'>> & { settings?: Partial<Settings> } = {}): Pilot => ({
  settings: { ...firstSettings('en'), disclaimerAcceptedAt: '2026-01-01T00:00:00Z', ...settings },
  limits: DEFAULT_LIMITS,
  limitsUpdatedAt: '2026-01-01T00:00:00Z',
  airfields: [anAirfield()],
  routes: [],
  alertRules: [],
  ...change,
});
