import type { Limits, Route } from '../utils/flying/model';
import { MOST } from '../utils/settings/capacity';
import type { Settings } from '../utils/settings/settings';
import { PILOT_KEY } from './pilotRecord';
import { publishWidget } from './publishWidget';
import type { Pilot } from './schemas';
import { persist, store, withEntry } from './state';

// Every action that saves returns whether it did. After a failure, nothing has changed.

export function savePilot(change: Partial<Pilot>): boolean {
  const pilot = { ...store.getState().pilot, ...change };
  if (!persist(PILOT_KEY, pilot)) {
    return false;
  }
  store.setState({ pilot });
  publishWidget();
  return true;
}

export const changeSettings = (change: Partial<Settings>) =>
  savePilot({ settings: { ...store.getState().pilot.settings, ...change } });

export const acceptDisclaimer = () =>
  changeSettings({ disclaimerAcceptedAt: new Date().toISOString() });

export const saveLimits = (limits: Limits) =>
  savePilot({ limits, limitsUpdatedAt: new Date().toISOString() });

export function saveRoute(route: Route): boolean {
  const routes = withEntry(store.getState().pilot.routes, route, MOST.routes);
  return routes !== null && savePilot({ routes });
}

export const deleteRoute = (id: string) =>
  savePilot({ routes: store.getState().pilot.routes.filter(route => route.id !== id) });

/** The pilot has read the report: what was rescued now replaces the damaged record. */
export function acknowledgePilotDamage() {
  if (savePilot({})) {
    store.setState({ pilotTrouble: null });
  }
}
