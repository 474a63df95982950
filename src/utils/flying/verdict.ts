import type { HourColor } from './model';
import { tidy } from './rounding';

/** What one rule makes of one hour. Numbers are in the stored units: kt, km, ft, mm, °C, %. */
export interface Verdict {
  color: HourColor;
  value: number | null;
  limit: number | null;
  /** Where yellow starts, for a limit that has a margin. */
  margin: number | null;
  /** Over 1 is beyond the limit. Null for a rule that is not ranked by degree. */
  ratio: number | null;
}

/** Stands in for the ratio of a visibility or base of 0, since Infinity must reach no screen. */
const LARGEST_RATIO = 1e6;

/** A rule that either fires or does not. The numbers are only for explaining it. */
export const flag = (
  color: 'yellow' | 'red',
  value: number | null = null,
  limit: number | null = null,
): Verdict => ({ color, value, limit, margin: null, ratio: null });

/** A wind limit. Its margin is rounded down to a whole knot, and a calm is never yellow. */
export function atMost(value: number | null, limit: number, marginPct: number): Verdict | null {
  if (value === null) {
    return null;
  }
  const margin = Math.floor(tidy((limit * (100 - marginPct)) / 100));
  const color = value > limit ? 'red' : value >= margin && value > 0 ? 'yellow' : 'green';
  return { color, value, limit, margin, ratio: value / limit };
}

/** A visibility or cloud limit. */
export function atLeast(value: number | null, limit: number, marginPct: number): Verdict | null {
  if (value === null) {
    return null;
  }
  const margin = tidy((limit * (100 + marginPct)) / 100);
  const color = value < limit ? 'red' : value <= margin ? 'yellow' : 'green';
  return { color, value, limit, margin, ratio: Math.min(limit / value, LARGEST_RATIO) };
}

/** The tailwind limit, which may be 0: so any tailwind is yellow, and the ratio is no quotient. */
export function tailwindVerdict(value: number, limit: number): Verdict | null {
  if (value === 0) {
    return null;
  }
  const color = value > limit ? 'red' : 'yellow';
  return { color, value, limit, margin: 0, ratio: 1 + (value - limit) / 10 };
}
