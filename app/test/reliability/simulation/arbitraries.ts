import fc, { type Arbitrary } from 'fast-check';

import { offsetCoordinates } from '../../../dev/generators/offsetCoordinates';
import type { Coordinates } from '../../../src/domain/geo';
import { DEVICE_PORT_NAMES } from './interceptPorts';
import type { Interruption } from './phone';
import type { PlannedReply, ServerPlan } from './replies';
import type { ActionName, Step } from './runSequence';

const AREA_RADIUS_M = 2500;

export type WeightedAction = [weight: number, action: ActionName, argument?: Arbitrary<unknown>];

export const indexArbitrary = fc.nat(30);

export function chooseWeighted<Value>(...choices: [number, Arbitrary<Value>][]): Arbitrary<Value> {
  return fc.oneof(...choices.map(([weight, arbitrary]) => ({ weight, arbitrary })));
}

export function buildCoordinatesArbitrary(center: Coordinates): Arbitrary<Coordinates> {
  return fc
    .tuple(fc.nat(AREA_RADIUS_M), fc.nat(359))
    .map(([distanceM, bearingDegrees]) => offsetCoordinates(center, distanceM, bearingDegrees));
}

/** The actions that create positions, workouts and photos around `center`. */
export function buildDataActions(center: Coordinates): WeightedAction[] {
  const start = buildCoordinatesArbitrary(center);
  const pointCount = chooseWeighted([3, fc.integer({ min: 1, max: 6 })], [1, fc.constant(21)]);
  const line = fc.record({ start, bearingDegrees: fc.nat(359), pointCount });
  const lateSeries = fc.subarray(['route', 'heartRate']);
  return [
    [14, 'deliverFixes', line],
    [6, 'addWorkout', fc.record({ line, lateSeries, isRouteConsentRequired: fc.boolean() })],
    [4, 'releaseLateSeries', fc.constantFrom('route', 'heartRate')],
    [3, 'consentToRoutes'],
    [6, 'pickPhoto', start],
  ];
}

export function buildInterruptionArbitrary(
  effect: Arbitrary<Interruption['effect']>,
): Arbitrary<Interruption> {
  const anyCall = { portName: null, isOnlyWhileSending: false };
  const timing = fc.oneof(
    fc.nat(8).map((callIndex) => ({ ...anyCall, callIndex })),
    fc.nat(60).map((callIndex) => ({ ...anyCall, callIndex })),
    fc.nat(8).map((callIndex) => ({ ...anyCall, callIndex, isOnlyWhileSending: true })),
    // The moment between two writes is where a missing transaction loses data.
    fc
      .nat(3)
      .map((callIndex) => ({ ...anyCall, callIndex, portName: 'sql', methodName: 'execute' })),
    // Most calls are SQL statements, so the other ports need to be targeted.
    fc
      .record({ portName: fc.constantFrom(...DEVICE_PORT_NAMES, 'http'), callIndex: fc.nat(2) })
      .map((fields) => ({ ...anyCall, ...fields })),
  );
  return fc
    .tuple(effect, timing, fc.integer({ min: 1, max: 3 }))
    .map(([effectName, fields, stepCount]) => ({
      ...fields,
      ...(effectName === 'fail_sql' && { portName: 'sql' }),
      effect: effectName,
      stepCount,
    }));
}

export function buildStepsArbitrary(
  actions: WeightedAction[],
  interruption: Arbitrary<Interruption>,
): Arbitrary<Step[]> {
  const steps = actions.map(([weight, action, argument]): [number, Arbitrary<Step>] => [
    weight,
    fc.record({
      action: fc.constant(action),
      argument: argument ?? fc.constant(undefined),
      interruption: chooseWeighted([4, fc.constant(null)], [1, interruption]),
      isConcurrent: chooseWeighted([5, fc.constant(false)], [1, fc.constant(true)]),
    }),
  ]);
  return fc.array(chooseWeighted(...steps), { maxLength: 60, size: 'max' });
}

export function buildServerPlanArbitrary(
  reply: Arbitrary<Omit<PlannedReply, 'delayStepCount'>>,
): Arbitrary<ServerPlan> {
  const delayStepCount = fc.constantFrom(0, 0, 1, 2, 3);
  const replies = fc.array(
    fc
      .tuple(reply, delayStepCount)
      .map(([fields, delay]) => ({ ...fields, delayStepCount: delay })),
    { minLength: 8, maxLength: 30, size: 'max' },
  );
  return fc.record({ replies, isGzipAdvertised: fc.boolean() });
}

export function buildSingleReplyArbitrary(replies: object) {
  return fc.record({
    name: fc.constantFrom(...Object.keys(replies)),
    requestCount: fc.constant(1),
  });
}
