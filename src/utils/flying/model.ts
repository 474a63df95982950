/** An ISO 8601 instant ending in Z. */
export type Instant = string;
/** A calendar date at the airfield, YYYY-MM-DD. */
export type LocalDate = string;
/** A wall-clock time at the airfield, HH:mm. */
export type LocalClock = string;

export interface Position {
  lat: number;
  lon: number;
}

/** `inAndOut` is a sloping strip: land on the first end, take off the other way. */
export const RUNWAY_USES = ['either', 'firstOnly', 'inAndOut'] as const;
export type RunwayUse = (typeof RUNWAY_USES)[number];

export interface Runway {
  id: string;
  /** Both ends, such as "09/27". */
  designator: string;
  /** Of the first end, 0–359. */
  headingTrueDeg: number | null;
  /** The heading comes from the designator and the magnetic declination, not from a survey. */
  headingEstimated: boolean;
  lengthFt: number | null;
  surface: string | null;
  closed: boolean;
  use: RunwayUse;
}

export interface Frequency {
  id: string;
  type: string;
  description: string;
  mhz: number;
}

export interface Airfield extends Position {
  id: string;
  /** OurAirports' ident, or null when entered by hand. */
  sourceIdent: string | null;
  name: string;
  elevationFt: number | null;
  /** IANA name. */
  timeZone: string;
  isHome: boolean;
  createdAt: Instant;
  runways: Runway[];
  frequencies: Frequency[];
}

export interface Limits {
  maxMeanKt: number;
  maxGustKt: number;
  maxCrossKt: number;
  maxSpreadKt: number;
  maxTailKt: number;
  minVisKm: number;
  minCloudBaseFt: number;
  marginPct: number;
}

/** Null is missing, never 0. Gust and precipitation describe the hour before `time`. */
export interface HourForecast {
  time: Instant;
  windKt: number | null;
  /** True, where the wind comes from, 0–360. */
  windDirDeg: number | null;
  gustKt: number | null;
  visM: number | null;
  lowCloudPct: number | null;
  /** Above the ground. */
  cloudBaseFt: number | null;
  precipMm: number | null;
  tempC: number | null;
  dewPointC: number | null;
  /** Pressure at mean sea level. */
  qnhHpa: number | null;
  /** WMO code. */
  weatherCode: number | null;
}
export type WeatherField = Exclude<keyof HourForecast, 'time'>;

export interface Forecast {
  fetchedAt: Instant;
  hours: HourForecast[];
}

export type HourColor = 'green' | 'yellow' | 'red';
export type Light = HourColor | 'unknown';

export const SLOT_NAMES = ['morning', 'midday', 'afternoon'] as const;
export type SlotName = (typeof SLOT_NAMES)[number];

export interface Route {
  id: string;
  name: string;
  airfieldIds: string[];
  tasKt: number;
  departAt: Instant;
}

export const COMFORTS = ['easy', 'ok', 'hard', 'too_much'] as const;
export type Comfort = (typeof COMFORTS)[number];

export interface Flight {
  id: string;
  date: LocalDate;
  airfieldId: string;
  /** Shown once the airfield has been deleted. */
  airfieldName: string;
  /** One end, such as "27", or empty. */
  runway: string;
  takeoff: LocalClock;
  /** Earlier than `takeoff` when the landing is after midnight. */
  landing: LocalClock;
  meanKt: number;
  gustKt: number | null;
  windDirDeg: number | null;
  crossKt: number | null;
  comfort: Comfort;
  notes: string;
}

export interface AlertRule {
  airfieldId: string;
  enabled: boolean;
  horizonDays: 1 | 2 | 3;
  minColor: 'green' | 'yellow';
}
