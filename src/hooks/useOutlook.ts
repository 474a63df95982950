import { outlookOf } from '../store/outlooks';
import type { Airfield } from '../utils/flying/model';
import { useAppState } from './useAppState';

export const useOutlook = (airfield: Airfield) => useAppState(state => outlookOf(state, airfield));
