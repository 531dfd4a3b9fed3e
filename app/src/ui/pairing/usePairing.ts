import { parsePairingLink } from '@trip-recorder/contract';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { serverInputSchema, type ServerConfig } from '../../domain/setupInput';
import { saveServer } from '../../services/saveSettings';
import { loadStoredServer } from '../setup/setupValues';
import { useConnectionTest } from '../setup/useConnectionTest';
import { useUiPorts } from '../state/uiPorts';
import { useServiceMutation } from '../state/useServiceMutation';

type PairingRequest = ReturnType<typeof serverInputSchema.safeParse>;

/** Listens for pairing links. `request` outlives `isOpen`, so that the sheet can fade out. */
export function usePairing() {
  const { subscribeToLinks } = useUiPorts();
  const [request, setRequest] = useState<PairingRequest | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const test = useConnectionTest();
  const connection = useServiceMutation('pairServer', async (context, config: ServerConfig) => {
    const { extraHeaders } = (await loadStoredServer(context)).values;
    const saved = await saveServer(context, { ...config, extraHeaders });
    // iOS asks for local network access only when the first request is made in the foreground.
    test.mutate(saved);
    return { saved, removedHeaderCount: extraHeaders.length - saved.extraHeaders.length };
  });

  const resetConnection = connection.reset;
  useEffect(
    () =>
      subscribeToLinks((link) => {
        const parameters = parsePairingLink(link);
        if (parameters !== null) {
          Keyboard.dismiss();
          resetConnection();
          setRequest(serverInputSchema.safeParse({ ...parameters, extraHeaders: [] }));
          setIsOpen(true);
        }
      }),
    [subscribeToLinks, resetConnection],
  );

  return { request, isOpen, connection, test, closeSheet: () => setIsOpen(false) };
}
