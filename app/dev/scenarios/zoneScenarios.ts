import { HOUR_MS } from '../../src/domain/time';
import { CURRENT_FIX_TIMEOUT_MS } from '../../src/services/readZoneCenter';
import { saveZone } from '../../src/services/saveZone';
import { offsetCoordinates, ORIGIN } from '../generators/offsetCoordinates';
import { addWorkout, recordTrack } from '../seeding/seedData';
import type { Scenario, ScenarioApp } from './scenario';
import { buildSetupScenario } from './setupScenarios';
import { press, runAction, scrollTo, typeInto, waitForText } from './steps';

const ADD_ZONE_STEP = press('Add private zone');
const OPEN_HOME_STEP = press(/^Home/);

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
  buildSetupScenario('zones-empty', [scrollTo('Look back')]),
  {
    ...buildSetupScenario(
      'zones-list',
      [runAction(({ device }) => device.location.moveBy(10)), scrollTo('Permissions')],
      addZones,
    ),
    hasNarrowScreenshot: true,
  },
  buildSetupScenario('zone-new', [ADD_ZONE_STEP, waitForText(/^Map of the zone/)]),
  { ...buildSetupScenario('zone-edit', [OPEN_HOME_STEP], addZones), hasNarrowScreenshot: true },
  buildSetupScenario('zone-locating', [ADD_ZONE_STEP], withholdFix),
  {
    expectedError: /zoneCenter failed TimeoutError/,
    ...buildSetupScenario(
      'zone-no-fix',
      [
        ADD_ZONE_STEP,
        waitForText(/Finding your location/),
        runAction(({ device }) => device.clock.advance(CURRENT_FIX_TIMEOUT_MS)),
        waitForText('Could not find your location'),
      ],
      withholdFix,
    ),
  },
  buildSetupScenario('zone-no-permission', [ADD_ZONE_STEP], ({ device }) =>
    device.resetPermissions(),
  ),
  buildSetupScenario('zone-errors', [ADD_ZONE_STEP, typeInto('Radius', '50'), press('Save zone')]),
  {
    ...buildSetupScenario(
      'zone-impact-confirmation',
      [
        ADD_ZONE_STEP,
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
  buildSetupScenario('zone-remove-confirmation', [OPEN_HOME_STEP, press('Remove zone')], addZones),
  buildSetupScenario('zone-discard-confirmation', [
    ADD_ZONE_STEP,
    typeInto('Name', 'Home'),
    press(/back$/i),
    waitForText('Discard your changes?'),
  ]),
];
