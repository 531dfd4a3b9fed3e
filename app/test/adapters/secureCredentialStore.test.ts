import * as SecureStore from 'expo-secure-store';

import { createSecureCredentialStore } from '../../src/adapters/secureCredentialStore';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: jest.fn(async (key) => items.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

const store = createSecureCredentialStore();
const credentials = {
  origin: 'https://trips.example.org',
  token: 'secret',
  extraHeaders: [{ name: 'X-Proxy-Key', value: 'key' }],
};

beforeEach(() => store.saveCredentials(credentials));

test('reads the saved credentials', async () => {
  expect(await store.readCredentials()).toEqual(credentials);
});

test('saves them readable on a locked phone and excluded from transfers', () => {
  expect(jest.mocked(SecureStore.setItemAsync).mock.lastCall[2]).toEqual({
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

test('reads null after deletion', async () => {
  await store.deleteCredentials();

  expect(await store.readCredentials()).toBeNull();
});

test('rejects a failed read instead of reporting no credentials', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('Keychain is locked'));

  await expect(store.readCredentials()).rejects.toThrow('Keychain is locked');
});
