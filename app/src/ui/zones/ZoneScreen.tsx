import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ZONE_RADIUS_LIMITS_M, zoneInputSchema } from '../../domain/zone';
import { Button } from '../components/Button';
import { RowGroup } from '../components/Card';
import { createFormFocus } from '../components/form/formFocus';
import { FormScreen } from '../components/form/FormScreen';
import { SaveError } from '../components/form/SaveError';
import { StepperRow } from '../components/form/StepperRow';
import { TextField } from '../components/form/TextField';
import { useSchemaForm } from '../components/form/useSchemaForm';
import { Text } from '../components/Text';
import type { StackScreenProps } from '../navigation/routes';
import { useStatus } from '../state/appState';
import { spacing } from '../theme/tokens';
import { RemoveZoneButton } from './RemoveZoneButton';
import { useLeaveGuard } from './useLeaveGuard';
import { useZoneCenter } from './useZoneCenter';
import { useZoneSave } from './useZoneSave';
import { ZoneMapCard } from './ZoneMapCard';

const DEFAULT_RADIUS_M = 200;
const RADIUS_STEPS_M = [150, 200, 250, 300, 400, 500, 750, 1000, 1500];

export function ZoneScreen({ route: { params } }: StackScreenProps<'Zone'>) {
  const { zones } = useStatus();
  // Read once, so that a removed zone stays on the screen while it closes.
  const [zone] = useState(() => zones.find(({ id }) => id === params.zoneId));
  const savedRadiusM = zone?.radiusM ?? DEFAULT_RADIUS_M;
  const [focus] = useState(createFormFocus);
  const form = useSchemaForm(zoneInputSchema, {
    name: zone?.name ?? '',
    radiusM: String(savedRadiusM),
  });
  const { center, retryLocating } = useZoneCenter(zone ?? params.center);
  const { leaveWithoutConfirmation, leaveSheet } = useLeaveGuard(form.hasChanges);
  const { startSave, isSaving, hasSaveFailed, impactSheet } = useZoneSave(leaveWithoutConfirmation);

  async function submitZone(): Promise<void> {
    const { output, firstError } = await form.validateForm();
    if (firstError) {
      focus.showFieldError(firstError);
    } else if (center.state === 'located') {
      const { lat, lon } = center.coordinates;
      Keyboard.dismiss();
      startSave({ ...output, id: zone?.id, lat, lon });
    }
  }

  return (
    <FormScreen
      focus={focus}
      footer={
        <>
          {hasSaveFailed && <SaveError />}
          <Button
            label="Save zone"
            isDisabled={center.state !== 'located'}
            isBusy={isSaving}
            onPress={() => void submitZone()}
          />
        </>
      }
    >
      <ZoneMapCard
        center={center}
        radiusM={zoneInputSchema.shape.radiusM.safeParse(form.values.radiusM).data ?? savedRadiusM}
        onRetry={retryLocating}
      />
      <RowGroup>
        <View style={styles.name}>
          <form.Field name="name">
            {(field) => (
              <TextField
                field={field}
                label="Name"
                placeholder="Such as Home or Work"
                autoCapitalize="sentences"
                nextFieldName="radiusM"
              />
            )}
          </form.Field>
        </View>
        <form.Field name="radiusM">
          {(field) => (
            <StepperRow
              field={field}
              label="Radius"
              description="Larger hides more"
              unit="m"
              limits={ZONE_RADIUS_LIMITS_M}
              steps={RADIUS_STEPS_M}
            />
          )}
        </form.Field>
      </RowGroup>
      <Text variant="detail" color="neutral" style={styles.note}>
        Inside the zone, no positions are stored, workout routes are left out and photos go with no
        place. The zone itself is never sent.
      </Text>
      {zone && <RemoveZoneButton zone={zone} onRemoved={leaveWithoutConfirmation} />}
      {impactSheet}
      {leaveSheet}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  name: { padding: spacing.large },
  note: { paddingHorizontal: spacing.large },
});
