import * as SplashScreen from 'expo-splash-screen';
import { Share } from 'react-native';

import type { UiPorts } from '../ports/uiPorts';
import { getDeviceLocale } from './deviceLocale';
import { playHaptic } from './haptics';
import { createLinkSubscriber, openAppSettings, openLocationSettings } from './linking';

export function createUiPorts(TrackMap: UiPorts['TrackMap']): UiPorts {
  return {
    TrackMap,
    getLocale: getDeviceLocale,
    playHaptic,
    openAppSettings,
    openLocationSettings,
    async shareText(text) {
      await Share.share({ message: text });
    },
    subscribeToLinks: createLinkSubscriber(),
    hideSplashScreen: () => SplashScreen.hide(),
  };
}
