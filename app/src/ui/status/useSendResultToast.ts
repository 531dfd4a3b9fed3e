import type { RetryResult } from '../../services/retryIssue';
import { showToast } from '../components/Toast';
import { useLocale, useUiPorts } from '../state/uiPorts';
import { describeSendResult } from './describeSendResult';

/** Returns a function that reports the result of "Send now" or "Try again". */
export function useSendResultToast(): (result: RetryResult) => void {
  const { playHaptic } = useUiPorts();
  const locale = useLocale();
  return (result) => {
    if (result.kind === 'rechecked') {
      playHaptic('selection');
      return;
    }
    const toast = describeSendResult(result, locale);
    playHaptic(toast.kind === 'info' ? 'selection' : toast.kind);
    showToast(toast);
  };
}
