import { PALETTES } from '../utils/theme/palettes';
import { useAppState } from './useAppState';

export const useTheme = () => useAppState(state => PALETTES[state.pilot.settings.theme]);
