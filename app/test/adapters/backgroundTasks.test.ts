import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { defineLocationTask, isBlockedByFutureFix } from '../../src/adapters/location/locationTask';
import { definePeriodicTask, registerPeriodicTask } from '../../src/adapters/periodicTask';
import { DAY_MS } from '../../src/domain/time';
import { buildLocation } from './support/buildLocation';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));

function getLastTask() {
  const [name, execute] = jest.mocked(defineTask).mock.lastCall;
  return { name, execute };
}

afterEach(() => jest.restoreAllMocks());

test('the location task resolves only after the fixes are handled', async () => {
  const handledFixes = [];
  defineLocationTask(async (fixes) => {
    await new Promise((resolve) => setTimeout(resolve, 0));
    handledFixes.push(...fixes);
  });

  await getLastTask().execute({ data: { locations: [buildLocation()] }, error: null });

  expect(handledFixes).toMatchObject([{ lat: 48.2, lon: 16.37 }]);
});

test('the location task logs an error event, which has no locations', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation();
  const error = { code: 0, message: 'kCLErrorLocationUnknown' };
  defineLocationTask(jest.fn());

  await getLastTask().execute({ data: null, error });

  expect(logError).toHaveBeenCalledWith(expect.any(String), error);
});

test('a fix dated next year is reported as blocking deliveries on Android only', async () => {
  const location = { ...buildLocation(), timestamp: Date.now() + 365 * DAY_MS };
  defineLocationTask(jest.fn());

  await getLastTask().execute({ data: { locations: [location] }, error: null });

  expect(isBlockedByFutureFix()).toBe(Platform.OS === 'android');
});

test('registers the defined periodic task with a 15-minute interval', async () => {
  definePeriodicTask(jest.fn());

  await registerPeriodicTask();

  expect(registerTaskAsync).toHaveBeenCalledWith(getLastTask().name, { minimumInterval: 15 });
});

test('the periodic task reports a failed run to the system', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  definePeriodicTask(() => Promise.reject(new Error('database is locked')));

  expect(await getLastTask().execute({})).toBe(BackgroundTaskResult.Failed);
});
