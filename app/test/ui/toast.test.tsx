import { screen, waitFor } from '@testing-library/react-native';

import { recordTrack } from '../../dev/seeding/seedData';
import { createTestApp } from '../support/createTestApp';
import { renderApp } from '../support/renderApp';

test('a success toast disappears after 4 seconds', async () => {
  const app = await createTestApp({ mode: 'manual' });
  await recordTrack(app, 2);
  const { pressButton } = await renderApp(app);
  await pressButton('Send now');
  await screen.findByText('Sent 2 positions');

  app.device.clock.advance(4000);

  await waitFor(() => expect(screen.queryByText('Sent 2 positions')).toBeNull());
});
