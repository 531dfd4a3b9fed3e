const TOP_INSET_PX = 47;
const BOTTOM_INSET_PX = 34;

/**
 * Gives the page the safe-area insets, status bar and home indicator of a phone. A page cannot set
 * `env(safe-area-inset-*)`, so the first rule pads the element that measures those values.
 */
export function addPhoneChrome(nowMs: number): void {
  const time = new Date(nowMs);
  const timeText = `${time.getHours()}:${String(time.getMinutes()).padStart(2, '0')}`;
  const style = document.createElement('style');
  style.textContent = `
    body > [style*='safe-area-inset'] {
      padding: ${TOP_INSET_PX}px 0 ${BOTTOM_INSET_PX}px !important;
    }
    * { scrollbar-width: none; }
    :root { --chrome-color: #101714; }
    @media (prefers-color-scheme: dark) { :root { --chrome-color: #f1f5f2; } }
    body::before, body::after { position: fixed; z-index: 10000; pointer-events: none; }
    body::before {
      content: '${timeText}' / '';
      top: 17px;
      left: 44px;
      font: 16px Inter_600SemiBold, system-ui, sans-serif;
      color: var(--chrome-color);
    }
    body::after {
      content: '';
      inset: auto calc(50% - 67px) 8px;
      height: 5px;
      border-radius: 3px;
      background: var(--chrome-color);
    }`;
  document.head.append(style);
}
