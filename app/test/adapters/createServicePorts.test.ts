import { NativeModules, Platform } from 'react-native';

// Both health packages run unmocked, so importing either on the other platform must not throw.
const mockHealthKitModule = jest.fn();
const healthConnectModule = jest.fn();

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => new Proxy({}, { get: () => mockHealthKitModule }) },
}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('expo-sqlite', () => ({}));
jest.mock('expo-task-manager', () => ({}));

test("asks only this platform's health store", async () => {
  NativeModules.HealthConnect = { getSdkStatus: healthConnectModule };
  const { createServicePorts } = jest.requireActual('../../src/adapters/createServicePorts');

  await createServicePorts().health.getAccess();

  expect({
    ios: mockHealthKitModule.mock.calls.length > 0,
    android: healthConnectModule.mock.calls.length > 0,
  }).toEqual({ ios: false, android: false, [Platform.OS]: true });
});
