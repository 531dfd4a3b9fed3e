import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState } from 'react';

import { countAllWaiting } from '../../domain/queue';
import { isUnencryptedUrl } from '../../domain/setupInput';
import { Notice } from '../components/Notice';
import { Text } from '../components/Text';
import { formatCount } from '../format/numbers';
import { formatServerAddress, UNENCRYPTED_WARNING } from '../setup/serverText';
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
  return (
    <>
      <ServerAddress serverUrl={serverUrl} />
      <Text color="neutral" isCentered>
        {`Your positions, workouts and photos will go here${waitingClause}. Connect only if this server is yours.`}
      </Text>
      {previousUrl !== null && previousUrl !== serverUrl && (
        <Notice
          icon={ArrowLeftRight}
          tone="warning"
          title="Replaces your current server"
          message={`Nothing more will go to ${formatServerAddress(previousUrl)}.`}
        />
      )}
      {isUnencryptedUrl(serverUrl) && (
        <Notice
          icon={LockOpen}
          tone="warning"
          title="Not encrypted"
          message={UNENCRYPTED_WARNING}
        />
      )}
    </>
  );
}
