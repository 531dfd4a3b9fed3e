import { WorkoutActivityType } from '@kingstinct/react-native-healthkit/types';
import { ExerciseType } from 'react-native-health-connect';

import { getHealthConnectActivityName } from '../../../src/adapters/health/convertHealthConnectWorkout';
import { getHealthKitActivityName } from '../../../src/adapters/health/convertHealthKitWorkout';

test.each([
  ['cycling', WorkoutActivityType.cycling, ExerciseType.BIKING],
  ['running', WorkoutActivityType.running, ExerciseType.RUNNING_TREADMILL],
  ['walking', WorkoutActivityType.walking, ExerciseType.WALKING],
  ['hiking', WorkoutActivityType.hiking, ExerciseType.HIKING],
  ['swimming', WorkoutActivityType.swimming, ExerciseType.SWIMMING_POOL],
  ['skiing', WorkoutActivityType.downhillSkiing, ExerciseType.SKIING],
  ['paddling', WorkoutActivityType.paddleSports, ExerciseType.PADDLING],
  ['climbing', WorkoutActivityType.climbing, ExerciseType.ROCK_CLIMBING],
  ['table_tennis', WorkoutActivityType.tableTennis, ExerciseType.TABLE_TENNIS],
  [
    'strength_training',
    WorkoutActivityType.traditionalStrengthTraining,
    ExerciseType.STRENGTH_TRAINING,
  ],
  ['other', WorkoutActivityType.other, ExerciseType.OTHER_WORKOUT],
])('both platforms report %s', (expected, healthKitType, healthConnectType) => {
  expect(getHealthKitActivityName(healthKitType)).toBe(expected);
  expect(getHealthConnectActivityName(healthConnectType)).toBe(expected);
});

test('every name is in lower snake case', () => {
  const healthKitTypes = Object.values(WorkoutActivityType).filter(Number.isInteger);

  const names = [
    ...healthKitTypes.map(getHealthKitActivityName),
    ...Object.values(ExerciseType).map(getHealthConnectActivityName),
  ];

  expect(names.filter((name) => !/^[a-z]+(_[a-z]+)*$/.test(name))).toEqual([]);
});

test('a Health Connect type that the library does not know is other', () => {
  expect(getHealthConnectActivityName(999)).toBe('other');
});
