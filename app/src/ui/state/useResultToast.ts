import { showToast, type ToastContent } from '../components/Toast';
import { useUiPorts } from './uiPorts';

/** Returns a function that shows a toast and plays the haptic of its kind. */
export function useResultToast(): (toast: ToastContent) => void {
  const { playHaptic } = useUiPorts();
  return (toast) => {
    playHaptic(toast.kind === 'info' ? 'selection' : toast.kind);
    showToast(toast);
  };
}
