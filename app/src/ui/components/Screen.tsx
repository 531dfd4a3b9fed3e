import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  FlatList,
  ScrollView,
  StyleSheet,
  View,
  type FlatListProps,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TARGET_SIZE, spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Text } from './Text';

/** The scroll offset at which the large title has left the screen. */
const TITLE_COLLAPSE_OFFSET = 36;

type FrameProps = {
  /** The large title of a tab. A pushed screen omits it, as the navigator draws its header. */
  title?: string;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
};

type ScreenFrameProps = FrameProps & {
  renderScroller: (scrollProps: ScrollViewProps, largeTitle: ReactNode) => ReactElement;
};

function ScreenFrame({ title, footer, renderScroller }: ScreenFrameProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [isTitleCollapsed, setIsTitleCollapsed] = useState(false);
  const isTab = title !== undefined;
  // The tab bar covers the bottom inset of a tab, and the header the top inset of a pushed screen.
  const topInset = isTab ? insets.top : 0;
  const bottomInset = isTab ? 0 : insets.bottom;
  const barColors = { backgroundColor: colors.background, borderColor: colors.divider };

  const scrollProps: ScrollViewProps = {
    contentContainerStyle: [
      styles.content,
      { paddingBottom: spacing.xLarge + (footer ? 0 : bottomInset) },
    ],
    // Lets a hardware keyboard scroll a screen that has no control.
    tabIndex: 0,
    keyboardShouldPersistTaps: 'handled',
    scrollEventThrottle: 32,
    onScroll: ({ nativeEvent }) =>
      setIsTitleCollapsed(nativeEvent.contentOffset.y > TITLE_COLLAPSE_OFFSET),
  };
  const largeTitle = isTab && (
    <Text role="heading" variant="title" maxFontSizeMultiplier={1.5} style={styles.largeTitle}>
      {title}
    </Text>
  );

  return (
    <View style={[styles.frame, { backgroundColor: colors.background, paddingTop: topInset }]}>
      {renderScroller(scrollProps, largeTitle)}
      {isTab && isTitleCollapsed && (
        <View aria-hidden style={[styles.titleBar, barColors, { top: topInset }]}>
          <Text variant="section" maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
        </View>
      )}
      {footer && (
        <View style={[styles.footer, barColors, { paddingBottom: spacing.medium + bottomInset }]}>
          {footer}
        </View>
      )}
    </View>
  );
}

type ScreenProps = FrameProps & {
  children?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  onScroll?: ScrollViewProps['onScroll'];
  onViewportLayout?: ScrollViewProps['onLayout'];
};

/** Scrolls its children and puts an even gap between them. */
export function Screen({
  children,
  scrollRef,
  onScroll,
  onViewportLayout,
  ...frameProps
}: ScreenProps) {
  return (
    <ScreenFrame
      {...frameProps}
      renderScroller={(scrollProps, largeTitle) => (
        <ScrollView
          {...scrollProps}
          ref={scrollRef}
          onLayout={onViewportLayout}
          onScroll={(event) => {
            scrollProps.onScroll?.(event);
            onScroll?.(event);
          }}
        >
          <View style={[styles.stack, styles.growing]}>
            {largeTitle}
            {children}
          </View>
        </ScrollView>
      )}
    />
  );
}

export type ListScreenProps<Item> = FrameProps &
  Pick<
    FlatListProps<Item>,
    'data' | 'renderItem' | 'keyExtractor' | 'onEndReached' | 'ListEmptyComponent'
  > & { header?: ReactNode };

/** A `Screen` whose content is a virtualized list. */
export function ListScreen<Item>({ title, footer, header, ...listProps }: ListScreenProps<Item>) {
  return (
    <ScreenFrame
      title={title}
      footer={footer}
      renderScroller={(scrollProps, largeTitle) => (
        <FlatList
          {...scrollProps}
          {...listProps}
          initialNumToRender={14}
          ListHeaderComponent={
            <View style={styles.stack}>
              {largeTitle}
              {header}
            </View>
          }
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 640,
    alignSelf: 'center',
    paddingHorizontal: spacing.large,
    paddingTop: spacing.tiny,
  },
  stack: { gap: spacing.medium },
  growing: { flexGrow: 1 },
  largeTitle: { paddingHorizontal: spacing.tiny, paddingTop: spacing.small },
  titleBar: {
    position: 'absolute',
    left: 0,
    right: 0,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 1,
  },
  footer: {
    gap: spacing.small,
    paddingHorizontal: spacing.large,
    paddingTop: spacing.medium,
    borderTopWidth: 1,
  },
});
