import { MINUTE_MS } from '../flying/time';
import type { BackgroundRefresh } from './contracts';

/** A page can only check while its tab stays open. */
export const backgroundRefresh: BackgroundRefresh = {
  register(check) {
    setInterval(check, 15 * MINUTE_MS);
  },
};
