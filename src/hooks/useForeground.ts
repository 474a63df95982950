import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Runs now, and each time the pilot comes back to the app. `run` must keep its identity. */
export function useForeground(run: () => unknown) {
  useEffect(() => {
    run();
    const subscription = AppState.addEventListener('change', state => state === 'active' && run());
    return () => subscription.remove();
  }, [run]);
}
