export const PHONE_VIEWPORT = { width: 390, height: 844 };

export const DEFAULT_SCENARIO_NAME = 'default';

/** The query that shows only the app. `devServerUrl` replaces the server of `npm run dev`. */
export function buildScenarioQuery(scenarioName: string, devServerUrl?: string): string {
  const query = new URLSearchParams({
    scenario: scenarioName,
    controls: 'off',
    ...(devServerUrl && { server: devServerUrl }),
  });
  return `?${query.toString()}`;
}

export function parsePreviewQuery(search: string) {
  const query = new URLSearchParams(search);
  return {
    scenarioName: query.get('scenario') ?? DEFAULT_SCENARIO_NAME,
    hasControls: query.get('controls') !== 'off',
    devServerUrl: query.get('server') ?? undefined,
  };
}
