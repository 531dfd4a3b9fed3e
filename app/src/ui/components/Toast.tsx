import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { useServiceContext } from '../state/appState';
import { DARK_THEME, radius, spacing, TAB_BAR_HEIGHT } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Text } from './Text';

// A toast is dark in both themes, so its icon always takes the dark theme's colour.
const TOAST_APPEARANCES = {
  success: { Glyph: CircleCheck, color: DARK_THEME.colors.accent, durationMs: 4000 },
  info: { Glyph: Info, color: DARK_THEME.colors.position, durationMs: 5000 },
  warning: { Glyph: TriangleAlert, color: DARK_THEME.colors.warning, durationMs: 8000 },
  error: { Glyph: CircleAlert, color: DARK_THEME.colors.danger, durationMs: 8000 },
};

export type ToastContent = {
  kind: keyof typeof TOAST_APPEARANCES;
  title: string;
  message?: string;
};

export function showToast(content: ToastContent): void {
  const { title, message } = content;
  Toast.show({ type: 'app', props: { ...content }, autoHide: false });
  AccessibilityInfo.announceForAccessibility(message ? `${title}. ${message}` : title);
}

function ToastCard({ isVisible, props }: ToastConfigParams<ToastContent>) {
  const { colors } = useTheme();
  const { clock } = useServiceContext();
  const { Glyph, color, durationMs } = TOAST_APPEARANCES[props.kind];
  // Each toast has its own `props` object, so one that replaces another restarts the timer.
  useEffect(
    () => (isVisible ? clock.setTimer(() => Toast.hide(), durationMs) : undefined),
    [clock, durationMs, isVisible, props],
  );
  return (
    // The library keeps a hidden toast mounted outside the screen.
    <View aria-hidden={!isVisible} style={[styles.card, { backgroundColor: colors.toast }]}>
      <View aria-hidden>
        <Glyph color={color} size={22} />
      </View>
      <View style={styles.text}>
        <Text variant="control" color="onToast">
          {props.title}
        </Text>
        {props.message !== undefined && (
          <Text variant="detail" color="onToast">
            {props.message}
          </Text>
        )}
      </View>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  app: (parameters) => <ToastCard {...parameters} />,
  // Until the first toast, the library mounts an empty, focusable one of this type.
  success: () => null,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <View style={styles.host}>
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={insets.bottom + TAB_BAR_HEIGHT + spacing.medium}
        animationConfig={{ type: 'timing', duration: isMotionReduced ? 0 : 220 }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    maxWidth: '92%',
    paddingLeft: spacing.large,
    paddingRight: 20,
    paddingVertical: spacing.medium,
    borderRadius: radius.card,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.28)',
  },
  text: { flexShrink: 1 },
});
