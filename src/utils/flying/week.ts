import { isDaylight, sunTimes, type SunTimes } from './daylight';
import { addDays, fromLocal, localDate, wallClockIn, wallClockMs } from './localTime';
import type { Airfield, LocalDate, SlotName } from './model';
import { slotOfHour } from './slots';
import { DAY_MS, HOUR_MS, hourStart } from './time';

const DAYS_SHOWN = 7;

export interface DaylightHour {
  startMs: number;
  /** 60 minutes on, or at a dusk within the hour. */
  endMs: number;
  slot: SlotName;
}

export interface LocalDay {
  date: LocalDate;
  sun: SunTimes;
  hours: DaylightHour[];
}

/** The airfield's seven days from today, with their daylight hours. No weather is involved. */
export function weekAt(airfield: Airfield, nowMs: number): LocalDay[] {
  const { timeZone } = airfield;
  const today = localDate(nowMs, timeZone);
  const noonMs = fromLocal(today, '12:00', timeZone);
  const sunOn = (day: number) => sunTimes(noonMs + day * DAY_MS, airfield);

  const days = Array.from({ length: DAYS_SHOWN }, (_, day): LocalDay => ({
    date: addDays(today, day),
    sun: sunOn(day),
    hours: [],
  }));
  // Far north, yesterday's dusk can fall in today's first hours.
  const dusksMs = [sunOn(-1), ...days.map(day => day.sun)].flatMap(({ civilDusk }) =>
    civilDusk ? [Date.parse(civilDusk)] : [],
  );

  const wallClock = wallClockIn(timeZone);
  const todayWallMs = Date.parse(today);
  for (let ms = hourStart(noonMs - DAY_MS); ms < noonMs + DAYS_SHOWN * DAY_MS; ms += HOUR_MS) {
    const sinceMidnightMs = wallClock(ms) - todayWallMs;
    const day = days[Math.floor(sinceMidnightMs / DAY_MS)];
    if (day && isDaylight(ms, airfield)) {
      day.hours.push({
        startMs: ms,
        endMs: endOfHour(ms, dusksMs),
        slot: slotOfHour((sinceMidnightMs % DAY_MS) / HOUR_MS),
      });
    }
  }
  return days;
}

/** The slot that holds the forecast hour in which a moment lies. */
export function slotAt(ms: number, timeZone: string): { date: LocalDate; slot: SlotName } {
  const startMs = hourStart(ms);
  return {
    date: localDate(startMs, timeZone),
    slot: slotOfHour((wallClockMs(startMs, timeZone) % DAY_MS) / HOUR_MS),
  };
}

const endOfHour = (startMs: number, dusksMs: number[]) =>
  Math.min(startMs + HOUR_MS, dusksMs.find(duskMs => duskMs >= startMs) ?? Infinity);
