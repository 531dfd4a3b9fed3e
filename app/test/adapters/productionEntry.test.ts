import { createSqlJsStorage } from '../../dev/node/sqlJsStorage';
import { MINUTE_MS } from '../../src/domain/time';
import type { SqlConnection } from '../../src/ports/sqlConnection';
import { startStubServer } from '../support/stubServer';
import { buildLocation } from './support/buildLocation';

const mockTasks = new Map<string, (body: object) => Promise<unknown>>();
const mockRegisterTask = jest.fn(async () => {});
const mockRegisterRoot = jest.fn();
const mockReadSecret = jest.fn();
let mockConnection: SqlConnection;

// Only native libraries are mocked. The root component is registered and never mounted.
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: mockRegisterRoot,
}));
jest.mock('expo-task-manager', () => ({ defineTask: (name, task) => mockTasks.set(name, task) }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: mockRegisterTask,
}));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => ({
    getAllAsync: mockConnection.queryRows,
    runAsync: async (sql, parameters) => ({
      changes: await mockConnection.execute(sql, parameters),
    }),
    execAsync: mockConnection.executeScript,
  }),
}));
jest.mock('expo-secure-store', () => ({
  getItemAsync: mockReadSecret,
  deleteItemAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => jest.requireActual('node:crypto').randomFillSync(bytes),
}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@kingstinct/react-native-healthkit', () => ({ isHealthDataAvailable: () => false }));
jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect'),
  getSdkStatus: async () => 1,
}));
jest.mock('react-native-maps', () => ({}));

/** Delivers two fixes 111 m apart. The first becomes the reference point. */
function deliverLocations() {
  const locations = [48.2, 48.201].map((latitude, index) =>
    buildLocation({ latitude }, Date.now() + index * 1000),
  );
  return mockTasks.get('record-positions')({ data: { locations }, error: null });
}

beforeEach(async () => {
  mockConnection = await createSqlJsStorage().openConnection();
  mockReadSecret.mockResolvedValue(null);
  mockTasks.clear();
  jest.clearAllMocks();
  jest.isolateModules(() => {
    // Loading `expo` installs its own `fetch`, which sends nothing under Jest.
    jest.requireActual('expo');
    globalThis.fetch = nodeFetch;
    jest.requireActual('../../index');
  });
});

afterEach(() => jest.restoreAllMocks());

test('defines both tasks while the module loads', () => {
  expect([...mockTasks.keys()]).toEqual(['record-positions', 'send-queued-items']);
});

test('registers the periodic task', () => {
  expect(mockRegisterTask).toHaveBeenCalledWith('send-queued-items', expect.anything());
});

test('registers the root component', () => {
  expect(mockRegisterRoot).toHaveBeenCalledTimes(1);
});

test('stores the position of a location event with no view mounted', async () => {
  await deliverLocations();

  expect(await mockConnection.queryRows('SELECT lat, state FROM positions', [])).toEqual([
    { lat: 48.201, state: 'pending' },
  ]);
});

test('sends a due position from the periodic task with no view mounted', async () => {
  const server = await startStubServer();
  await deliverLocations();
  await mockConnection.execute('UPDATE settings SET server_url = ?', [server.url]);
  mockReadSecret.mockResolvedValue(
    JSON.stringify({ origin: server.url, token: 'secret', extraHeaders: [] }),
  );
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 16 * MINUTE_MS);

  await mockTasks.get('send-queued-items')({});

  expect(server.getPositions()).toMatchObject([{ lat: 48.201 }]);
});
