import path from 'node:path';

export const DEV_PROJECT_DIRECTORY = path.join(__dirname, '..');

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Keeps the Expo CLI from contacting Expo's servers and from downloading its debugger. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};
