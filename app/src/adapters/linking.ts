import { Linking, Platform } from 'react-native';

import { logError } from './deviceLog';

export function openAppSettings(): Promise<void> {
  return Linking.openSettings();
}

/** iOS has no public link to its Location Services page. */
export function openLocationSettings(): Promise<void> {
  return Platform.OS === 'android'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : openAppSettings();
}

export function subscribeToLinks(listener: (link: string) => void): () => void {
  let isSubscribed = true;
  const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
  Linking.getInitialURL()
    .then((link) => {
      if (isSubscribed && link) {
        listener(link);
      }
    })
    .catch((error) => logError('Reading the launch link failed', error));
  return () => {
    isSubscribed = false;
    subscription.remove();
  };
}
