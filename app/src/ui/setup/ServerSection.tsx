import { evaluate } from '@tanstack/react-form';
import { serverUrlSchema } from '@trip-recorder/contract';
import { StyleSheet } from 'react-native';

import { removeForeignHeaders } from '../../domain/extraHeaders';
import type { Issue } from '../../domain/issues';
import { getOrigin } from '../../domain/settings';
import { isUnencryptedUrl, serverInputSchema } from '../../domain/setupInput';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { TextField } from '../components/form/TextField';
import { Section } from '../components/Section';
import { Text } from '../components/Text';
import { spacing } from '../theme/tokens';
import { ConnectionResults } from './ConnectionResults';
import { ServerIssueNotice } from './SetupNotices';
import type { ServerForm } from './setupValues';
import type { ConnectionTest } from './useConnectionTest';

function hasForeignHeaders({ values, savedValues }: ServerForm, serverUrl: string): boolean {
  if (savedValues.extraHeaders.length === 0) {
    return false;
  }
  const saved = { ...savedValues, origin: getOrigin(savedValues.serverUrl) };
  const keptHeaders = removeForeignHeaders(values.extraHeaders, getOrigin(serverUrl), saved);
  return keptHeaders.length < values.extraHeaders.length;
}

function findUrlWarning(form: ServerForm): string | undefined {
  const serverUrl = serverUrlSchema.safeParse(form.values.serverUrl).data;
  if (serverUrl === undefined) {
    return undefined;
  }
  if (hasForeignHeaders(form, serverUrl)) {
    return 'This is another server, so your saved extra headers will be removed.';
  }
  return isUnencryptedUrl(serverUrl) ? 'Not encrypted. Use it on a network you trust.' : undefined;
}

type ServerSectionProps = {
  form: ServerForm;
  test: ConnectionTest;
  /** The problem of the saved server. */
  issue: Issue | undefined;
  onTestPress: () => void;
};

export function ServerSection({ form, test, issue, onTestPress }: ServerSectionProps) {
  const isTestCurrent =
    !test.isIdle && evaluate(test.variables, serverInputSchema.safeParse(form.values).data);
  return (
    <Section title="Server">
      <Card>
        <form.Field name="serverUrl">
          {(field) => (
            <TextField
              field={field}
              label="Server URL"
              placeholder="Server address"
              keyboardType="url"
              warning={findUrlWarning(form)}
              nextFieldName="token"
            />
          )}
        </form.Field>
        <form.Field name="token">
          {(field) => (
            <TextField field={field} label="Token" placeholder="Paste your token" isSecret />
          )}
        </form.Field>
        {issue && !isTestCurrent && <ServerIssueNotice issue={issue} />}
        <Button
          label="Test connection"
          variant="tinted"
          isDisabled={isTestCurrent && test.isPending}
          onPress={onTestPress}
        />
        {isTestCurrent && <ConnectionResults test={test} />}
      </Card>
      {form.savedValues.serverUrl === '' && (
        <Text variant="detail" color="neutral" style={styles.note}>
          If your server shows a pairing code, scan it with your phone’s Camera app.
        </Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.large, paddingTop: spacing.small },
});
