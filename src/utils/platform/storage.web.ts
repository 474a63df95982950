import type { KeyValueStorage } from './contracts';
import { weatherSource } from './weatherSource';

/** The demo and the real app may be served at one address; neither sees the other's data. */
const PREFIX = weatherSource.demoNotice ? 'airfield-go-no-go-demo/' : 'airfield-go-no-go/';

export const storage: KeyValueStorage = {
  read: key => localStorage.getItem(PREFIX + key),
  write: (key, value) => localStorage.setItem(PREFIX + key, value),
  remove: key => localStorage.removeItem(PREFIX + key),
  clear: () =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(PREFIX))
      .forEach(key => localStorage.removeItem(key)),
  onOutsideChange(listener) {
    const onStorage = ({ key }: StorageEvent) => (key ?? PREFIX).startsWith(PREFIX) && listener();
    window.addEventListener('storage', onStorage);
    return () => window.removeEventListener('storage', onStorage);
  },
};
