import KeyRound from 'lucide-react-native/icons/key-round';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import ServerOff from 'lucide-react-native/icons/server-off';
import Shield from 'lucide-react-native/icons/shield';
import { useEffect, useRef } from 'react';

import { isRecording } from '../../domain/deriveIssues';
import type { Issue } from '../../domain/issues';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { useAppNavigation } from '../navigation/routes';
import { useStatus } from '../state/appState';

type FirstLaunchNoticeProps = { isLocationFlowOpen: boolean; onAllowLocation: () => void };

/** Leads a new user to the location permission, and on to Status once recording has started. */
export function FirstLaunchNotice({ isLocationFlowOpen, onAllowLocation }: FirstLaunchNoticeProps) {
  const status = useStatus();
  const navigation = useAppNavigation();
  // Leaving the tab would make Android dismiss the sheet that still asks for "always".
  const isFinished = isRecording(status) && !isLocationFlowOpen;
  const isAwaitingRecordingRef = useRef(false);
  useEffect(() => {
    if (isFinished && isAwaitingRecordingRef.current) {
      isAwaitingRecordingRef.current = false;
      if (navigation.isFocused()) {
        navigation.navigate('Tabs', { screen: 'Status' });
      }
    }
  }, [isFinished, navigation]);

  const startButton = status.issues.some(
    ({ code }) => code === 'location_denied' || code === 'location_services_off',
  ) && (
    <Button
      label="Start recording"
      isCompact
      onPress={() => {
        isAwaitingRecordingRef.current = true;
        onAllowLocation();
      }}
    />
  );
  if (status.settings.serverUrl === null) {
    return (
      <Notice
        icon={Shield}
        title="Your trips, on your server"
        message="Nothing goes anywhere else. Until you connect one, everything waits on this phone."
      >
        {startButton}
      </Notice>
    );
  }
  return (
    startButton && (
      <Notice
        icon={LocateFixed}
        title="One step left"
        message="Your server is saved. Trips are recorded once you allow location."
      >
        {startButton}
      </Notice>
    )
  );
}

export function ServerIssueNotice({ issue }: { issue: Issue }) {
  const isTokenIssue = issue.fixAction === 'open_setup';
  return (
    <Notice
      icon={isTokenIssue ? KeyRound : ServerOff}
      tone={isTokenIssue ? 'danger' : 'warning'}
      title={issue.title}
      message={issue.message}
    />
  );
}
