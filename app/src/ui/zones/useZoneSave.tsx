import Shield from 'lucide-react-native/icons/shield';
import { useState } from 'react';

import { ITEM_KINDS } from '../../domain/queue';
import type { ZoneImpact } from '../../domain/zone';
import { countZoneImpact, saveZone } from '../../services/saveZone';
import { ConfirmSheet } from '../components/ConfirmSheet';
import { showToast } from '../components/Toast';
import { useUiPorts } from '../state/uiPorts';
import { useServiceMutation } from '../state/useServiceMutation';
import { ZoneImpactList } from './ZoneImpactList';

type ZoneDraft = Parameters<typeof saveZone>[1];

/** Asks first when the zone changes waiting items. The caller renders `impactSheet`. */
export function useZoneSave(onSaved: () => void) {
  const { playHaptic } = useUiPorts();
  // The question outlives the sheet's visibility, so that the sheet keeps it while fading out.
  const [question, setQuestion] = useState<{ zone: ZoneDraft; impact: ZoneImpact } | null>(null);
  const [isAsking, setIsAsking] = useState(false);

  const save = useServiceMutation(
    'saveZone',
    async (context, { zone, isConfirmed }: { zone: ZoneDraft; isConfirmed: boolean }) => {
      const impact = isConfirmed ? null : await countZoneImpact(context, zone);
      if (impact !== null && ITEM_KINDS.some((kind) => impact[kind] > 0)) {
        setQuestion({ zone, impact });
        setIsAsking(true);
        return;
      }
      await saveZone(context, zone);
      playHaptic('success');
      showToast({ kind: 'success', title: 'Private zone saved' });
      onSaved();
    },
  );

  const impactSheet = question && (
    <ConfirmSheet
      isVisible={isAsking}
      icon={Shield}
      tone="danger"
      title="Apply to waiting items?"
      message="These were recorded inside the zone and are not sent yet. This can’t be undone."
      confirmLabel="Save and apply"
      onConfirm={() => {
        setIsAsking(false);
        save.mutate({ zone: question.zone, isConfirmed: true });
      }}
      onClose={() => setIsAsking(false)}
    >
      <ZoneImpactList impact={question.impact} />
    </ConfirmSheet>
  );
  return {
    startSave: (zone: ZoneDraft) => save.mutate({ zone, isConfirmed: false }),
    isSaving: save.isPending,
    hasSaveFailed: save.isError,
    impactSheet,
  };
}
