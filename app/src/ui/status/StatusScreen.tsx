import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { RowGroup } from '../components/Card';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { Section } from '../components/Section';
import { useLocationPermissionFlow } from '../components/useLocationPermissionFlow';
import { useMirror, useStatus } from '../state/appState';
import { IssueRow } from './IssueRow';
import { LastSendRow } from './LastSendRow';
import { SummaryCard } from './SummaryCard';
import { TodayCard } from './TodayCard';
import { HealthHintRow, RouteConsentSection } from './WorkoutPrompts';

export function StatusScreen() {
  const { issues, healthHint, workoutsNeedingRouteConsent } = useStatus();
  const isStale = useMirror((state) => state.isStale);
  const { startLocationFlow, locationSheet } = useLocationPermissionFlow();
  return (
    <Screen title="Status">
      {isStale && (
        <Notice
          icon={TriangleAlert}
          tone="danger"
          title="This status may be out of date"
          message="The app can’t check whether it is recording. It keeps trying. If this stays, restart the app."
        />
      )}
      <SummaryCard />
      {issues.length > 0 && (
        <Section title="Needs attention" count={issues.length}>
          <RowGroup>
            {issues.map((issue) => (
              <IssueRow key={issue.code} issue={issue} onRequestLocation={startLocationFlow} />
            ))}
          </RowGroup>
        </Section>
      )}
      {workoutsNeedingRouteConsent.length > 0 && (
        <RouteConsentSection workouts={workoutsNeedingRouteConsent} />
      )}
      <RowGroup>
        <LastSendRow />
        {healthHint && <HealthHintRow hint={healthHint} />}
      </RowGroup>
      <TodayCard />
      {locationSheet}
    </Screen>
  );
}
