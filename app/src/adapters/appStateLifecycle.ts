import { AppState } from 'react-native';

import type { AppLifecycle } from '../ports/appLifecycle';

/** iOS's `inactive` state counts as not active, so closing a permission dialog notifies listeners. */
export function createAppStateLifecycle(): AppLifecycle {
  return {
    isActive: () => AppState.currentState === 'active',
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        listener(state === 'active');
      });
      return () => subscription.remove();
    },
  };
}
