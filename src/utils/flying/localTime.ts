// The only module that knows time zones. It carries its own zone data, since Intl on Hermes
// depends on the phone's and is wrong on iOS.
import moment from 'moment-timezone';
import type { LocalClock, LocalDate } from './model';
import { DAY_MS, MINUTE_MS } from './time';

/** The local time as if it were UTC: whole days and hours can be read from it by division. */
export function wallClockIn(timeZone: string): (ms: number) => number {
  const zone = moment.tz.zone(timeZone);
  if (!zone) {
    throw new Error(`Unknown time zone: ${timeZone}`);
  }
  return ms => ms - zone.utcOffset(ms) * MINUTE_MS;
}

export const wallClockMs = (ms: number, timeZone: string) => wallClockIn(timeZone)(ms);

const wallClockText = (ms: number, timeZone: string) =>
  new Date(wallClockMs(ms, timeZone)).toISOString();

export const localDate = (ms: number, timeZone: string): LocalDate =>
  wallClockText(ms, timeZone).slice(0, 10);

export const localClock = (ms: number, timeZone: string): LocalClock =>
  wallClockText(ms, timeZone).slice(11, 16);

/** A time that a clock change skips moves forward; one that it repeats is taken the first time. */
export const fromLocal = (date: LocalDate, clock: LocalClock, timeZone: string): number =>
  moment.tz(`${date}T${clock}`, timeZone).valueOf();

export const addDays = (date: LocalDate, days: number): LocalDate =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

/** "UTC+5:45". */
export function offsetName(ms: number, timeZone: string): string {
  const minutes = (wallClockMs(ms, timeZone) - ms) / MINUTE_MS;
  const [hours, rest] = [Math.floor(Math.abs(minutes) / 60), Math.abs(minutes) % 60];
  return `UTC${minutes < 0 ? '−' : '+'}${hours}${rest ? `:${rest}` : ''}`;
}

export const differsFromPhone = (ms: number, timeZone: string) =>
  wallClockMs(ms, timeZone) !== ms - new Date(ms).getTimezoneOffset() * MINUTE_MS;

export const isTimeZone = (name: string) => moment.tz.zone(name) !== null;

export const timeZoneNames = () => moment.tz.names();
