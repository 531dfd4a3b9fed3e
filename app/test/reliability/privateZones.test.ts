import fc from 'fast-check';

import type { Coordinates } from '../../src/domain/geo';
import { ITEM_KINDS } from '../../src/domain/queue';
import { MINUTE_MS } from '../../src/domain/time';
import { ORIGIN } from '../support/builders';
import {
  buildCoordinatesArbitrary,
  buildDataActions,
  buildInterruptionArbitrary,
  buildServerPlanArbitrary,
  buildSingleReplyArbitrary,
  buildStepsArbitrary,
  chooseWeighted,
  indexArbitrary,
  type WeightedAction,
} from './simulation/arbitraries';
import { checkDelivery } from './simulation/checkDelivery';
import {
  checkSequences,
  findRareSituations,
  SEQUENCES_TIMEOUT_MS,
} from './simulation/checkSequences';
import { checkZones } from './simulation/checkZones';
import type { Interruption } from './simulation/phone';
import { CONFIRMATIONS, TEMPORARY_FAILURES } from './simulation/replies';

const ANTIMERIDIAN = { lat: -16.8, lon: 180 };
const HIGH_ARCTIC = { lat: 82.5, lon: -62.3 };

/** Holds a request whose coordinates are already read, while the database is free for a zone. */
const SUSPEND_BEFORE_PHOTO_REQUEST: Interruption = {
  effect: 'suspend',
  portName: 'photoFiles',
  methodName: 'readFile',
  callIndex: 0,
  isOnlyWhileSending: true,
  stepCount: 4,
};

function buildSequenceArbitrary(center: Coordinates) {
  const circle = fc
    .tuple(buildCoordinatesArbitrary(center), fc.integer({ min: 100, max: 2000 }))
    .map(([coordinates, radiusM]) => ({ ...coordinates, radiusM }));
  const actions: WeightedAction[] = [
    ...buildDataActions(center),
    [12, 'saveZone', fc.record({ circle, editedIndex: fc.option(indexArbitrary, { freq: 2 }) })],
    [4, 'removeZone', indexArbitrary],
    [9, 'sendNow'],
    [2, 'openApp'],
    [2, 'runBackgroundTask'],
    [1, 'killProcess'],
    [2, 'jumpClock', fc.constant(16 * MINUTE_MS)],
  ];
  const effect = fc.constantFrom('suspend', 'suspend', 'suspend', 'kill_after', 'fail_sql');
  return fc.record({
    mode: fc.constantFrom('auto', 'manual'),
    steps: buildStepsArbitrary(
      actions,
      fc.oneof(buildInterruptionArbitrary(effect), fc.constant(SUSPEND_BEFORE_PHOTO_REQUEST)),
    ),
    serverPlan: buildServerPlanArbitrary(
      chooseWeighted(
        [1, buildSingleReplyArbitrary(CONFIRMATIONS)],
        [1, buildSingleReplyArbitrary(TEMPORARY_FAILURES)],
      ),
    ),
  });
}

const SEQUENCES = fc.oneof(...[ORIGIN, ANTIMERIDIAN, HIGH_ARCTIC].map(buildSequenceArbitrary));

const EXPECTED_SITUATIONS = [
  ...ITEM_KINDS.flatMap((kind) => [
    `${kind} sent with zones saved`,
    `${kind} coordinate arrived`,
    `${kind} coordinate withheld`,
  ]),
  ...['zone added', 'zone edited', 'zone removed', 'route consent', 'workouts queued again'],
  ...['saveZone during a request', 'saveZone while items are claimed', 'suspend at photoFiles'],
];

test(
  'private zones withhold exactly the coordinates inside them, under any interleaving',
  async () => {
    const coverage = await checkSequences(SEQUENCES, async (phone) => {
      checkZones(phone);
      await checkDelivery(phone);
    });

    expect(findRareSituations(coverage, EXPECTED_SITUATIONS)).toEqual([]);
  },
  SEQUENCES_TIMEOUT_MS,
);
