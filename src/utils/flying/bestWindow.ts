import type { Instant } from './model';
import type { SlotHour } from './slots';
import { HOUR_MS } from './time';

export interface BestWindow {
  start: Instant;
  end: Instant;
  color: 'green' | 'yellow';
}

/** The stretches of consecutive hours of one colour that are still to be flown and fully forecast. */
export function windowsOf(hours: SlotHour[], color: BestWindow['color']): SlotHour[][] {
  const runs: SlotHour[][] = [];
  let expectedMs = NaN;
  for (const hour of hours) {
    if (hour.color === color && !hour.isOver && !hour.failures.includes('missing')) {
      const ms = Date.parse(hour.time);
      if (ms === expectedMs) {
        runs.at(-1)!.push(hour);
      } else {
        runs.push([hour]);
      }
      expectedMs = ms + HOUR_MS;
    }
  }
  return runs;
}

export const spanOf = (run: SlotHour[]) => ({ start: run[0]!.time, end: run.at(-1)!.end });

/** The longest run of green hours, else of yellow ones; of equals, the earliest. */
export function bestWindow(hours: SlotHour[]): BestWindow | null {
  for (const color of ['green', 'yellow'] as const) {
    const [longest] = windowsOf(hours, color).sort((a, b) => b.length - a.length);
    if (longest) {
      return { ...spanOf(longest), color };
    }
  }
  return null;
}
