import { useAppState } from './useAppState';

/** Milliseconds, to the minute. */
export const useNow = () => useAppState(state => state.nowMs);
