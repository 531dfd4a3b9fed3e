import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useUiPorts } from '../../state/uiPorts';
import { FLOATING_SHADOW, LIGHT_THEME, radius } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { ListRow } from '../ListRow';

const THUMB_SIZE = 27;
const THUMB_TRAVEL = 20;

type SwitchRowProps = {
  label: string;
  description: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** The whole row is the switch, as the track alone is smaller than a touch target. */
export function SwitchRow({ label, description, isOn, onChange }: SwitchRowProps) {
  const { colors } = useTheme();
  const { playHaptic } = useUiPorts();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={description}
      onPress={() => {
        playHaptic('selection');
        onChange(!isOn);
      }}
      style={({ pressed }) => pressed && { backgroundColor: colors.field }}
    >
      <ListRow
        title={label}
        subtitle={description}
        trailing={
          <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.neutral }]}>
            <Animated.View style={[styles.thumb, thumbStyle]} />
          </View>
        }
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  track: { padding: 2, paddingRight: 2 + THUMB_TRAVEL, borderRadius: radius.pill },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    backgroundColor: LIGHT_THEME.colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
});
