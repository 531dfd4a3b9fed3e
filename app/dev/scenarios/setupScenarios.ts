import type { HealthAccess, LocationAccess, PhotoAccess } from '../../src/domain/permissions';
import { sendNow } from '../../src/services/sendNow';
import {
  DEV_TOKEN,
  EXAMPLE_HEADERS,
  EXAMPLE_SERVER_URL,
  pairServer,
  recordTrack,
} from '../seeding/seedData';
import { pairInManualMode } from '../seeding/seedQueue';
import type { Scenario, ScenarioApp } from './scenario';
import { openTab, press, runAction, scrollTo, typeInto, waitForText, type Step } from './steps';

const ENTER_SERVER_STEPS = [
  typeInto('Server URL', EXAMPLE_SERVER_URL),
  typeInto('Token', DEV_TOKEN),
];

const resetPermissions = ({ device }: ScenarioApp) => device.resetPermissions();

/** Opens Setup with a saved server. `seed` runs after the server is saved. */
export function buildSetupScenario(name: string, steps: Step[], seed?: Scenario['seed']): Scenario {
  return {
    name,
    async seed(app) {
      await pairInManualMode(app);
      await seed?.(app);
    },
    steps: [openTab('Setup'), ...steps],
  };
}

function buildConnectionTestScenario(
  name: string,
  expectedText: RegExp,
  seed?: Scenario['seed'],
): Scenario {
  return buildSetupScenario(name, [press('Test connection'), waitForText(expectedText)], seed);
}

function buildPermissionScenario(
  name: string,
  location: Partial<LocationAccess>,
  health: HealthAccess,
  photos: PhotoAccess,
): Scenario {
  return buildSetupScenario(name, [scrollTo('Permissions')], ({ device }) => {
    Object.assign(device.location.access, location);
    device.health.access = health;
    device.photoSource.access = photos;
  });
}

const saveHeaders = (app: ScenarioApp) =>
  pairServer(app, EXAMPLE_SERVER_URL, DEV_TOKEN, EXAMPLE_HEADERS);

const FIRST_LAUNCH_SCENARIOS: Scenario[] = [
  { name: 'setup-first-launch', hasNarrowScreenshot: true, seed: resetPermissions },
  {
    name: 'setup-first-launch-saved',
    seed: resetPermissions,
    steps: [...ENTER_SERVER_STEPS, press('Save'), waitForText('One step left')],
  },
  {
    name: 'setup-first-launch-location',
    seed: resetPermissions,
    steps: [press('Start recording')],
  },
];

const FORM_SCENARIOS: Scenario[] = [
  { ...buildSetupScenario('setup-saved', []), hasNarrowScreenshot: true },
  buildSetupScenario('setup-token-revealed', [press('Show token')]),
  buildSetupScenario('setup-unsaved-changes', [press('Increase distance threshold')]),
  { name: 'setup-error-empty', steps: [press('Save'), waitForText(/Enter the token/)] },
  buildSetupScenario('setup-error-url', [
    typeInto('Server URL', 'ftp://example.org'),
    press('Save'),
  ]),
  buildSetupScenario('setup-error-public-http', [
    typeInto('Server URL', 'http://trips.example.org'),
    press('Save'),
  ]),
  buildSetupScenario('setup-error-token', [typeInto('Token', 'two words'), press('Save')]),
  {
    ...buildSetupScenario('setup-error-numbers', [
      typeInto('Distance threshold', '5'),
      typeInto('Look back', '400'),
      press('Save'),
      waitForText(/from 1 to 365/),
    ]),
    hasNarrowScreenshot: true,
  },
  buildSetupScenario('setup-http-warning', [
    typeInto('Server URL', 'http://nas.local:8787'),
    press('Save'),
    waitForText('Connect without encryption?'),
  ]),
  buildSetupScenario('setup-http-saved', [], (app) => pairServer(app, 'http://nas.local:8787')),
  {
    expectedError: /credential store is locked/,
    name: 'setup-save-failed',
    steps: [
      ...ENTER_SERVER_STEPS,
      runAction(({ device }) => (device.credentialStore.isLocked = true)),
      press('Save'),
      waitForText(/Could not save/),
    ],
  },
  buildSetupScenario('setup-token-refused', [], async (app) => {
    app.server.reply(401);
    await recordTrack(app, 5);
    await sendNow(app.context);
  }),
  buildSetupScenario('setup-token-missing', [], ({ device }) => {
    device.credentialStore.credentials = null;
  }),
  {
    expectedError: /credential store is locked/,
    ...buildSetupScenario('setup-token-unreadable', [], ({ device }) => {
      device.credentialStore.isLocked = true;
    }),
  },
  buildSetupScenario('setup-forget-confirmation', [press(/^Forget server/)], (app) =>
    recordTrack(app, 42),
  ),
];

