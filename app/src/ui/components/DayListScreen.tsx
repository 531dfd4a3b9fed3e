import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDay, isSameDay } from '../format/dates';
import { useNowMs } from '../state/appState';
import { useLocale } from '../state/uiPorts';
import { spacing } from '../theme/tokens';
import { CardSlice } from './Card';
import { ListScreen, type ListScreenProps } from './Screen';
import { SectionHeader } from './Section';

type DayListScreenProps<Item> = Omit<ListScreenProps<Item>, 'data' | 'renderItem'> & {
  items: Item[];
  getTimeMs: (item: Item) => number;
  renderRow: (item: Item) => ReactElement;
};

/** Shows consecutive items of one local day as one card under that day's name. */
export function DayListScreen<Item>({
  items,
  getTimeMs,
  renderRow,
  ...listProps
}: DayListScreenProps<Item>) {
  const locale = useLocale();
  const nowMs = useNowMs();

  function isDayBoundary(item: Item, neighbor: Item | undefined): boolean {
    return neighbor === undefined || !isSameDay(getTimeMs(item), getTimeMs(neighbor));
  }

  return (
    <ListScreen
      {...listProps}
      data={items}
      renderItem={({ item, index }) => {
        const isFirst = isDayBoundary(item, items[index - 1]);
        return (
          <View style={isFirst && styles.dayStart}>
            {isFirst && <SectionHeader title={formatDay(getTimeMs(item), nowMs, locale)} />}
            <CardSlice isFirst={isFirst} isLast={isDayBoundary(item, items[index + 1])}>
              {renderRow(item)}
            </CardSlice>
          </View>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({ dayStart: { paddingTop: spacing.small } });
