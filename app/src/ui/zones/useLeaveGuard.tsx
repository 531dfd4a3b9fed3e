import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmSheet } from '../components/ConfirmSheet';
import { useAppNavigation } from '../navigation/routes';
import { useGoBackIfFocused } from '../navigation/useGoBackIfFocused';

/** Asks before the screen closes with unsaved changes. The caller renders `leaveSheet`. */
export function useLeaveGuard(hasChanges: boolean) {
  const navigation = useAppNavigation();
  const goBackIfFocused = useGoBackIfFocused();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isFinishedRef = useRef(false);
  usePreventRemove(hasChanges, ({ data }) => {
    if (isFinishedRef.current) {
      navigation.dispatch(data.action);
    } else {
      Keyboard.dismiss();
      setBlockedAction(data.action);
    }
  });

  function leaveWithoutConfirmation(): void {
    isFinishedRef.current = true;
    goBackIfFocused();
  }

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction !== null) {
      navigation.dispatch(blockedAction);
    }
  }

  const leaveSheet = (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      icon={PencilOff}
      tone="danger"
      title="Discard your changes?"
      message="They are not saved yet."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
  return { leaveWithoutConfirmation, leaveSheet };
}
