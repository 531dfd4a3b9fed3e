import { useEffect, useState } from 'react';
import { StyleSheet, Text } from 'react-native';

import { App } from '../../src/ui/App';
import type { ScenarioRun } from './createScenarioRun';
import type { ScenarioStatus } from './previewHandle';

type ScenarioViewProps = {
  run: ScenarioRun;
  /** Runs after the seed, while the app mounts. */
  onSeeded?: (run: ScenarioRun) => Promise<void>;
  onSettled?: (status: ScenarioStatus) => void;
};

/** Mounts the app once the scenario's data is stored. */
export function ScenarioView({ run, onSeeded, onSettled }: ScenarioViewProps) {
  const [isSeeded, setIsSeeded] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  useEffect(() => run.start(), [run]);
  useEffect(() => {
    run
      .seed()
      .then(async () => {
        setIsSeeded(true);
        await onSeeded?.(run);
        onSettled?.({ kind: 'ready' });
      })
      .catch((error: unknown) => {
        setErrorMessage(String(error));
        onSettled?.({ kind: 'failed', message: String(error) });
      });
  }, [run, onSeeded, onSettled]);

  return (
    <>
      {isSeeded && <App {...run.appProps} />}
      {errorMessage !== null && <Text style={styles.error}>{errorMessage}</Text>}
    </>
  );
}

const styles = StyleSheet.create({
  error: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    padding: 16,
    paddingTop: 56,
    backgroundColor: '#C62F2F',
    color: '#FFFFFF',
  },
});
