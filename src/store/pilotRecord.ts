import type { Airfield } from '../utils/flying/model';
import { DEFAULT_LIMITS } from '../utils/flying/limits';
import { device } from '../utils/platform/device';
import { firstSettings, type Settings } from '../utils/settings/settings';
import { goodEntries, partOf, readPreciousRecord, troubleOf } from './records';
import {
  airfieldSchema,
  alertRuleSchema,
  instant,
  limitsSchema,
  pilotSchema,
  routeSchema,
  settingsSchema,
  type Pilot,
} from './schemas';

export const PILOT_KEY = 'pilot';

/** Exactly one home: the one named, else the present one, else the first. */
export function withOneHome(airfields: Airfield[], homeId?: string): Airfield[] {
  const id = homeId ?? (airfields.find(airfield => airfield.isHome) ?? airfields[0])?.id;
  return airfields.map(airfield =>
    airfield.isHome === (airfield.id === id)
      ? airfield
      : { ...airfield, isHome: airfield.id === id },
  );
}

function rescueSettings(remains: unknown): Settings {
  const good = Object.entries(settingsSchema.shape).flatMap(([name, schema]) => {
    const setting = schema.safeParse(partOf(remains, name));
    return setting.success ? [[name, setting.data]] : [];
  });
  return { ...firstSettings(device.locale()), ...Object.fromEntries(good) };
}

/** Keeps every part that is still good. From nothing, it gives a new pilot. */
export function rescuePilot(remains?: unknown): Pilot {
  const limits = limitsSchema.safeParse(partOf(remains, 'limits')).data;
  return {
    settings: rescueSettings(partOf(remains, 'settings')),
    limits: limits ?? DEFAULT_LIMITS,
    // Lost limits are asked for again, never replaced by the defaults unseen.
    limitsUpdatedAt: (limits && instant.safeParse(partOf(remains, 'limitsUpdatedAt')).data) ?? null,
    airfields: withOneHome(goodEntries(partOf(remains, 'airfields'), airfieldSchema)),
    routes: goodEntries(partOf(remains, 'routes'), routeSchema),
    alertRules: goodEntries(partOf(remains, 'alertRules'), alertRuleSchema),
  };
}

export function readPilot() {
  const reading = readPreciousRecord(PILOT_KEY, pilotSchema);
  return {
    pilot: reading.status === 'whole' ? reading.data : rescuePilot(partOf(reading, 'remains')),
    pilotTrouble: troubleOf(reading),
  };
}
