import type { ComponentType } from 'react';

import type { TrackMapProps } from './trackMap';

export type LocalePreferences = {
  /** BCP 47, such as `en-GB`. */
  languageTag: string;
  uses24HourClock: boolean;
  usesMiles: boolean;
  decimalSeparator: string;
  digitGroupingSeparator: string;
};

export type HapticKind = 'selection' | 'success' | 'warning' | 'error';

/** Everything that the screens need from the platform. */
export type UiPorts = {
  TrackMap: ComponentType<TrackMapProps>;
  getLocale: () => LocalePreferences;
  playHaptic: (kind: HapticKind) => void;
  /** Opens this app's page of the system settings. */
  openAppSettings: () => Promise<void>;
  /** Opens the system page that switches location services on, or the closest page available. */
  openLocationSettings: () => Promise<void>;
  shareText: (text: string) => Promise<void>;
  /** Reports the link that launched the app and each later one. Returns a function that unsubscribes. */
  subscribeToLinks: (listener: (link: string) => void) => () => void;
  hideSplashScreen: () => void;
};
