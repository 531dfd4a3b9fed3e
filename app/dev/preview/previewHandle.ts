import type { FakeDevice } from '../fakes/fakeDevice';

export type ControlGroup = { title: string; controls: { label: string; run: () => unknown }[] };

export type ScenarioStatus = { kind: 'loading' | 'ready' } | { kind: 'failed'; message: string };

/** What a running scenario offers to the control panel and to Playwright. */
export type PreviewHandle = {
  status: ScenarioStatus;
  device: FakeDevice;
  controlGroups: ControlGroup[];
};

declare global {
  interface Window {
    preview?: PreviewHandle;
  }
}
