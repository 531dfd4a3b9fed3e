const TRANSPARENT = 'rgba(0, 0, 0, 0)';

/**
 * axe-core does not measure the contrast of text below another element, even a transparent one such
 * as the full-screen host of the toasts. This hides such overlays and keeps their children visible.
 */
export function hideTransparentOverlays(): void {
  const style = document.createElement('style');
  style.textContent = `
    [data-overlay] > * { visibility: visible; }
    [data-overlay][data-overlay] { visibility: hidden; }`;
  for (const element of document.body.querySelectorAll('div:not([dir], [role])')) {
    const { position, backgroundColor, pointerEvents, visibility } = getComputedStyle(element);
    element.toggleAttribute(
      'data-overlay',
      position === 'absolute' &&
        pointerEvents === 'none' &&
        backgroundColor === TRANSPARENT &&
        visibility === 'visible',
    );
  }
  document.head.append(style);
}
