import type { LocationAccess } from '../../src/domain/permissions';
import { sendNow } from '../../src/services/sendNow';
import {
  DEV_TOKEN,
  EXAMPLE_HEADERS,
  EXAMPLE_SERVER_URL,
  pairServer,
  recordTrack,
  setMode,
} from '../seeding/seedData';
import type { Scenario, ScenarioApp } from './scenario';
import { openTab, press, runAction, scrollTo, typeInto, waitForText, type Step } from './steps';

const ENTER_SERVER = [typeInto('Server URL', EXAMPLE_SERVER_URL), typeInto('Token', DEV_TOKEN)];

const resetPermissions = ({ device }: ScenarioApp) => device.resetPermissions();

/** Opens Setup with a saved server. `seed` runs after the server is saved. */
export function createSetupScenario(
  name: string,
  steps: Step[],
  seed?: Scenario['seed'],
): Scenario {
  return {
    name,
    async seed(app) {
      await setMode(app, 'manual');
      await pairServer(app);
      await seed?.(app);
    },
    steps: [openTab('Setup'), ...steps],
  };
}

function createTestScenario(name: string, expectedText: RegExp, seed?: Scenario['seed']): Scenario {
  return createSetupScenario(name, [press('Test connection'), waitForText(expectedText)], seed);
}

function createPermissionScenario(
  name: string,
  location: Partial<LocationAccess>,
  health: ScenarioApp['device']['health']['access'],
  photos: ScenarioApp['device']['photoSource']['access'],
): Scenario {
  return createSetupScenario(name, [scrollTo('Permissions')], ({ device }) => {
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
    steps: [...ENTER_SERVER, press('Save'), waitForText('One step left')],
  },
  {
    name: 'setup-first-launch-location',
    seed: resetPermissions,
    steps: [press('Start recording')],
  },
];

const FORM_SCENARIOS: Scenario[] = [
  { ...createSetupScenario('setup-saved', []), hasNarrowScreenshot: true },
  createSetupScenario('setup-token-revealed', [press('Show token')]),
  createSetupScenario('setup-unsaved-changes', [press('Increase distance threshold')]),
  { name: 'setup-error-empty', steps: [press('Save'), waitForText(/Enter the token/)] },
  createSetupScenario('setup-error-url', [
    typeInto('Server URL', 'ftp://example.org'),
    press('Save'),
  ]),
  createSetupScenario('setup-error-public-http', [
    typeInto('Server URL', 'http://trips.example.org'),
    press('Save'),
  ]),
  createSetupScenario('setup-error-token', [typeInto('Token', 'two words'), press('Save')]),
  {
    ...createSetupScenario('setup-error-numbers', [
      typeInto('Distance threshold', '5'),
      typeInto('Look back', '400'),
      press('Save'),
      waitForText(/from 1 to 365/),
    ]),
    hasNarrowScreenshot: true,
  },
  createSetupScenario('setup-http-warning', [
    typeInto('Server URL', 'http://nas.local:8787'),
    press('Save'),
    waitForText('Connect without encryption?'),
  ]),
  createSetupScenario('setup-http-saved', [], (app) => pairServer(app, 'http://nas.local:8787')),
  {
    expectedError: /credential store is locked/,
    name: 'setup-save-failed',
    steps: [
      ...ENTER_SERVER,
      runAction(({ device }) => (device.credentialStore.isLocked = true)),
      press('Save'),
      waitForText(/Could not save/),
    ],
  },
  createSetupScenario('setup-token-refused', [], async (app) => {
    app.server.reply(401);
    await recordTrack(app, 5);
    await sendNow(app.context);
  }),
  createSetupScenario('setup-token-missing', [], ({ device }) => {
    device.credentialStore.credentials = null;
  }),
  {
    expectedError: /credential store is locked/,
    ...createSetupScenario('setup-token-unreadable', [], ({ device }) => {
      device.credentialStore.isLocked = true;
    }),
  },
  createSetupScenario('setup-forget-confirmation', [press(/^Forget server/)], (app) =>
    recordTrack(app, 42),
  ),
];

const TEST_SCENARIOS: Scenario[] = [
  createTestScenario('setup-test-running', /Testing/, ({ server }) => server.reply('hang')),
  createTestScenario('setup-test-passed', /^OK/),
  createTestScenario('setup-test-token-refused', /\(401\)/, ({ server }) => server.reply(401)),
  createTestScenario('setup-test-unreachable', /Could not connect/, ({ server }) =>
    server.reply(new Error('Network request failed')),
  ),
  {
    ...createTestScenario('setup-test-failed-per-route', /\(404\)/, ({ server }) => {
      server.replyTo('workouts', 404);
      server.replyTo('photos', { status: 302, headers: { location: 'https://login.example.org' } });
    }),
    hasNarrowScreenshot: true,
  },
];

const PERMISSION_SCENARIOS: Scenario[] = [
  createPermissionScenario('setup-permissions-granted', {}, 'granted', 'granted'),
  createPermissionScenario(
    'setup-permissions-not-asked',
    { permission: 'undetermined' },
    'undetermined',
    'undetermined',
  ),
  createPermissionScenario(
    'setup-permissions-denied',
    { permission: 'denied' },
    'denied',
    'denied',
  ),
  {
    ...createPermissionScenario(
      'setup-permissions-while-using',
      { permission: 'while_using' },
      'requested',
      'granted',
    ),
    hasNarrowScreenshot: true,
  },
  createPermissionScenario(
    'setup-location-approximate',
    { isPrecise: false },
    'granted',
    'granted',
  ),
  createPermissionScenario(
    'setup-location-off',
    { areServicesEnabled: false },
    'granted',
    'granted',
  ),
  createPermissionScenario('setup-health-unavailable', {}, 'unavailable', 'granted'),
];

const HEADER_SCENARIOS: Scenario[] = [
  createSetupScenario('setup-headers-empty', [scrollTo('Advanced')]),
  {
    ...createSetupScenario('setup-headers-filled', [scrollTo('Advanced')], saveHeaders),
    hasNarrowScreenshot: true,
  },
  createSetupScenario('setup-headers-error', [
    press('Add header'),
    typeInto('Header 1 name', 'Authorization'),
    press('Save'),
    waitForText(/sets this header itself/),
    scrollTo('Advanced'),
  ]),
  createSetupScenario(
    'setup-headers-other-server',
    [typeInto('Server URL', 'https://new.example.org')],
    saveHeaders,
  ),
  createSetupScenario(
    'setup-headers-removed',
    [typeInto('Server URL', 'https://new.example.org'), press('Save'), waitForText(/were removed/)],
    saveHeaders,
  ),
];

export const SETUP_SCENARIOS: Scenario[] = [
  ...FIRST_LAUNCH_SCENARIOS,
  ...FORM_SCENARIOS,
  ...TEST_SCENARIOS,
  ...PERMISSION_SCENARIOS,
  ...HEADER_SCENARIOS,
];
