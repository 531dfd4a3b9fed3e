import type { NetworkMonitor } from '../../src/ports/networkMonitor';
import { createListeners } from './listeners';

export function createFakeNetworkMonitor() {
  const listeners = createListeners<boolean>();
  let isConnected = true;

  const port: NetworkMonitor = {
    isConnected: async () => isConnected,
    subscribe: listeners.subscribe,
  };
  return {
    ...port,
    setConnected(value: boolean): void {
      isConnected = value;
      listeners.emit(value);
    },
  };
}
