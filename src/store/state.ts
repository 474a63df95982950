import { createStore } from 'zustand/vanilla';
import { MINUTE_MS } from '../utils/flying/time';
import type { TextKey, TextValues } from '../utils/i18n/translate';
import type { FailureKind } from '../utils/openMeteo/failure';
import { rescuePilot } from './pilotRecord';
import { writeRecord, type Trouble } from './records';
import type { AlertLog, Logbook, Pilot } from './schemas';

export interface Toast {
  key: TextKey;
  values?: TextValues;
}

export interface AppState {
  pilot: Pilot;
  pilotTrouble: Trouble | null;
  /** Null until a screen needs it, so that a long logbook does not slow the launch. */
  logbook: Logbook | null;
  logbookTrouble: Trouble | null;
  alertLog: AlertLog;
  /** Moves each minute, and whenever a forecast arrives. */
  nowMs: number;
  /** Null shows the home airfield. */
  chosenAirfieldId: string | null;
  isConnected: boolean;
  /** By airfield id. */
  refreshing: Record<string, boolean>;
  /** By airfield id, why the last fetch failed. */
  failures: Record<string, FailureKind | null>;
  toast: Toast | null;
}

export const blankState = (): AppState => ({
  pilot: rescuePilot(),
  pilotTrouble: null,
  logbook: null,
  logbookTrouble: null,
  alertLog: { lastCheckAt: null, announced: {} },
  nowMs: Date.now(),
  chosenAirfieldId: null,
  isConnected: true,
  refreshing: {},
  failures: {},
  toast: null,
});

export const store = createStore<AppState>(blankState);

/** Within one minute nothing on screen changes, so nothing is worked out or drawn again. */
export function tick() {
  if (Math.floor(Date.now() / MINUTE_MS) !== Math.floor(store.getState().nowMs / MINUTE_MS)) {
    store.setState({ nowMs: Date.now() });
  }
}

export const showToast = (key: TextKey, values?: TextValues) =>
  store.setState({ toast: { key, values } });
export const hideToast = () => store.setState({ toast: null });

/** Writes a record, and tells the pilot if that failed. */
export function persist(key: string, data: unknown): boolean {
  const result = writeRecord(key, data);
  if (result !== 'saved') {
    showToast(`storage.${result}`);
  }
  return result === 'saved';
}

/** `list` with `entry` in place of the one with its id, or added. Null, after saying so, when there is no room. */
export function withEntry<Entry extends { id: string }>(
  list: Entry[],
  entry: Entry,
  most: number,
): Entry[] | null {
  if (list.some(({ id }) => id === entry.id)) {
    return list.map(old => (old.id === entry.id ? entry : old));
  }
  if (list.length >= most) {
    showToast('storage.full', { most });
    return null;
  }
  return [...list, entry];
}
