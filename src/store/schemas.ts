// Format 1 of what is stored, as described in docs/data.md.
import * as z from 'zod/mini';
import { isTimeZone } from '../utils/flying/localTime';
import { COMFORTS, RUNWAY_USES } from '../utils/flying/model';
import { UNIT_CHOICES } from '../utils/flying/units';
import { LANGUAGES, THEMES } from '../utils/settings/settings';

const text = z.string();
const number = z.number();
const positive = number.check(z.positive());
const amount = number.check(z.nonnegative());
const between = (min: number, max: number) => number.check(z.gte(min), z.lte(max));
const keyOf = <Choices extends object>(choices: Choices) =>
  z.enum(Object.keys(choices) as (keyof Choices & string)[]);
const clock = z.iso.time({ precision: -1 });
export const instant = z.iso.datetime();

export const settingsSchema = z.object({
  theme: z.enum(THEMES),
  lang: z.enum(LANGUAGES),
  speedUnit: keyOf(UNIT_CHOICES.speedUnit),
  tempUnit: keyOf(UNIT_CHOICES.tempUnit),
  distUnit: keyOf(UNIT_CHOICES.distUnit),
  routeUnit: keyOf(UNIT_CHOICES.routeUnit),
  widgetAirfieldId: z.nullable(text),
  onlineMap: z.boolean(),
  disclaimerAcceptedAt: z.nullable(instant),
});

export const limitsSchema = z.object({
  maxMeanKt: positive,
  maxGustKt: positive,
  maxCrossKt: positive,
  maxSpreadKt: positive,
  maxTailKt: amount,
  minVisKm: positive,
  minCloudBaseFt: positive,
  marginPct: between(0, 100),
});

export const airfieldSchema = z.object({
  id: text,
  sourceIdent: z.nullable(text),
  name: text,
  lat: between(-90, 90),
  lon: between(-180, 180),
  elevationFt: z.nullable(number),
  timeZone: text.check(z.refine(isTimeZone)),
  isHome: z.boolean(),
  createdAt: instant,
  runways: z.array(
    z.object({
      id: text,
      designator: text,
      headingTrueDeg: z.nullable(between(0, 360)),
      headingEstimated: z.boolean(),
      lengthFt: z.nullable(number),
      surface: z.nullable(text),
      closed: z.boolean(),
      use: z.enum(RUNWAY_USES),
    }),
  ),
  frequencies: z.array(z.object({ id: text, type: text, description: text, mhz: positive })),
});

export const routeSchema = z.object({
  id: text,
  name: text,
  airfieldIds: z.array(text).check(z.minLength(2)),
  tasKt: positive,
  departAt: instant,
});

export const alertRuleSchema = z.object({
  airfieldId: text,
  enabled: z.boolean(),
  horizonDays: z.literal([1, 2, 3]),
  minColor: z.enum(['green', 'yellow']),
});

export const pilotSchema = z.object({
  settings: settingsSchema,
  limits: limitsSchema,
  /** Null until the pilot has looked at the limits and saved them. No light is shown before. */
  limitsUpdatedAt: z.nullable(instant),
  airfields: z.array(airfieldSchema),
  routes: z.array(routeSchema),
  alertRules: z.array(alertRuleSchema),
});
export type Pilot = z.output<typeof pilotSchema>;

export const flightSchema = z.object({
  id: text,
  date: z.iso.date(),
  airfieldId: text,
  airfieldName: text,
  runway: text,
  takeoff: clock,
  landing: clock,
  meanKt: amount,
  gustKt: z.nullable(amount),
  windDirDeg: z.nullable(between(0, 360)),
  crossKt: z.nullable(amount),
  comfort: z.enum(COMFORTS),
  notes: text,
});

export const logbookSchema = z.object({
  /** Newest first. */
  flights: z.array(flightSchema),
  /** The suggestions for these flights have been accepted or dismissed. */
  suggestionsAnswered: z.boolean(),
});
export type Logbook = z.output<typeof logbookSchema>;

export const alertLogSchema = z.object({
  lastCheckAt: z.nullable(instant),
  /** By airfield id, the slots that the pilot has been told of. */
  announced: z.record(text, z.array(text)),
});
export type AlertLog = z.output<typeof alertLogSchema>;
