import { useState } from 'react';

import { countAllWaiting } from '../../domain/queue';
import { isUnencryptedUrl } from '../../domain/setupInput';
import { MessageBox } from '../components/form/FieldMessage';
import { Text } from '../components/Text';
import { formatCount } from '../format/numbers';
import { formatServerAddress } from '../setup/serverText';
import { useStatus } from '../state/appState';
import { useLocale } from '../state/uiPorts';
import { ServerAddress } from './ServerAddress';

/** What the user agrees to by connecting to `serverUrl`. */
export function PairingQuestion({ serverUrl }: { serverUrl: string }) {
  const { settings, counts } = useStatus();
  const locale = useLocale();
  const [previousUrl] = useState(settings.serverUrl);
  const waitingCount = countAllWaiting(counts);
  const waitingClause =
    waitingCount > 0 ? `, including the ${formatCount(waitingCount, 'item', locale)} waiting` : '';
  const warnings = [
    previousUrl !== null &&
      previousUrl !== serverUrl &&
      `Replaces your current server, ${formatServerAddress(previousUrl)}.`,
    isUnencryptedUrl(serverUrl) && 'Not encrypted: others on the network can read your data.',
  ].filter((warning) => warning !== false);
  return (
    <>
      <ServerAddress serverUrl={serverUrl} />
      <Text color="neutral" isCentered>
        {`Your positions, workouts and photos will go here${waitingClause}. Connect only if this server is yours.`}
      </Text>
      {warnings.length > 0 && <MessageBox tone="warning" messages={warnings} />}
    </>
  );
}
