import type { NavigatorScreenParams } from '@react-navigation/native';
import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { Coordinates } from '../../domain/geo';

export type TabParams = {
  Status: undefined;
  Queue: undefined;
  Photos: undefined;
  Setup: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  TodayMap: undefined;
  SendLog: undefined;
  WaitingWorkouts: undefined;
  WaitingPhotos: undefined;
  Trips: undefined;
  Trip: { startMs: number; endMs: number };
  Position: { id: string };
  Workout: { id: string };
  Photo: { id: string };
  Zone: { zoneId?: string; center?: Coordinates };
};

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}
