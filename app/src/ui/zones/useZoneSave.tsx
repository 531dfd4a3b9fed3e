import Shield from 'lucide-react-native/icons/shield';
import { useState } from 'react';

import { ITEM_KINDS } from '../../domain/queue';
import type { ZoneImpact } from '../../domain/zone';
import { countZoneImpact, saveZone } from '../../services/saveZone';
import { ConfirmSheet } from '../components/ConfirmSheet';
import { useResultToast } from '../state/useResultToast';
import { useServiceMutation } from '../state/useServiceMutation';
import { ZoneImpactList } from './ZoneImpactList';

type ZoneDraft = Parameters<typeof saveZone>[1];

/** Asks first when the zone changes waiting items. The caller renders `impactSheet`. */
export function useZoneSave(onSaved: () => void) {
  const showResultToast = useResultToast();
  // `confirmation` outlives `isVisible`, so that the sheet keeps it while fading out.
  const [confirmation, setConfirmation] = useState<{ zone: ZoneDraft; impact: ZoneImpact } | null>(
    null,
  );
  const [isVisible, setIsVisible] = useState(false);

  const save = useServiceMutation(
    'saveZone',
    async (context, { zone, isConfirmed }: { zone: ZoneDraft; isConfirmed: boolean }) => {
      const impact = isConfirmed ? null : await countZoneImpact(context, zone);
      if (impact !== null && ITEM_KINDS.some((kind) => impact[kind] > 0)) {
        setConfirmation({ zone, impact });
        setIsVisible(true);
        return;
      }
      await saveZone(context, zone);
      showResultToast({ kind: 'success', title: 'Private zone saved' });
      onSaved();
    },
  );

  const impactSheet = confirmation && (
    <ConfirmSheet
      isVisible={isVisible}
      icon={Shield}
      tone="danger"
      title="Apply to waiting items?"
      message="These were recorded inside the zone and are not sent yet. This can’t be undone."
      confirmLabel="Save and apply"
      onConfirm={() => {
        setIsVisible(false);
        save.mutate({ zone: confirmation.zone, isConfirmed: true });
      }}
      onClose={() => setIsVisible(false)}
    >
      <ZoneImpactList impact={confirmation.impact} />
    </ConfirmSheet>
  );
  return {
    startSave: (zone: ZoneDraft) => save.mutate({ zone, isConfirmed: false }),
    isSaving: save.isPending,
    hasSaveFailed: save.isError,
    impactSheet,
  };
}
