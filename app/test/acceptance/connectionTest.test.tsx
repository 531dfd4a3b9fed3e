import { screen } from '@testing-library/react-native';

import { recordTrack } from '../../dev/seeding/seedData';
import { createTestApp } from '../support/createTestApp';
import { renderApp } from '../support/renderApp';

test('acceptance check 5: a 401 to Test connection lists the refused token and keeps the items', async () => {
  const app = await createTestApp({ mode: 'manual' });
  await recordTrack(app, 3);
  app.server.reply(401);
  const { openTab, pressButton } = await renderApp(app);
  await openTab('Setup');

  await pressButton('Test connection');
  await screen.findByText('The server refused the token (401).');
  await openTab('Status');

  expect(await screen.findByText('Server refused the token')).toBeOnTheScreen();
  expect((await app.loadStatus()).counts.positions.pending).toBe(3);
});
