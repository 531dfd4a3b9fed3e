import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { FieldMessage } from './FieldMessage';

const DEFAULT_MESSAGE = 'Could not save. Nothing is lost, so try again.';

/** Stands beside the save button, which a toast would cover. */
export function SaveError({ message = DEFAULT_MESSAGE }: { message?: string }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return <FieldMessage tone="danger" message={message} />;
}