const CONNECTION_TEST_SCENARIOS: Scenario[] = [
  buildConnectionTestScenario('setup-test-running', /Testing/, ({ server }) =>
    server.reply('hang'),
  ),
  buildConnectionTestScenario('setup-test-passed', /^OK/),
  buildConnectionTestScenario('setup-test-token-refused', /\(401\)/, ({ server }) =>
    server.reply(401),
  ),
  buildConnectionTestScenario('setup-test-unreachable', /Could not connect/, ({ server }) =>
    server.reply(new Error('Network request failed')),
  ),
  {
    ...buildConnectionTestScenario('setup-test-failed-per-route', /\(404\)/, ({ server }) => {
      server.replyTo('workouts', 404);
      server.replyTo('photos', { status: 302, headers: { location: 'https://login.example.org' } });
    }),
    hasNarrowScreenshot: true,
  },
];

const PERMISSION_SCENARIOS: Scenario[] = [
  buildPermissionScenario('setup-permissions-granted', {}, 'granted', 'granted'),
  buildPermissionScenario(
    'setup-permissions-not-asked',
    { permission: 'undetermined' },
    'undetermined',
    'undetermined',
  ),
  buildPermissionScenario('setup-permissions-denied', { permission: 'denied' }, 'denied', 'denied'),
  {
    ...buildPermissionScenario(
      'setup-permissions-while-using',
      { permission: 'while_using' },
      'requested',
      'granted',
    ),
    hasNarrowScreenshot: true,
  },
  buildPermissionScenario('setup-location-approximate', { isPrecise: false }, 'granted', 'granted'),
  buildPermissionScenario(
    'setup-location-off',
    { areServicesEnabled: false },
    'granted',
    'granted',
  ),
  buildPermissionScenario('setup-health-unavailable', {}, 'unavailable', 'granted'),
];

const HEADER_SCENARIOS: Scenario[] = [
  buildSetupScenario('setup-headers-empty', [scrollTo('Advanced')]),
  {
    ...buildSetupScenario('setup-headers-filled', [scrollTo('Advanced')], saveHeaders),
    hasNarrowScreenshot: true,
  },
  buildSetupScenario('setup-headers-error', [
    press('Add header'),
    typeInto('Header 1 name', 'Authorization'),
    press('Save'),
    waitForText(/sets this header itself/),
    scrollTo('Advanced'),
  ]),
  buildSetupScenario(
    'setup-headers-other-server',
    [typeInto('Server URL', 'https://new.example.org')],
    saveHeaders,
  ),
  buildSetupScenario(
    'setup-headers-removed',
    [typeInto('Server URL', 'https://new.example.org'), press('Save'), waitForText(/were removed/)],
    saveHeaders,
  ),
];

export const SETUP_SCENARIOS: Scenario[] = [
  ...FIRST_LAUNCH_SCENARIOS,
  ...FORM_SCENARIOS,
  ...CONNECTION_TEST_SCENARIOS,
  ...PERMISSION_SCENARIOS,
  ...HEADER_SCENARIOS,
];
