import fc from 'fast-check';

import { ITEM_KINDS } from '../../src/domain/queue';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import { ORIGIN } from '../support/builders';
import {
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
import { DEVICE_PORT_NAMES } from './simulation/interceptPorts';
import { CONFIRMATIONS, REJECTIONS, REPLIES, TEMPORARY_FAILURES } from './simulation/replies';
import { SERVER_URLS } from './simulation/userActions';

const CLOCK_JUMPS_MS = [
  ...[MINUTE_MS, 16 * MINUTE_MS, HOUR_MS, 25 * HOUR_MS, 400 * DAY_MS],
  ...[-10 * MINUTE_MS, -2 * HOUR_MS, -400 * DAY_MS],
];

const ACTIONS: WeightedAction[] = [
  ...buildDataActions(ORIGIN),
  [1, 'removePhotoFile', indexArbitrary],
  [9, 'sendNow'],
  [7, 'saveMode', fc.constantFrom('auto', 'auto', 'manual', 'manual', 'paused')],
  [7, 'deleteItem', fc.record({ kind: fc.constantFrom(...ITEM_KINDS), index: indexArbitrary })],
  [1, 'clearPositions'],
  [3, 'retryIssue', fc.constantFrom('token_refused', 'server_error', 'items_failed')],
  [3, 'saveServer', fc.constantFrom(...SERVER_URLS)],
  [1, 'forgetServer'],
  [6, 'openApp'],
  [1, 'leaveApp'],
  [3, 'killProcess'],
  [4, 'runBackgroundTask'],
  [2, 'runTimers'],
  [7, 'jumpClock', fc.constantFrom(...CLOCK_JUMPS_MS)],
  [3, 'setConnected', fc.constantFrom(true, true, false)],
  [2, 'setLocked', fc.constantFrom(false, false, true)],
];

const SEQUENCES = fc.record({
  mode: fc.constantFrom('auto', 'manual'),
  steps: buildStepsArbitrary(
    ACTIONS,
    buildInterruptionArbitrary(fc.constantFrom('kill_before', 'kill_after', 'suspend', 'fail_sql')),
  ),
  serverPlan: buildServerPlanArbitrary(
    chooseWeighted(
      [10, buildSingleReplyArbitrary(CONFIRMATIONS)],
      [16, buildSingleReplyArbitrary(TEMPORARY_FAILURES)],
      [10, buildSingleReplyArbitrary(REJECTIONS)],
      [1, fc.constant({ name: '400', requestCount: 30 })],
    ),
  ),
});

const EXPECTED_SITUATIONS = [
  ...Object.keys(REPLIES).flatMap((name) => [`${name} to a batch`, `${name} to one item`]),
  ...['415 to gzip', '415 to identity', 'rejected batch failed whole'],
  ...ITEM_KINDS.flatMap((kind) =>
    ['sent', 'failed', 'deleted', 'purged'].map((event) => `${kind} ${event}`),
  ),
  ...['sql', 'http', ...DEVICE_PORT_NAMES].flatMap((portName) => [
    `kill_before at ${portName}`,
    `kill_after at ${portName}`,
  ]),
  ...['kill during a request', 'fail_sql at sql', 'suspend at sql'],
  ...ACTIONS.map(([, action]) => `${action} during a request`),
  ...['request in auto', 'request in manual', 'fixes while Paused', 'deletion refused'],
  ...['clock set back', 'clock set forward', 'offline', 'route consent', 'workouts queued again'],
];

test(
  'every stored item is delivered, deleted by the user or visibly failed, under any interleaving',
  async () => {
    const coverage = await checkSequences(SEQUENCES, checkDelivery);

    expect(findRareSituations(coverage, EXPECTED_SITUATIONS)).toEqual([]);
  },
  SEQUENCES_TIMEOUT_MS,
);
