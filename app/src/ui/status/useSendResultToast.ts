import { useLocale } from '../state/uiPorts';
import { useResultToast } from '../state/useResultToast';
import { describeSendResult, type ReportedResult } from './describeSendResult';

/** Returns a function that reports the result of "Send now" or "Try again". */
export function useSendResultToast(): (result: ReportedResult) => void {
  const showResultToast = useResultToast();
  const locale = useLocale();
  return (result) => showResultToast(describeSendResult(result, locale));
}
