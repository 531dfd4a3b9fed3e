import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ITEM_KINDS } from '../../domain/queue';
import type { RouteTest } from '../../services/testConnection';
import { MessageBox } from '../components/form/FieldMessage';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { formatLatency } from '../format/durations';
import { ITEM_TITLES } from '../format/items';
import { joinDetails } from '../format/numbers';
import { useLocale } from '../state/uiPorts';
import { spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import type { ConnectionTest } from './useConnectionTest';

/** The cause that every route failed with, so that it is said once. */
function findCommonFailure(results: RouteTest[]): string | undefined {
  const message = results[0]?.message;
  const isCommon = results.every(
    (result) => result.verdict !== 'passed' && result.message === message,
  );
  return isCommon ? message : undefined;
}

export function ConnectionResults({ test }: { test: ConnectionTest }) {
  if (test.isError) {
    return <MessageBox tone="danger" messages={['The test could not finish. Try it again.']} />;
  }
  const results = test.data ?? [];
  const commonFailure = findCommonFailure(results);
  return (
    <View style={styles.list}>
      {ITEM_KINDS.map((kind) => (
        <RouteRow
          key={kind}
          label={ITEM_TITLES[kind]}
          result={results.find((result) => result.kind === kind)}
          showsCause={commonFailure === undefined}
        />
      ))}
      {commonFailure !== undefined && <MessageBox tone="danger" messages={[commonFailure]} />}
    </View>
  );
}

type RouteRowProps = { label: string; result: RouteTest | undefined; showsCause: boolean };

function RouteRow({ label, result, showsCause }: RouteRowProps) {
  const { colors } = useTheme();
  const locale = useLocale();
  const hasFailed = result !== undefined && result.verdict !== 'passed';
  const latency = result && joinDetails(['OK', formatLatency(result.durationMs, locale)]);
  return (
    <View accessible style={styles.route}>
      <View style={styles.row}>
        <View style={styles.icon}>
          {result === undefined ? (
            <ActivityIndicator aria-hidden color={colors.neutral} />
          ) : (
            <Icon
              glyph={hasFailed ? CircleX : CircleCheck}
              color={hasFailed ? 'danger' : 'accent'}
            />
          )}
        </View>
        <Text style={styles.label}>{label}</Text>
        <Text
          variant="detail"
          color={hasFailed ? 'danger' : 'neutral'}
          isTabular
          style={styles.result}
        >
          {hasFailed ? 'Failed' : (latency ?? 'Testing…')}
        </Text>
      </View>
      {hasFailed && showsCause && (
        <Text variant="detail" color="danger" style={styles.cause}>
          {result.message}
        </Text>
      )}
    </View>
  );
}

const ICON_SIZE = 20;

const styles = StyleSheet.create({
  list: { gap: spacing.medium },
  route: { paddingHorizontal: spacing.tiny },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.small },
  icon: { width: ICON_SIZE },
  label: { flexGrow: 1 },
  result: { marginLeft: 'auto' },
  cause: { paddingLeft: ICON_SIZE + spacing.small },
});
