import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Route from 'lucide-react-native/icons/route';

import type { Workout } from '../../domain/workout';
import type { Status } from '../../services/loadStatus';
import { addWorkoutRoute, dismissRouteConsent } from '../../services/routeConsent';
import { Button } from '../components/Button';
import { RowGroup } from '../components/Card';
import { IconTile } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { ActionRow } from '../components/Notice';
import { Section } from '../components/Section';
import { showToast } from '../components/Toast';
import { formatDayAndTime } from '../format/dates';
import { formatActivityType } from '../format/items';
import { joinDetails } from '../format/numbers';
import { useNowMs } from '../state/appState';
import { useLocale } from '../state/uiPorts';
import { useAction } from '../state/useAction';

/** A first import can hold dozens of such workouts. Each answer reveals the next one. */
const MAX_VISIBLE_OFFER_COUNT = 2;

const HEALTH_HINTS = {
  no_workouts: {
    title: 'No workouts found yet',
    subtitle: 'If you have some, check that Trip Recorder may read them.',
  },
  read_failed: {
    title: 'Workouts could not be read',
    subtitle: 'The app tries again by itself. Positions and photos are not affected.',
  },
};

export function RouteConsentSection({ workouts }: { workouts: Workout[] }) {
  return (
    <Section title="Routes to add" count={workouts.length}>
      <RowGroup>
        {workouts.slice(0, MAX_VISIBLE_OFFER_COUNT).map((workout) => (
          <RouteConsentRow key={workout.id} workout={workout} />
        ))}
      </RowGroup>
    </Section>
  );
}

function RouteConsentRow({ workout }: { workout: Workout }) {
  const locale = useLocale();
  const nowMs = useNowMs();
  const { runAction, isRunning } = useAction();
  const title = joinDetails([
    formatActivityType(workout.activityType),
    formatDayAndTime(workout.startMs, nowMs, locale),
  ]);

  function addRoute(): void {
    runAction('Could not add the route', async (context) => {
      const isAdded = await addWorkoutRoute(context, workout);
      showToast(
        isAdded
          ? { kind: 'success', title: 'Route added' }
          : { kind: 'info', title: 'The workout goes without its route' },
      );
    });
  }

  function dismissOffer(): void {
    runAction('Could not dismiss it', (context) => dismissRouteConsent(context, workout.id));
  }

  return (
    <ListRow
      title={title}
      subtitle="Health Connect shares this workout’s route only if you agree."
      leading={<IconTile glyph={Route} tone="workout" />}
    >
      <ActionRow>
        <Button
          label="Add route"
          accessibilityLabel={`Add route: ${title}`}
          variant="tinted"
          isCompact
          isDisabled={isRunning}
          onPress={addRoute}
        />
        <Button
          label="Dismiss"
          accessibilityLabel={`Dismiss: ${title}`}
          variant="plain"
          tone="neutral"
          isCompact
          isDisabled={isRunning}
          onPress={dismissOffer}
        />
      </ActionRow>
    </ListRow>
  );
}

export function HealthHintRow({ hint }: { hint: NonNullable<Status['healthHint']> }) {
  const { runAction } = useAction();
  return (
    <ListRow
      {...HEALTH_HINTS[hint]}
      leading={<IconTile glyph={HeartPulse} tone="workout" />}
      hasChevron
      onPress={() => runAction('Could not open Settings', ({ health }) => health.openSettings())}
    />
  );
}
