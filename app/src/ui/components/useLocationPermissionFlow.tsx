import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Lock from 'lucide-react-native/icons/lock';
import Pause from 'lucide-react-native/icons/pause';
import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import MapPin from 'lucide-react-native/icons/map-pin';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { requestLocationAccess } from '../../services/requestPermissions';
import { useStatus } from '../state/appState';
import { useUiPorts } from '../state/uiPorts';
import { useAction } from '../state/useAction';
import { radius, spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { ConfirmSheet } from './ConfirmSheet';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';

type SheetPoint = { icon: IconGlyph; text: string };

const STEP_CONTENTS = {
  explanation: {
    icon: LocateFixed,
    title: 'Record in the background',
    message: 'When your phone asks, allow location, then choose “Always” or “Allow all the time”.',
    confirmLabel: 'Continue',
    points: [
      { icon: Route, text: 'Trips are recorded while the phone is in your pocket.' },
      { icon: Lock, text: 'Positions go to your own server and nowhere else.' },
      { icon: Pause, text: 'Pause at any time, and nothing is recorded.' },
    ],
  },
  settings: {
    icon: Settings,
    title: 'Finish in Settings',
    message: 'Trips are complete only with precise location that is always allowed.',
    confirmLabel: 'Open Settings',
    points: [
      { icon: MapPin, text: 'Open this app’s location permission.' },
      { icon: CircleCheck, text: 'Choose “Always” or “All the time”.' },
      { icon: LocateFixed, text: 'Switch on precise location.' },
    ],
  },
};

/**
 * Explains the need for "always" location, lets the system ask, and offers the system settings
 * when that is not enough. The caller renders `locationSheet`.
 */
export function useLocationPermissionFlow() {
  const { locationAccess } = useStatus();
  const { openAppSettings, openLocationSettings } = useUiPorts();
  const { runAction, isRunning } = useAction();
  // The step outlives the sheet's visibility, so that the content does not change as it fades out.
  const [step, setStep] = useState<keyof typeof STEP_CONTENTS>('explanation');
  const [isVisible, setIsVisible] = useState(false);

  function startLocationFlow(): void {
    // While location services are off, the system asks for no permission.
    if (!locationAccess.areServicesEnabled) {
      runAction('Could not open Settings', openLocationSettings);
      return;
    }
    setStep(locationAccess.permission === 'always' ? 'settings' : 'explanation');
    setIsVisible(true);
  }

  function requestAccess(): void {
    runAction('Could not ask for location access', async (context) => {
      let areSettingsNeeded = false;
      try {
        const { permission, isPrecise } = await requestLocationAccess(context);
        areSettingsNeeded = permission !== 'always' || !isPrecise;
      } finally {
        if (areSettingsNeeded) {
          setStep('settings');
        } else {
          setIsVisible(false);
        }
      }
    });
  }

  function openSettings(): void {
    setIsVisible(false);
    runAction('Could not open Settings', openAppSettings);
  }

  const { points, ...content } = STEP_CONTENTS[step];
  const locationSheet = (
    <ConfirmSheet
      {...content}
      isVisible={isVisible}
      isBusy={isRunning}
      cancelLabel="Not now"
      onConfirm={step === 'explanation' ? requestAccess : openSettings}
      onClose={() => setIsVisible(false)}
    >
      <PointList points={points} />
    </ConfirmSheet>
  );
  return { startLocationFlow, isLocationFlowOpen: isVisible, locationSheet };
}

function PointList({ points }: { points: SheetPoint[] }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.list, { backgroundColor: colors.field }]}>
      {points.map(({ icon, text }) => (
        <View key={text} style={styles.point}>
          <Icon glyph={icon} color="accent" />
          <Text style={styles.text}>{text}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.medium, padding: spacing.large, borderRadius: radius.button },
  point: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  text: { flex: 1 },
});
