import { AccessibilityInfo } from 'react-native';

import type { ServerConfig } from '../../domain/setupInput';
import { testConnection } from '../../services/testConnection';
import { useUiPorts } from '../state/uiPorts';
import { useServiceMutation } from '../state/useServiceMutation';

export type ConnectionTest = ReturnType<typeof useConnectionTest>;

export function useConnectionTest() {
  const { playHaptic } = useUiPorts();
  return useServiceMutation('testConnection', async (context, config: ServerConfig) => {
    const results = await testConnection(context, config);
    const failure = results.find((result) => result.verdict !== 'passed');
    playHaptic(failure ? 'error' : 'success');
    AccessibilityInfo.announceForAccessibility(
      failure ? `The test failed. ${failure.message}` : 'The test passed.',
    );
    return results;
  });
}
