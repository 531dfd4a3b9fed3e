import { DISTANCE_THRESHOLD_LIMITS_M, WORKOUT_LOOKBACK_LIMITS_DAYS } from '../../domain/setupInput';
import { RowGroup } from '../components/Card';
import { StepperRow } from '../components/form/StepperRow';
import { SwitchRow } from '../components/form/SwitchRow';
import { Section } from '../components/Section';
import type { PreferencesForm } from './setupValues';

const THRESHOLD_STEPS_M = [20, 30, 40, 50, 75, 100, 150, 200, 300, 500, 750];
const LOOKBACK_STEPS_DAYS = [3, 7, 14, 30, 60, 90, 180];

export function PreferenceSections({ form }: { form: PreferencesForm }) {
  return (
    <>
      <Section title="Recording">
        <RowGroup>
          <form.Field name="distanceThresholdM">
            {(field) => (
              <StepperRow
                field={field}
                label="Distance threshold"
                description="Smaller is more detailed"
                unit="m"
                limits={DISTANCE_THRESHOLD_LIMITS_M}
                steps={THRESHOLD_STEPS_M}
              />
            )}
          </form.Field>
        </RowGroup>
      </Section>
      <Section title="Workouts">
        <RowGroup>
          <form.Field name="isWorkoutSyncEnabled">
            {(field) => (
              <SwitchRow
                label="Workout sync"
                description="With heart rate and route"
                isOn={field.state.value}
                onChange={field.handleChange}
              />
            )}
          </form.Field>
          <form.Field name="workoutLookbackDays">
            {(field) => (
              <StepperRow
                field={field}
                label="Look back"
                description="For earlier workouts"
                unit={field.state.value === '1' ? 'day' : 'days'}
                limits={WORKOUT_LOOKBACK_LIMITS_DAYS}
                steps={LOOKBACK_STEPS_DAYS}
              />
            )}
          </form.Field>
        </RowGroup>
      </Section>
    </>
  );
}
