import { formatOf } from '../store/selectors';
import { useAppState } from './useAppState';

/** Words and quantities in the pilot's language and units. */
export const useFormat = () => useAppState(formatOf);
