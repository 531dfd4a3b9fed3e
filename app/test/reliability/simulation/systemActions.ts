/** What the operating system and the environment do to the app. */
import { FOREGROUND_TIMER_INTERVAL_MS, handleBackgroundTask } from '../../../src/services/triggers';
import type { Phone } from './phone';

export const SYSTEM_ACTIONS = {
  openApp: (phone: Phone) => phone.openApp(),

  leaveApp: ({ device }: Phone) => device.lifecycle.setActive(false),

  killProcess: (phone: Phone) => phone.killProcess(),

  runBackgroundTask: async ({ loadContext }: Phone) => handleBackgroundTask(await loadContext()),

  runTimers: ({ device }: Phone) => device.clock.advance(FOREGROUND_TIMER_INTERVAL_MS),

  jumpClock({ device, history }: Phone, offsetMs: number) {
    device.clock.jump(offsetMs);
    history.countSituation(offsetMs < 0 ? 'clock set back' : 'clock set forward');
  },

  setConnected({ device, history }: Phone, isConnected: boolean) {
    device.network.setConnected(isConnected);
    history.countSituation(isConnected ? 'online' : 'offline');
  },

  setLocked({ device }: Phone, isLocked: boolean) {
    device.credentialStore.isLocked = isLocked;
    device.health.isLocked = isLocked;
  },
};
