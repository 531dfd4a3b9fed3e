import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';

import type { ServiceContext } from '../../services/context';
import { ConfirmSheet } from '../components/ConfirmSheet';
import { useAction } from '../state/useAction';
import { useResultToast } from '../state/useResultToast';

export type DeletionResult = { isComplete: boolean; title: string; message?: string };

type DeletionRequest = {
  title: string;
  message: string;
  confirmLabel: string;
  /** Shows what is about to be deleted. */
  preview?: ReactNode;
  runDeletion: (context: ServiceContext) => Promise<DeletionResult>;
};

/** Confirms a deletion, runs it and reports the result. `onDeleted` follows only a complete one. */
export function useDeletionSheet(onDeleted?: () => void) {
  const { runAction } = useAction();
  const showResultToast = useResultToast();
  // The request outlives `isVisible`, so that the sheet keeps its content while it fades out.
  const [request, setRequest] = useState<DeletionRequest | null>(null);
  const [isVisible, setIsVisible] = useState(false);

  function openDeletionSheet(newRequest: DeletionRequest): void {
    setRequest(newRequest);
    setIsVisible(true);
  }

  function confirmDeletion({ runDeletion }: DeletionRequest): void {
    if (!isVisible) {
      return;
    }
    setIsVisible(false);
    runAction('Could not delete', async (context) => {
      const { isComplete, title, message } = await runDeletion(context);
      showResultToast({ kind: isComplete ? 'success' : 'warning', title, message });
      if (isComplete) {
        onDeleted?.();
      }
    });
  }

  const deletionSheet = request && (
    <ConfirmSheet
      isVisible={isVisible}
      icon={Trash}
      tone="danger"
      title={request.title}
      message={request.message}
      confirmLabel={request.confirmLabel}
      onConfirm={() => confirmDeletion(request)}
      onClose={() => setIsVisible(false)}
    >
      {request.preview}
    </ConfirmSheet>
  );
  return { openDeletionSheet, deletionSheet };
}
