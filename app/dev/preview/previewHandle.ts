import type { FakeDevice } from '../fakes/fakeDevice';
import type { PAGE_TOOLS } from './pageTools';

export type ControlGroup = { title: string; controls: { label: string; run: () => unknown }[] };

export type ScenarioStatus = { kind: 'loading' | 'ready' } | { kind: 'failed'; message: string };

/** What a running scenario offers to the control panel and to Playwright. */
export type PreviewHandle = {
  status: ScenarioStatus;
  device: FakeDevice;
  controlGroups: ControlGroup[];
  tools: typeof PAGE_TOOLS;
};

declare global {
  interface Window {
    preview?: PreviewHandle;
  }
}
