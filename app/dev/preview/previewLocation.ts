export const PHONE_VIEWPORT = { width: 390, height: 844 };

export const DEFAULT_SCENARIO_NAME = 'default';

/** The query that shows only the app. */
export function buildScenarioQuery(scenarioName: string): string {
  return `?${new URLSearchParams({ scenario: scenarioName, controls: 'off' }).toString()}`;
}

export function parsePreviewQuery(search: string) {
  const query = new URLSearchParams(search);
  return {
    scenarioName: query.get('scenario') ?? DEFAULT_SCENARIO_NAME,
    hasControls: query.get('controls') !== 'off',
  };
}
