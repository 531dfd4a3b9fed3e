import type { LocationAccess } from '../../src/domain/permissions';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import type { FakeDevice } from '../fakes/fakeDevice';
import { FULL_LOCATION_ACCESS } from '../fakes/fakeLocationSource';
import { generateWorkout } from '../generators/generateWorkout';
import type { ControlGroup } from './previewHandle';
import type { RideSimulator } from './rideSimulator';

export function createControlGroups(device: FakeDevice, ride: RideSimulator): ControlGroup[] {
  const { clock, health, lifecycle, location, network, photoSource } = device;

  /** The user makes these changes outside the app, and then returns to it. */
  const createExternalControl = (label: string, applyChange: () => unknown) => ({
    label,
    run() {
      applyChange();
      lifecycle.reopen();
    },
  });

  const createLocationControl = (label: string, access: Partial<LocationAccess>) =>
    createExternalControl(label, () => {
      location.access = { ...FULL_LOCATION_ACCESS, ...access };
    });

  return [
    {
      title: 'Movement',
      controls: [
        { label: 'Move 120 m', run: () => location.moveBy(120) },
        { label: 'Start a ride', run: ride.start },
        { label: 'Stop the ride', run: ride.stop },
      ],
    },
    {
      title: 'Network',
      controls: [
        { label: 'Go offline', run: () => network.setConnected(false) },
        { label: 'Go online', run: () => network.setConnected(true) },
      ],
    },
    {
      title: 'Location access',
      controls: [
        createLocationControl('Always', {}),
        createLocationControl('While using', { permission: 'while_using' }),
        createLocationControl('Denied', { permission: 'denied' }),
        createLocationControl('Approximate', { isPrecise: false }),
        createLocationControl('Services off', { areServicesEnabled: false }),
      ],
    },
    {
      title: 'Health and photos',
      controls: [
        createExternalControl('Allow health', () => (health.access = 'granted')),
        createExternalControl('Deny health', () => (health.access = 'denied')),
        createExternalControl('Add a workout', () =>
          health.addWorkouts(generateWorkout({ endMs: clock.getNowMs() })),
        ),
        createExternalControl('Allow photos', () => (photoSource.access = 'granted')),
        createExternalControl('Deny photos', () => (photoSource.access = 'denied')),
      ],
    },
    {
      title: 'Clock',
      controls: [
        { label: '+1 minute', run: () => clock.advance(MINUTE_MS) },
        { label: '+15 minutes', run: () => clock.advance(15 * MINUTE_MS) },
        { label: '+1 hour', run: () => clock.advance(HOUR_MS) },
        { label: '+1 day', run: () => clock.advance(DAY_MS) },
      ],
    },
  ];
}
