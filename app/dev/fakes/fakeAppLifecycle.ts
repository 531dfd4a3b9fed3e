import type { AppLifecycle } from '../../src/ports/appLifecycle';
import { createListeners } from './listeners';

export function createFakeAppLifecycle() {
  const listeners = createListeners<boolean>();
  let isActive = true;

  function setActive(value: boolean): void {
    isActive = value;
    listeners.emit(value);
  }

  const port: AppLifecycle = { isActive: () => isActive, subscribe: listeners.subscribe };
  return {
    ...port,
    setActive,
    /** Leaves the app and returns to it, as after a visit to the system settings. */
    reopen(): void {
      setActive(false);
      setActive(true);
    },
  };
}
