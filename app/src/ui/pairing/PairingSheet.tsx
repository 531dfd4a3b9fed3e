import CircleCheck from 'lucide-react-native/icons/circle-check';
import Server from 'lucide-react-native/icons/server';
import ServerOff from 'lucide-react-native/icons/server-off';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../components/Button';
import { MessageBox } from '../components/form/FieldMessage';
import { SaveError } from '../components/form/SaveError';
import { Notice } from '../components/Notice';
import { RootSheet } from '../components/Sheet';
import { useAppNavigation } from '../navigation/routes';
import { ConnectionResults } from '../setup/ConnectionResults';
import { describeRemovedHeaders } from '../setup/serverText';
import type { ConnectionTest } from '../setup/useConnectionTest';
import { spacing } from '../theme/tokens';
import { PairingQuestion } from './PairingQuestion';
import { ServerAddress } from './ServerAddress';
import { usePairing } from './usePairing';

const RESULT_HEADERS = {
  running: { icon: Server, tone: 'accent', title: 'Testing the connection…' },
  passed: { icon: CircleCheck, tone: 'accent', title: 'Connected' },
  failed: {
    icon: ServerOff,
    tone: 'warning',
    title: 'Saved, but the test failed',
    message: 'Nothing is lost. Your data waits on this phone until the server takes it.',
  },
} as const;

function getTestOutcome({ data, isError }: ConnectionTest): keyof typeof RESULT_HEADERS {
  if (data === undefined) {
    return isError ? 'failed' : 'running';
  }
  return data.every(({ verdict }) => verdict === 'passed') ? 'passed' : 'failed';
}

/** Every step returns the same `RootSheet`, so that it stays open between steps. */
export function PairingSheet() {
  const navigation = useAppNavigation();
  const { request, isOpen, connection, test, closeSheet } = usePairing();
  const sheetProps = { isVisible: isOpen, onClose: closeSheet };

  function openSetup(): void {
    closeSheet();
    navigation.navigate('Tabs', { screen: 'Setup' }, { pop: true });
  }

  if (request === null) {
    return null;
  }
  if (!request.success) {
    const issue = request.error.issues[0];
    return (
      <RootSheet
        {...sheetProps}
        icon={Unlink}
        tone="danger"
        title="This link doesn’t work"
        message="Nothing was changed. Make a new link on your server, or enter the details in Setup."
      >
        <Notice
          icon={ServerOff}
          tone="danger"
          title={`Its ${issue?.path[0] === 'token' ? 'token' : 'address'} is not valid`}
          message={issue?.message}
        />
        <ButtonColumn>
          <Button label="Open Setup" onPress={openSetup} />
          <Button label="Cancel" variant="plain" onPress={closeSheet} />
        </ButtonColumn>
      </RootSheet>
    );
  }
  if (connection.data === undefined) {
    return (
      <RootSheet {...sheetProps} icon={Server} title="Connect to this server?">
        <PairingQuestion serverUrl={request.data.serverUrl} />
        {connection.isError && <SaveError message="Could not save the server. Try again." />}
        <ButtonColumn>
          <Button
            label="Connect"
            isBusy={connection.isPending}
            onPress={() => connection.mutate(request.data)}
          />
          <Button
            label="Cancel"
            variant="plain"
            isDisabled={connection.isPending}
            onPress={closeSheet}
          />
        </ButtonColumn>
      </RootSheet>
    );
  }
  const { saved, removedHeaderCount } = connection.data;
  const outcome = getTestOutcome(test);
  return (
    <RootSheet {...sheetProps} {...RESULT_HEADERS[outcome]}>
      <ServerAddress serverUrl={saved.serverUrl} />
      <ConnectionResults test={test} />
      {removedHeaderCount > 0 && (
        <MessageBox tone="warning" messages={[describeRemovedHeaders(removedHeaderCount)]} />
      )}
      {outcome === 'failed' ? (
        <ButtonColumn>
          <Button label="Test again" onPress={() => test.mutate(saved)} />
          <Button label="Open Setup" variant="plain" onPress={openSetup} />
        </ButtonColumn>
      ) : (
        <Button
          label="Done"
          variant={outcome === 'passed' ? 'filled' : 'tinted'}
          onPress={closeSheet}
        />
      )}
    </RootSheet>
  );
}

function ButtonColumn({ children }: { children: ReactNode }) {
  return <View style={styles.buttons}>{children}</View>;
}

const styles = StyleSheet.create({ buttons: { gap: spacing.tiny } });
