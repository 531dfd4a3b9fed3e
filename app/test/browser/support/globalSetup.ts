import { type RunningPreview, startStaticPreview } from '../../../dev/browser/staticPreview';

declare global {
  var runningPreview: RunningPreview;
}

/** Exports the preview once. The workers inherit its address through the environment. */
export default async function startPreview(): Promise<void> {
  globalThis.runningPreview = await startStaticPreview();
  process.env.BROWSER_TEST_PREVIEW_URL = globalThis.runningPreview.url;
}
