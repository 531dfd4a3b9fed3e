import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';

import { addPhoneChrome } from './addPhoneChrome';
import { ControlDrawer } from './ControlDrawer';
import { ControlPanel } from './ControlPanel';
import { createScenarioRun, type ScenarioRun } from './createScenarioRun';
import { FramedPreview } from './FramedPreview';
import { PAGE_TOOLS } from './pageTools';
import type { PreviewHandle, ScenarioStatus } from './previewHandle';
import { parsePreviewQuery } from './previewLocation';
import { ScenarioView } from './ScenarioView';

const MIN_FRAMED_WIDTH_PX = 760;

function openScenarioPage(scenarioName: string): void {
  window.location.search = new URLSearchParams({ scenario: scenarioName }).toString();
}

async function performScenarioSteps(run: ScenarioRun): Promise<void> {
  // The module needs a DOM, so a phone must not evaluate it.
  const { performSteps } = await import('./performSteps');
  await performSteps(run);
}

/** Returns the root for the page's query and window width. */
export function createBrowserPreview(): ComponentType {
  const { scenarioName, hasControls, devServerUrl } = parsePreviewQuery(window.location.search);
  if (hasControls && window.innerWidth >= MIN_FRAMED_WIDTH_PX) {
    return function WidePreview() {
      return <FramedPreview scenarioName={scenarioName} onScenarioSelect={openScenarioPage} />;
    };
  }

  const run = createScenarioRun(scenarioName, devServerUrl);
  const { device, controlGroups } = run;
  const handle: PreviewHandle = {
    status: { kind: 'loading' },
    device,
    controlGroups,
    tools: PAGE_TOOLS,
  };
  const setStatus = (status: ScenarioStatus) => (handle.status = status);
  window.preview = handle;
  addPhoneChrome(device.clock.getNowMs());

  return function NarrowPreview() {
    return (
      <View style={StyleSheet.absoluteFill}>
        <ScenarioView run={run} onSeeded={performScenarioSteps} onSettled={setStatus} />
        {hasControls && (
          <ControlDrawer>
            <ControlPanel
              scenarioName={scenarioName}
              controlGroups={controlGroups}
              onScenarioSelect={openScenarioPage}
            />
          </ControlDrawer>
        )}
      </View>
    );
  };
}
