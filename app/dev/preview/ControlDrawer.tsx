import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { PANEL_COLORS } from './ControlPanel';

/** A handle on the right edge of a phone's screen that shows and hides `children`. */
export function ControlDrawer({ children }: { children: ReactNode }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.drawer}>
      <Pressable
        role="button"
        aria-label="Simulation controls"
        aria-expanded={isOpen}
        hitSlop={14}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.handle}
      >
        <Text style={styles.arrow}>{isOpen ? '›' : '‹'}</Text>
      </Pressable>
      {isOpen && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  drawer: {
    position: 'absolute',
    top: '25%',
    right: 0,
    bottom: '12%',
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
  handle: {
    alignSelf: 'center',
    paddingHorizontal: 5,
    paddingVertical: 16,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: PANEL_COLORS.chip,
  },
  arrow: { fontSize: 18, color: PANEL_COLORS.text },
  content: { width: 290 },
});
