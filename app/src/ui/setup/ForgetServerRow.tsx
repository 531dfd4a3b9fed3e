import ServerOff from 'lucide-react-native/icons/server-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { countAllWaiting } from '../../domain/queue';
import { forgetServer } from '../../services/saveSettings';
import { RowGroup } from '../components/Card';
import { ConfirmSheet } from '../components/ConfirmSheet';
import { ListRow } from '../components/ListRow';
import { showToast } from '../components/Toast';
import { formatCount } from '../format/numbers';
import { useStatus } from '../state/appState';
import { useLocale } from '../state/uiPorts';
import { useAction } from '../state/useAction';
import { spacing } from '../theme/tokens';

export function ForgetServerRow({ onForgotten }: { onForgotten: () => void }) {
  const { settings, counts } = useStatus();
  const locale = useLocale();
  const { runAction } = useAction();
  const [isConfirming, setIsConfirming] = useState(false);
  const waitingCount = countAllWaiting(counts);
  const keptItems =
    waitingCount === 0
      ? 'anything new'
      : `the ${formatCount(waitingCount, 'waiting item', locale)}`;

  function confirmForgetting(): void {
    setIsConfirming(false);
    runAction('Could not forget the server', async (context) => {
      await forgetServer(context);
      onForgotten();
      showToast({ kind: 'success', title: 'Server forgotten' });
    });
  }

  return (
    <>
      {settings.serverUrl !== null && (
        <View style={styles.row}>
          <RowGroup>
            <ListRow
              title="Forget server"
              titleTone="danger"
              subtitle="Waiting items stay on this phone."
              onPress={() => setIsConfirming(true)}
            />
          </RowGroup>
        </View>
      )}
      <ConfirmSheet
        isVisible={isConfirming}
        icon={ServerOff}
        tone="danger"
        title="Forget this server?"
        message={`Its address, token and extra headers are removed. This phone keeps ${keptItems} until you connect a server again.`}
        confirmLabel="Forget"
        onConfirm={confirmForgetting}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ row: { marginTop: spacing.medium } });
