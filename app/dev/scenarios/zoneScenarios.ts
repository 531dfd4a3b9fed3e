import { HOUR_MS } from '../../src/domain/time';
import { CURRENT_FIX_TIMEOUT_MS } from '../../src/services/readZoneCenter';
import { saveZone } from '../../src/services/saveZone';
import { offsetCoordinates, ORIGIN } from '../generators/offsetCoordinates';
import { addWorkout, recordTrack } from '../seeding/seedData';
import type { Scenario, ScenarioApp } from './scenario';
import { createSetupScenario } from './setupScenarios';
import { press, runAction, scrollTo, typeInto, waitForText } from './steps';

const ADD_ZONE = press('Add private zone');
const OPEN_HOME = press(/^Home/);

async function addZones({ context }: ScenarioApp): Promise<void> {
  await saveZone(context, { ...ORIGIN, name: 'Home', radiusM: 200 });
  await saveZone(context, { ...offsetCoordinates(ORIGIN, 2400, 70), name: 'Office', radiusM: 300 });
  await saveZone(context, {
    ...offsetCoordinates(ORIGIN, 41_000, 250),
    name: 'Summer house by the lake and the orchard',
    radiusM: 1500,
  });
}

function withholdFix({ device }: ScenarioApp): void {
  device.location.readCurrentFix = () => new Promise(() => {});
}

export const ZONE_SCENARIOS: Scenario[] = [
  createSetupScenario('zones-empty', [scrollTo('Look back')]),
  {
    ...createSetupScenario(
      'zones-list',
      [runAction(({ device }) => device.location.moveBy(10)), scrollTo('Permissions')],
      addZones,
    ),
    hasNarrowScreenshot: true,
  },
  createSetupScenario('zone-new', [ADD_ZONE, waitForText(/^Map of the zone/)]),
  { ...createSetupScenario('zone-edit', [OPEN_HOME], addZones), hasNarrowScreenshot: true },
  createSetupScenario('zone-locating', [ADD_ZONE], withholdFix),
  {
    expectedError: /zoneCenter failed TimeoutError/,
    ...createSetupScenario(
      'zone-no-fix',
      [
        ADD_ZONE,
        waitForText(/Finding your location/),
        runAction(({ device }) => device.clock.advance(CURRENT_FIX_TIMEOUT_MS)),
        waitForText('Could not find your location'),
      ],
      withholdFix,
    ),
  },
  createSetupScenario('zone-no-permission', [ADD_ZONE], ({ device }) => device.resetPermissions()),
  createSetupScenario('zone-errors', [ADD_ZONE, typeInto('Radius', '50'), press('Save zone')]),
  {
    ...createSetupScenario(
      'zone-impact-confirmation',
      [
        ADD_ZONE,
        typeInto('Name', 'Home'),
        typeInto('Radius', '500'),
        press('Save zone'),
        waitForText('Apply to waiting items?'),
      ],
      async (app) => {
        await recordTrack(app, 42, { endMs: app.device.clock.getNowMs() - HOUR_MS });
        await addWorkout(app);
        app.device.location.coordinates = ORIGIN;
      },
    ),
    hasNarrowScreenshot: true,
  },
  createSetupScenario('zone-remove-confirmation', [OPEN_HOME, press('Remove zone')], addZones),
  createSetupScenario('zone-discard-confirmation', [
    ADD_ZONE,
    typeInto('Name', 'Home'),
    press(/back$/i),
    waitForText('Discard your changes?'),
  ]),
];
