import type { Instant } from './model';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const toInstant = (ms: number): Instant => new Date(ms).toISOString().replace('.000Z', 'Z');

/** The whole UTC hour in which a moment lies: forecasts have a record for each. */
export const hourStart = (ms: number) => Math.floor(ms / HOUR_MS) * HOUR_MS;
