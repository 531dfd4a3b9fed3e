import ShieldOff from 'lucide-react-native/icons/shield-off';
import { useState } from 'react';

import type { Zone } from '../../domain/zone';
import { deleteZone } from '../../storage/zoneRepository';
import { Button } from '../components/Button';
import { ConfirmSheet } from '../components/ConfirmSheet';
import { showToast } from '../components/Toast';
import { useAction } from '../state/useAction';

export function RemoveZoneButton({ zone, onRemoved }: { zone: Zone; onRemoved: () => void }) {
  const { runAction, isRunning } = useAction();
  const [isConfirming, setIsConfirming] = useState(false);

  function removeZone(): void {
    setIsConfirming(false);
    runAction('Could not remove the zone', async ({ database }) => {
      await deleteZone(database, zone.id);
      showToast({ kind: 'success', title: 'Private zone removed' });
      onRemoved();
    });
  }

  return (
    <>
      <Button
        label="Remove zone"
        icon={ShieldOff}
        variant="surface"
        tone="danger"
        isBusy={isRunning}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        icon={ShieldOff}
        tone="danger"
        title={`Remove “${zone.name}”?`}
        message="From now on, your location there is recorded and sent like anywhere else."
        confirmLabel="Remove"
        onConfirm={removeZone}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
