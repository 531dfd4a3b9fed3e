import type { Mode } from '../../domain/settings';
import type { ServiceContext } from '../../services/context';
import { showToast } from '../components/Toast';
import { useMirror } from '../state/appState';
import { useAction } from '../state/useAction';

const NEXT_STEP_MESSAGES: Record<Mode, string> = {
  auto: 'Included in the next automatic send.',
  manual: 'Tap “Send now” on Status to send.',
  paused: 'Nothing is sent while the app is paused.',
};

/** A retry only returns items to `pending`, so the toast says when they will be sent. */
export function useRetry() {
  const { runAction } = useAction();
  const mode = useMirror(({ status }) => status.settings.mode);

  return function runRetry(retry: (context: ServiceContext) => Promise<void>): void {
    runAction('Could not retry', async (context) => {
      await retry(context);
      showToast({ kind: 'info', title: 'Back in the queue', message: NEXT_STEP_MESSAGES[mode] });
    });
  };
}
