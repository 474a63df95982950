import { bestWindow, type BestWindow } from './bestWindow';
import type { SunTimes } from './daylight';
import { freshnessOf } from './freshness';
import { emptyRecord, recordsByTime } from './hourly';
import { judgeHourBefore, type HourResult } from './judgeHour';
import {
  SLOT_NAMES,
  type Airfield,
  type Forecast,
  type Limits,
  type LocalDate,
  type SlotName,
} from './model';
import { judgedSlot, unknownSlot, type SlotHour, type SlotResult } from './slots';
import { HOUR_MS, toInstant } from './time';
import { weekAt, type DaylightHour, type LocalDay } from './week';

export interface DayOutlook extends SunTimes {
  date: LocalDate;
  /** Morning, midday and afternoon. */
  slots: SlotResult[];
  bestWindow: BestWindow | null;
}

/** Seven days at the airfield, today first. Without a forecast, every slot is unknown. */
export function buildOutlook(
  forecast: Forecast | null,
  airfield: Airfield,
  limits: Limits,
  now: Date,
): DayOutlook[] {
  const nowMs = now.getTime();
  const records = recordsByTime(forecast?.hours ?? []);
  const expired = forecast !== null && freshnessOf(forecast.fetchedAt, nowMs) === 'expired';

  const judged = new Map<number, HourResult>();

  /** Backwards, so that each hour is judged once and then serves as the next of the one before. */
  function judgeDaylight(hours: DaylightHour[]): SlotHour[] {
    const judgeAt = (ms: number, next?: HourResult) =>
      judgeHourBefore(next, records.get(ms) ?? emptyRecord(ms), airfield, limits);

    return [...hours]
      .reverse()
      .map(({ startMs, endMs }) => {
        const nextMs = startMs + HOUR_MS;
        const result = judgeAt(startMs, judged.get(nextMs) ?? judgeAt(nextMs));
        judged.set(startMs, result);
        return Object.assign(result, { end: toInstant(endMs), isOver: endMs <= nowMs });
      })
      .reverse();
  }

  function slotOf(day: LocalDay, slot: SlotName): SlotResult {
    const hours = day.hours.filter(hour => hour.slot === slot);
    const place = { date: day.date, slot, isOver: (hours.at(-1)?.endMs ?? Infinity) <= nowMs };
    if (hours.length === 0) {
      return unknownSlot(place, 'noDaylight');
    }
    if (expired) {
      return unknownSlot(place, 'expired');
    }
    return hours.some(hour => records.has(hour.startMs))
      ? judgedSlot(place, judgeDaylight(hours))
      : unknownSlot(place, 'notCovered');
  }

  return weekAt(airfield, nowMs).map(day => {
    // Afternoon first, so that a slot's last hour finds its next one already judged.
    const slots = [...SLOT_NAMES]
      .reverse()
      .map(slot => slotOf(day, slot))
      .reverse();
    return {
      date: day.date,
      ...day.sun,
      slots,
      bestWindow: bestWindow(slots.flatMap(slot => slot.hours)),
    };
  });
}
