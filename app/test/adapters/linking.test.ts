import { Linking } from 'react-native';

import { createLinkSubscriber } from '../../src/adapters/linking';

const LINK = 'triprecorder://pair';

const library = jest.mocked(Linking);

async function subscribeWithLaunchLink(
  launchLink: string | null,
  { isUnsubscribed = false, subscribeToLinks = createLinkSubscriber() } = {},
) {
  const listener = jest.fn();
  library.getInitialURL.mockResolvedValue(launchLink);
  library.addEventListener.mockReturnValue({ remove: jest.fn() });
  const unsubscribe = subscribeToLinks(listener);
  if (isUnsubscribed) {
    unsubscribe();
  }
  await library.getInitialURL();
  return listener;
}

test('reports the link that launched the app', async () => {
  const listener = await subscribeWithLaunchLink(LINK);

  expect(listener.mock.calls).toEqual([[LINK]]);
});

test('reports a link opened while the app runs', async () => {
  const listener = await subscribeWithLaunchLink(null);

  library.addEventListener.mock.lastCall[1]({ url: LINK });

  expect(listener.mock.calls).toEqual([[LINK]]);
});

test('does not report the launch link after unsubscribing', async () => {
  const listener = await subscribeWithLaunchLink(LINK, { isUnsubscribed: true });

  expect(listener).not.toHaveBeenCalled();
});

test('does not report the launch link again after the views remount', async () => {
  const subscribeToLinks = createLinkSubscriber();
  await subscribeWithLaunchLink(LINK, { subscribeToLinks });

  const listener = await subscribeWithLaunchLink(LINK, { subscribeToLinks });

  expect(listener).not.toHaveBeenCalled();
});
