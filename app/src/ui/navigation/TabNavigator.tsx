import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import Images from 'lucide-react-native/icons/images';
import Inbox from 'lucide-react-native/icons/inbox';
import Navigation from 'lucide-react-native/icons/navigation';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { countAllWaiting } from '../../domain/queue';
import { Icon, type IconGlyph } from '../components/Icon';
import { Text } from '../components/Text';
import { formatCompactCount } from '../format/numbers';
import { PhotosScreen } from '../photos/PhotosScreen';
import { QueueScreen } from '../queue/QueueScreen';
import { SetupScreen } from '../setup/SetupScreen';
import { useMirror } from '../state/appState';
import { useLocale } from '../state/uiPorts';
import { StatusScreen } from '../status/StatusScreen';
import { radius, TAB_BAR_HEIGHT } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import type { TabParams } from './routes';

/** The tab bar cannot grow with the text size, as on both platforms. */
const MAX_TAB_FONT_SCALE = 1.3;

const TAB_ICONS: Record<keyof TabParams, IconGlyph> = {
  Status: Navigation,
  Queue: Inbox,
  Photos: Images,
  Setup: SlidersHorizontal,
};

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const locale = useLocale();
  const hasServer = useMirror(({ status }) => status.settings.serverUrl !== null);
  const waitingCount = useMirror(({ status }) => countAllWaiting(status.counts));
  const badgeLabel = formatCompactCount(waitingCount, locale);

  function getTabOptions(name: keyof TabParams): BottomTabNavigationOptions {
    const hasBadge = name === 'Queue' && waitingCount > 0;
    return {
      headerShown: false,
      tabBarLabelPosition: 'below-icon',
      tabBarStyle: {
        height: TAB_BAR_HEIGHT + insets.bottom,
        paddingTop: 3,
        borderTopColor: colors.divider,
      },
      tabBarAccessibilityLabel: hasBadge ? `${name}, ${badgeLabel} waiting` : name,
      tabBarIcon: ({ focused }) => (
        <Icon glyph={TAB_ICONS[name]} color={focused ? 'accent' : 'neutral'} size={24} />
      ),
      // The badge follows the name, so that the visible text reads like the accessibility label.
      tabBarLabel: ({ focused }) => (
        <View>
          <Text
            variant="caption"
            color={focused ? 'accent' : 'neutral'}
            maxFontSizeMultiplier={MAX_TAB_FONT_SCALE}
          >
            {name}
          </Text>
          {hasBadge && <TabBadge label={badgeLabel} />}
        </View>
      ),
    };
  }

  return (
    <Tab.Navigator
      initialRouteName={hasServer ? 'Status' : 'Setup'}
      backBehavior="history"
      screenOptions={({ route }) => getTabOptions(route.name)}
    >
      <Tab.Screen name="Status" component={StatusScreen} />
      <Tab.Screen name="Queue" component={QueueScreen} />
      <Tab.Screen name="Photos" component={PhotosScreen} />
      <Tab.Screen name="Setup" component={SetupScreen} />
    </Tab.Navigator>
  );
}

/** The navigator's own badge is too narrow for "1.2k" and grows over the icon. */
function TabBadge({ label }: { label: string }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.badgeArea}>
      <View style={[styles.badge, { backgroundColor: colors.accent, borderColor: colors.surface }]}>
        <Text
          variant="caption"
          color="onTone"
          isCentered
          maxFontSizeMultiplier={MAX_TAB_FONT_SCALE}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badgeArea: { position: 'absolute', top: -31, left: '56%', width: 56, alignItems: 'flex-start' },
  badge: {
    minWidth: 20,
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderWidth: 2,
    borderRadius: radius.pill,
  },
});
