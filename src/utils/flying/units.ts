import { tidy } from './rounding';

const KM_PER_NM = 1.852;
const KM_PER_MILE = 1.609344;

export interface Unit {
  symbol: string;
  /** shown = stored × factor + offset */
  factor: number;
  offset: number;
  /** Decimals worth showing. */
  digits: number;
}

const unit = (symbol: string, factor: number, digits = 0, offset = 0): Unit => ({
  symbol,
  factor,
  offset,
  digits,
});

/** The units that a pilot can choose, by the setting that holds the choice. The first is the stored one. */
export const UNIT_CHOICES = {
  speedUnit: {
    kt: unit('kt', 1),
    kmh: unit('km/h', KM_PER_NM),
    ms: unit('m/s', KM_PER_NM / 3.6, 1),
  },
  tempUnit: { c: unit('°C', 1), f: unit('°F', 1.8, 0, 32) },
  distUnit: { km: unit('km', 1, 1), mi: unit('mi', 1 / KM_PER_MILE, 1) },
  routeUnit: {
    nm: unit('NM', 1),
    km: unit('km', KM_PER_NM),
    mi: unit('mi', KM_PER_NM / KM_PER_MILE),
  },
};

export type UnitSettings = {
  [Setting in keyof typeof UNIT_CHOICES]: keyof (typeof UNIT_CHOICES)[Setting];
};

export const unitsOf = (settings: UnitSettings) => ({
  speed: UNIT_CHOICES.speedUnit[settings.speedUnit],
  temperature: UNIT_CHOICES.tempUnit[settings.tempUnit],
  visibility: UNIT_CHOICES.distUnit[settings.distUnit],
  distance: UNIT_CHOICES.routeUnit[settings.routeUnit],
  height: unit('ft', 1),
  precipitation: unit('mm', 1, 1),
  percent: unit('%', 1),
});

export type Quantity = keyof ReturnType<typeof unitsOf>;

export const toShown = (stored: number, { factor, offset }: Unit) => tidy(stored * factor + offset);
export const toStored = (shown: number, { factor, offset }: Unit) =>
  tidy((shown - offset) / factor);
