import type { Light } from '../flying/model';

/** All that a home-screen widget knows. Times are milliseconds since 1970; text is translated. */
export interface WidgetSnapshot {
  airfieldName: string;
  /** The deep link that a tap opens. */
  url: string;
  /** "Updated Wed 14:05". */
  updatedLabel: string;
  /** After this, `staleLabel` stands in place of `updatedLabel`. */
  staleAt: number;
  staleLabel: string;
  /** After this, or when no day holds the present, the lights are grey and `expiredLabel` is shown. */
  expiresAt: number;
  expiredLabel: string;
  days: WidgetDay[];
}

/** From the airfield's midnight, included, to its next, excluded. */
export interface WidgetDay {
  start: number;
  end: number;
  /** "Friday 8". The system may redraw late, and yesterday's green must not pass for today's. */
  label: string;
  /** Morning, midday and afternoon. */
  slots: WidgetSlot[];
}

export interface WidgetSlot {
  /** "Morning". */
  name: string;
  color: Light;
  /** The short reason, "Crosswind". */
  reason: string;
  /** For a screen reader: "Morning: red, crosswind". */
  spoken: string;
}
