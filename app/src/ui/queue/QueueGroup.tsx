import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { countWaiting, type ItemKind, type StateCounts } from '../../domain/queue';
import { retryFailedItems } from '../../services/editQueue';
import { Button } from '../components/Button';
import { RowGroup } from '../components/Card';
import { ListRow } from '../components/ListRow';
import { Section } from '../components/Section';
import { Text } from '../components/Text';
import { formatItemCount, ITEM_TITLES } from '../format/items';
import { formatNumber } from '../format/numbers';
import { useAppNavigation } from '../navigation/routes';
import { useLocale } from '../state/uiPorts';
import { spacing } from '../theme/tokens';
import { useRetry } from './useRetry';

const LIST_ROUTES = {
  positions: 'Trips',
  workouts: 'WaitingWorkouts',
  photos: 'WaitingPhotos',
} as const;

type QueueGroupProps = {
  kind: ItemKind;
  counts: StateCounts;
  rows: ReactElement[];
  action?: ReactNode;
};

export function QueueGroup({ kind, counts, rows, action }: QueueGroupProps) {
  const navigation = useAppNavigation();
  const locale = useLocale();
  const runRetry = useRetry();
  const waitingCount = countWaiting(counts);
  const hasHiddenItems = waitingCount > rows.length;
  const hasTrips = kind === 'positions' && rows.length > 0;
  return (
    <Section title={ITEM_TITLES[kind]} count={waitingCount} action={action}>
      <RowGroup>
        {rows}
        {rows.length === 0 && (
          <Text color="neutral" style={styles.emptyRow}>
            No {kind} waiting
          </Text>
        )}
        {(hasHiddenItems || hasTrips) && (
          <ListRow
            title={
              hasHiddenItems ? `Show all ${formatNumber(waitingCount, locale)}` : 'Show as trips'
            }
            titleTone="accent"
            hasChevron
            onPress={() => navigation.navigate(LIST_ROUTES[kind])}
          />
        )}
        {counts.failed > 0 && (
          <View style={styles.failureRow}>
            <Text variant="control" color="danger" style={styles.failureText}>
              {formatItemCount(kind, counts.failed, locale)} failed
            </Text>
            <Button
              label="Retry"
              accessibilityLabel={`Retry failed ${kind}`}
              icon={RotateCw}
              variant="tinted"
              isCompact
              onPress={() => runRetry((context) => retryFailedItems(context, [kind]))}
            />
          </View>
        )}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  emptyRow: { padding: spacing.large },
  failureRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.medium,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.tiny,
  },
  failureText: { flexGrow: 1, flexBasis: 96, paddingVertical: spacing.tiny },
});
