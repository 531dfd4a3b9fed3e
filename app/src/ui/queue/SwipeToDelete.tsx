import Trash from 'lucide-react-native/icons/trash-2';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { PRESSED_OPACITY } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

const ACTION_WIDTH = 88;

type SwipeToDeleteProps = {
  /** The row closes when this turns false. */
  canStayOpen: boolean;
  isEnabled: boolean;
  onOpen: () => void;
  onDelete: () => void;
  /** `isActionRevealed` is true from the start of a swipe until the row has closed again. */
  children: (isActionRevealed: boolean) => ReactNode;
};

export function SwipeToDelete({
  canStayOpen,
  isEnabled,
  onOpen,
  onDelete,
  children,
}: SwipeToDeleteProps) {
  const { colors } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // The button exists only while it is revealed, so that assistive technology never reaches it
  // behind a closed row.
  const [isActionRevealed, setIsActionRevealed] = useState(false);
  const mustClose = isActionRevealed && !(canStayOpen && isEnabled);
  useEffect(() => {
    if (mustClose) {
      swipeableRef.current?.close();
    }
  }, [mustClose]);

  function handleDragStart(): void {
    setIsActionRevealed(true);
    onOpen();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      enabled={isEnabled}
      overshootRight={false}
      onSwipeableOpenStartDrag={handleDragStart}
      onSwipeableClose={() => setIsActionRevealed(false)}
      renderRightActions={() => (
        <View style={[styles.action, { backgroundColor: colors.danger }]}>
          {isActionRevealed && (
            <Pressable
              role="button"
              onPress={onDelete}
              style={({ pressed }) => [styles.button, pressed && styles.pressed]}
            >
              <Icon glyph={Trash} color="onTone" />
              <Text variant="detailStrong" color="onTone" maxFontSizeMultiplier={1.7}>
                Delete
              </Text>
            </Pressable>
          )}
        </View>
      )}
    >
      {children(isActionRevealed)}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  action: { width: ACTION_WIDTH },
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  pressed: { opacity: PRESSED_OPACITY },
});
