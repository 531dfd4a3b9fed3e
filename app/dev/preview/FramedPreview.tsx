import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ControlPanel, PANEL_COLORS } from './ControlPanel';
import type { ControlGroup } from './previewHandle';
import { buildScenarioQuery, PHONE_VIEWPORT } from './previewLocation';

type FramedPreviewProps = { scenarioName: string; onScenarioSelect: (name: string) => void };

/** The app runs in an iframe, so that its window size and its dialogs are those of a phone. */
export function FramedPreview({ scenarioName, onScenarioSelect }: FramedPreviewProps) {
  const [controlGroups, setControlGroups] = useState<ControlGroup[]>([]);
  return (
    <View style={styles.page}>
      <View style={styles.phone}>
        <iframe
          key={scenarioName}
          title="Trip Recorder"
          src={buildScenarioQuery(scenarioName)}
          style={{ flex: 1, border: 0 }}
          onLoad={({ currentTarget }) =>
            setControlGroups(currentTarget.contentWindow?.preview?.controlGroups ?? [])
          }
        />
      </View>
      <View style={styles.panel}>
        <ControlPanel
          scenarioName={scenarioName}
          controlGroups={controlGroups}
          onScenarioSelect={onScenarioSelect}
        />
      </View>
    </View>
  );
}

const BEZEL_PX = 8;
const columnHeight = { height: '100%', maxHeight: PHONE_VIEWPORT.height + 2 * BEZEL_PX } as const;

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 32,
    padding: 16,
    backgroundColor: PANEL_COLORS.backdrop,
  },
  phone: {
    ...columnHeight,
    width: PHONE_VIEWPORT.width + 2 * BEZEL_PX,
    overflow: 'hidden',
    borderWidth: BEZEL_PX,
    borderRadius: 52,
    borderColor: PANEL_COLORS.chip,
  },
  panel: { ...columnHeight, flexShrink: 1, width: 420 },
});
