import { buildPairingLink } from '@trip-recorder/contract';

import {
  DEV_TOKEN,
  EXAMPLE_SERVER_URL,
  pairServer,
  recordTrack,
  setMode,
} from '../seeding/seedData';
import type { Scenario } from './scenario';
import { press, waitForText, type Step } from './steps';

type PairingOptions = { serverUrl?: string; steps?: Step[]; seed?: Scenario['seed'] };

/** Launches the app from a pairing link, with 46 positions waiting. */
function buildPairingScenario(
  name: string,
  { serverUrl = EXAMPLE_SERVER_URL, steps, seed }: PairingOptions = {},
): Scenario {
  return {
    name,
    async seed(app) {
      await setMode(app, 'manual');
      await recordTrack(app, 46);
      await seed?.(app);
      app.device.ui.launchLink = buildPairingLink({ serverUrl, token: DEV_TOKEN });
    },
    steps,
  };
}

export const PAIRING_SCENARIOS: Scenario[] = [
  buildPairingScenario('pairing-confirmation'),
  {
    ...buildPairingScenario('pairing-http-replacement', {
      serverUrl: 'http://nas.local:8787/trips',
      seed: pairServer,
    }),
    hasNarrowScreenshot: true,
  },
  buildPairingScenario('pairing-invalid-link', { serverUrl: 'http://trips.example.org' }),
  buildPairingScenario('pairing-testing', {
    seed: ({ server }) => server.reply('hang'),
    steps: [press('Connect'), waitForText('Testing the connection…')],
  }),
  buildPairingScenario('pairing-connected', {
    steps: [press('Connect'), waitForText('Connected')],
  }),
  buildPairingScenario('pairing-test-failed', {
    seed: ({ server }) => server.reply(new Error('Network request failed')),
    steps: [press('Connect'), waitForText('Saved, but the test failed')],
  }),
  {
    expectedError: /credential store is locked/,
    ...buildPairingScenario('pairing-save-failed', {
      seed: ({ device }) => void (device.credentialStore.isLocked = true),
      steps: [press('Connect'), waitForText(/Could not save/)],
    }),
  },
];
