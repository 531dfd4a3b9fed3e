import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ControlDrawer } from './ControlDrawer';
import { ControlPanel } from './ControlPanel';
import { createScenarioRun } from './createScenarioRun';
import { DEFAULT_SCENARIO_NAME } from './previewLocation';
import { ScenarioView } from './ScenarioView';

/** The root in a development build on a phone. */
export function PhonePreview() {
  const [scenarioName, setScenarioName] = useState(DEFAULT_SCENARIO_NAME);
  const run = useMemo(() => createScenarioRun(scenarioName), [scenarioName]);
  return (
    <View style={StyleSheet.absoluteFill}>
      <ScenarioView key={scenarioName} run={run} />
      <ControlDrawer>
        <ControlPanel
          scenarioName={scenarioName}
          controlGroups={run.controlGroups}
          onScenarioSelect={setScenarioName}
        />
      </ControlDrawer>
    </View>
  );
}
