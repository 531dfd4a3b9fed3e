const STABLE_FRAME_COUNT = 6;
const MAX_FRAME_COUNT = 120;

/** Counts frames without a DOM change instead of milliseconds, so a slow machine waits longer. */
export async function waitForStableLayout(): Promise<void> {
  let stableFrameCount = 0;
  const observer = new MutationObserver(() => (stableFrameCount = 0));
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  for (let index = 0; index < MAX_FRAME_COUNT && stableFrameCount < STABLE_FRAME_COUNT; index++) {
    await new Promise(requestAnimationFrame);
    stableFrameCount += 1;
  }
  observer.disconnect();
}
