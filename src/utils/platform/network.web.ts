import type { Network } from './contracts';

const EVENTS = ['online', 'offline'];

export const network: Network = {
  watch(listener) {
    const report = () => listener(navigator.onLine);
    report();
    EVENTS.forEach(event => window.addEventListener(event, report));
    return () => EVENTS.forEach(event => window.removeEventListener(event, report));
  },
};
