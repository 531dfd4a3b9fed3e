import { Linking, Platform } from 'react-native';

import type { UiPorts } from '../ports/uiPorts';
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

/** Reports the launch link once, although the system repeats it whenever the views remount. */
export function createLinkSubscriber(): UiPorts['subscribeToLinks'] {
  let reportedLaunchLink: string | null = null;
  return (listener) => {
    let isSubscribed = true;
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    Linking.getInitialURL()
      .then((link) => {
        if (isSubscribed && link && link !== reportedLaunchLink) {
          reportedLaunchLink = link;
          listener(link);
        }
      })
      .catch((error) => logError('Reading the launch link failed', error));
    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  };
}
