import { showToast } from '../components/Toast';
import { useLocale, useUiPorts } from '../state/uiPorts';
import { describeSendResult, type ReportedResult } from './describeSendResult';

/** Returns a function that reports the result of "Send now" or "Try again". */
export function useSendResultToast(): (result: ReportedResult) => void {
  const { playHaptic } = useUiPorts();
  const locale = useLocale();
  return (result) => {
    const toast = describeSendResult(result, locale);
    playHaptic(toast.kind === 'info' ? 'selection' : toast.kind);
    showToast(toast);
  };
}
