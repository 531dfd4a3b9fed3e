import { screen } from '@testing-library/react-native';

import { readSavedServer } from '../../src/services/serverConfig';
import { createTestApp, type TestApp } from './createTestApp';
import { renderApp } from './renderApp';

type SetupOptions = { isPaired?: boolean; seed?: (app: TestApp) => unknown };

/** Opens Setup in Manual mode, so that only the test's own actions make requests. */
export async function renderSetup({ isPaired, seed }: SetupOptions = {}) {
  const app = await createTestApp({ isPaired, mode: 'manual' });
  await seed?.(app);
  const controls = await renderApp(app);
  if (isPaired !== false) {
    await controls.openTab('Setup');
  }
  await screen.findByLabelText('Server URL');
  return { app, ...controls };
}

/** Resolves to null unless both a URL and its token are saved. */
export async function readServerConfig(app: TestApp) {
  const { settings } = await app.loadStatus();
  const saved = await readSavedServer(app.context, settings.serverUrl);
  return saved.state === 'available' ? saved.config : null;
}
