import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { getOrigin } from '../../domain/settings';
import { isUnencryptedUrl } from '../../domain/setupInput';
import { ConfirmSheet } from '../components/ConfirmSheet';
import { useMirror } from '../state/appState';

/** Asks once before an http origin is first used. The caller renders `httpWarningSheet`. */
export function useHttpWarning() {
  const savedUrl = useMirror(({ status }) => status.settings.serverUrl);
  const [acceptedUrl, setAcceptedUrl] = useState<string | null>(null);
  const [pending, setPending] = useState<{ serverUrl: string; action: () => void } | null>(null);

  function runAfterHttpWarning(serverUrl: string | undefined, action: () => void): void {
    Keyboard.dismiss();
    const knownOrigins = [savedUrl, acceptedUrl].map((url) => url && getOrigin(url));
    if (serverUrl && isUnencryptedUrl(serverUrl) && !knownOrigins.includes(getOrigin(serverUrl))) {
      setPending({ serverUrl, action });
    } else {
      action();
    }
  }

  function acceptWarning(): void {
    setAcceptedUrl(pending?.serverUrl ?? acceptedUrl);
    setPending(null);
    pending?.action();
  }

  const httpWarningSheet = (
    <ConfirmSheet
      isVisible={pending !== null}
      icon={LockOpen}
      tone="warning"
      title="Connect without encryption?"
      message="With http, others on the same network can read your token and your trips. Use it only on a network you trust."
      confirmLabel="Use http"
      onConfirm={acceptWarning}
      onClose={() => setPending(null)}
    />
  );
  return { runAfterHttpWarning, httpWarningSheet };
}
