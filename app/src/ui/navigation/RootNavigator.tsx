import {
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { PhotoScreen } from '../details/PhotoScreen';
import { PositionScreen } from '../details/PositionScreen';
import { WorkoutScreen } from '../details/WorkoutScreen';
import { PairingSheet } from '../pairing/PairingSheet';
import { WaitingPhotosScreen, WaitingWorkoutsScreen } from '../queue/WaitingListScreens';
import { SendLogScreen } from '../sendLog/SendLogScreen';
import { TodayMapScreen } from '../status/TodayMapScreen';
import { fontFamilies, typography, type Theme } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { TripScreen } from '../trips/TripScreen';
import { TripsScreen } from '../trips/TripsScreen';
import { ZoneScreen } from '../zones/ZoneScreen';
import type { StackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

function buildNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    dark: isDark,
    colors: {
      ...DefaultTheme.colors,
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
    },
    // Each weight is its own font family, so a `fontWeight` would thicken it a second time.
    fonts: {
      regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
      medium: { fontFamily: fontFamilies.medium, fontWeight: 'normal' },
      bold: { fontFamily: fontFamilies.semibold, fontWeight: 'normal' },
      heavy: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
    },
  };
}

export function RootNavigator() {
  const theme = useTheme();
  const { colors } = theme;
  const { fontFamily, fontSize } = typography.section;
  return (
    <NavigationContainer theme={buildNavigationTheme(theme)}>
      <Stack.Navigator
        screenOptions={{
          headerStyle: { backgroundColor: colors.background },
          headerShadowVisible: false,
          headerTintColor: colors.accent,
          headerTitleAlign: 'center',
          headerTitleStyle: { fontFamily, fontSize, color: colors.text },
        }}
      >
        <Stack.Screen
          name="Tabs"
          component={TabNavigator}
          options={({ route }) => ({
            headerShown: false,
            // Android mounts a centred title even in a hidden header, as a second heading.
            headerTitleAlign: 'left',
            // The back button of a pushed screen shows this title.
            title: getFocusedRouteNameFromRoute(route) ?? 'Status',
          })}
        />
        <Stack.Screen name="TodayMap" component={TodayMapScreen} options={{ title: 'Today' }} />
        <Stack.Screen name="SendLog" component={SendLogScreen} options={{ title: 'Send log' }} />
        <Stack.Screen
          name="WaitingWorkouts"
          component={WaitingWorkoutsScreen}
          options={{ title: 'Workouts' }}
        />
        <Stack.Screen
          name="WaitingPhotos"
          component={WaitingPhotosScreen}
          options={{ title: 'Photos' }}
        />
        <Stack.Screen name="Trips" component={TripsScreen} />
        <Stack.Screen name="Trip" component={TripScreen} />
        <Stack.Screen name="Position" component={PositionScreen} />
        <Stack.Screen name="Workout" component={WorkoutScreen} />
        <Stack.Screen name="Photo" component={PhotoScreen} />
        <Stack.Screen name="Zone" component={ZoneScreen} options={{ title: 'Private zone' }} />
      </Stack.Navigator>
      <PairingSheet />
    </NavigationContainer>
  );
}
