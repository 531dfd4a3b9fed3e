import type { HapticKind, LocalePreferences, UiPorts } from '../../src/ports/uiPorts';
import { createListeners } from './listeners';

const DEFAULT_LOCALE: LocalePreferences = {
  languageTag: 'en-GB',
  uses24HourClock: true,
  usesMiles: false,
  decimalSeparator: '.',
  digitGroupingSeparator: ',',
};

/** Omits `TrackMap`, which needs React Native; the caller adds `SvgTrackMap`. */
export function createFakeUiPorts() {
  const linkListeners = createListeners<string>();
  const state = {
    locale: { ...DEFAULT_LOCALE },
    /** The link that launched the app. */
    launchLink: null as string | null,
    playedHaptics: [] as HapticKind[],
    openedSettings: [] as ('app' | 'location')[],
    sharedTexts: [] as string[],
    isSplashScreenVisible: true,
  };

  const port: Omit<UiPorts, 'TrackMap'> = {
    getLocale: () => state.locale,
    playHaptic(kind) {
      state.playedHaptics.push(kind);
    },
    async openAppSettings() {
      state.openedSettings.push('app');
    },
    async openLocationSettings() {
      state.openedSettings.push('location');
    },
    async shareText(text) {
      state.sharedTexts.push(text);
    },
    subscribeToLinks(listener) {
      if (state.launchLink !== null) {
        listener(state.launchLink);
      }
      return linkListeners.subscribe(listener);
    },
    hideSplashScreen() {
      state.isSplashScreenVisible = false;
    },
  };
  return Object.assign(state, port, { openLink: linkListeners.emit });
}
