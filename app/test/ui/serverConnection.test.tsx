import { screen, waitFor } from '@testing-library/react-native';
import { buildPairingLink } from '@trip-recorder/contract';

import { DEV_TOKEN, EXAMPLE_HEADERS, pairServer, recordTrack } from '../../dev/seeding/seedData';
import { readServerConfig, renderSetup } from '../support/renderSetup';
import { startStubServer } from '../support/stubServer';

const HTTP_WARNING = 'Connect without encryption?';

const saveHeaders = (app) => pairServer(app, app.server.url, DEV_TOKEN, EXAMPLE_HEADERS);

describe('Test connection', () => {
  test('uses the unsaved token', async () => {
    const { app, typeInto, pressButton } = await renderSetup();
    await typeInto('Token', 'new-token');

    await pressButton('Test connection');

    await screen.findAllByText(/^OK/);
    expect(app.server.requests[0].headers.authorization).toBe('Bearer new-token');
  });

  test('reports each route on its own', async () => {
    const { app, pressButton } = await renderSetup();
    app.server.replyTo('/photos', 404);

    await pressButton('Test connection');

    expect(await screen.findByText(/nothing at this address \(404\)/)).toBeOnTheScreen();
    expect(screen.getAllByText(/^OK/)).toHaveLength(2);
  });

  test('drops its results when a server field is edited', async () => {
    const { typeInto, pressButton } = await renderSetup();
    await pressButton('Test connection');
    await screen.findAllByText(/^OK/);

    await typeInto('Token', 'new-token');

    await waitFor(() => expect(screen.queryAllByText(/^OK/)).toHaveLength(0));
  });
});

describe('an http address', () => {
  async function enterHttpServer() {
    const setup = await renderSetup({ isPaired: false });
    await setup.typeInto('Server URL', setup.app.server.url);
    await setup.typeInto('Token', DEV_TOKEN);
    return setup;
  }

  test('is not saved when the warning is cancelled', async () => {
    const { app, pressButton } = await enterHttpServer();
    await pressButton('Save');
    await screen.findByText(HTTP_WARNING);

    await pressButton('Cancel');

    expect(await readServerConfig(app)).toBeNull();
  });

  test('needs one warning for both the test and the save', async () => {
    const { app, pressButton } = await enterHttpServer();
    await pressButton('Test connection');
    await pressButton('Use http');
    await screen.findAllByText(/^OK/);

    await pressButton('Save');

    await screen.findByText('Saved');
    expect(await readServerConfig(app)).toMatchObject({ serverUrl: app.server.url });
  });
});

describe('extra headers', () => {
  test('an added header is sent on all three routes', async () => {
    const { app, typeInto, pressButton } = await renderSetup();
    await pressButton('Add header');
    await typeInto('Header 1 name', 'X-Proxy-Key:');
    await typeInto('Header 1 value', 'secret');

    await pressButton('Test connection');

    await screen.findAllByText(/^OK/);
    const values = app.server.requests.map(({ headers }) => headers['x-proxy-key']);
    expect(values).toEqual(['secret', 'secret', 'secret']);
  });

  test('a name that the app sets itself is refused', async () => {
    const { app, typeInto, pressButton } = await renderSetup({ seed: saveHeaders });
    await typeInto('Header 2 name', 'Authorization');

    await pressButton('Save');

    expect(await screen.findByText('The app sets this header itself.')).toBeOnTheScreen();
    expect((await readServerConfig(app)).extraHeaders).toEqual(EXAMPLE_HEADERS);
  });

  test('removing an invalid header keeps the one after it', async () => {
    const { app, typeInto, pressButton } = await renderSetup({ seed: saveHeaders });
    await typeInto('Header 1 name', 'Host');
    await pressButton('Save');
    await screen.findByText('The app sets this header itself.');

    await pressButton('Remove header 1');
    await waitFor(() => expect(screen.queryByText('The app sets this header itself.')).toBeNull());
    await pressButton('Save');

    await screen.findByText('Saved');
    expect((await readServerConfig(app)).extraHeaders).toEqual([EXAMPLE_HEADERS[1]]);
  });

  test('saving another origin says that the headers were removed', async () => {
    const { typeInto, pressButton } = await renderSetup({ seed: saveHeaders });
    await typeInto('Server URL', 'https://localhost:8443');

    await pressButton('Save');

    expect(await screen.findByText(/2 extra headers .* were removed/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Header 1 name')).toBeNull();
  });
});

describe('a pairing link', () => {
  function openLink(app, serverUrl = app.server.url) {
    app.device.ui.openLink(buildPairingLink({ serverUrl, token: 'paired-token' }));
  }

  test('shows the host, the waiting items and the http warning', async () => {
    const { app } = await renderSetup({ isPaired: false, seed: (app) => recordTrack(app, 4) });

    openLink(app);

    expect(await screen.findByText(new URL(app.server.url).host)).toBeOnTheScreen();
    expect(screen.getByText(/including the 4 items waiting/)).toBeOnTheScreen();
    expect(screen.getByText(/^Not encrypted: others/)).toBeOnTheScreen();
  });

  test('saves and sends nothing when cancelled', async () => {
    const { app, pressButton } = await renderSetup({ isPaired: false });
    openLink(app);

    await pressButton('Cancel');

    expect(await readServerConfig(app)).toBeNull();
    expect(app.server.requests).toEqual([]);
  });

  test('replaces the edits in the Setup form once confirmed', async () => {
    const { app, typeInto, pressButton } = await renderSetup({ isPaired: false });
    await typeInto('Token', 'typed-token');
    openLink(app);

    await pressButton('Connect');
    await screen.findByText('Connected');
    await pressButton('Done');

    expect(await screen.findByDisplayValue('paired-token')).toBeOnTheScreen();
    expect(screen.getByLabelText('Server URL')).toHaveDisplayValue(app.server.url);
    expect(await screen.findByText('Forget server')).toBeOnTheScreen();
  });

  test('does not claim a connection when the test fails', async () => {
    const { app, pressButton } = await renderSetup({ isPaired: false });
    app.server.reply(401);
    openLink(app);

    await pressButton('Connect');

    expect(await screen.findByText('Saved, but the test failed')).toBeOnTheScreen();
  });

  test('keeps the extra headers of the same origin', async () => {
    const { app, pressButton } = await renderSetup({ seed: saveHeaders });
    openLink(app);

    await pressButton('Connect');

    await screen.findByText('Connected');
    expect((await readServerConfig(app)).extraHeaders).toEqual(EXAMPLE_HEADERS);
  });

  test('replaces another server after a note, without its extra headers', async () => {
    const { app, pressButton } = await renderSetup({ seed: saveHeaders });
    const otherServer = await startStubServer();
    openLink(app, otherServer.url);
    await screen.findByText(/^Replaces your current server/);

    await pressButton('Connect');

    await screen.findByText('Connected');
    expect(otherServer.requests[0].headers).not.toHaveProperty('cf-access-client-id');
  });

  test('is refused with the message of the form when it is invalid', async () => {
    const { app } = await renderSetup({ isPaired: false });

    openLink(app, 'ftp://localhost');

    expect(await screen.findByText('The address must start with https://.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Connect' })).toBeNull();
  });
});
