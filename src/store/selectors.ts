import type { Airfield, AlertRule } from '../utils/flying/model';
import { formatFor } from '../utils/i18n/format';
import type { AppState } from './state';

export const formatOf = ({ pilot }: AppState) => formatFor(pilot.settings);

export const airfieldById = (
  { pilot }: AppState,
  id: string | null | undefined,
): Airfield | undefined => pilot.airfields.find(airfield => airfield.id === id);

export const homeAirfield = ({ pilot }: AppState) =>
  pilot.airfields.find(airfield => airfield.isHome);

export const shownAirfield = (state: AppState) =>
  airfieldById(state, state.chosenAirfieldId) ?? homeAirfield(state);

export function widgetAirfield(state: AppState): Airfield | undefined {
  const { widgetAirfieldId } = state.pilot.settings;
  return widgetAirfieldId === null ? homeAirfield(state) : airfieldById(state, widgetAirfieldId);
}

export const alertRuleOf = ({ pilot }: AppState, airfieldId: string): AlertRule | undefined =>
  pilot.alertRules.find(rule => rule.airfieldId === airfieldId);

export type Stage = 'disclaimer' | 'airfield' | 'limits' | 'ready';

/** How far the first run has come. It is derived, so the first run resumes where it stopped. */
export function stageOf({ pilot }: AppState): Stage {
  if (!pilot.settings.disclaimerAcceptedAt) {
    return 'disclaimer';
  }
  if (pilot.limitsUpdatedAt) {
    return 'ready';
  }
  return pilot.airfields.length === 0 ? 'airfield' : 'limits';
}
