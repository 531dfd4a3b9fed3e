import { AppState } from 'react-native';

import { createAppStateLifecycle } from '../../src/adapters/appStateLifecycle';

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('reports a change to %s as isActive %s', (state, expected) => {
  const listener = jest.fn();
  createAppStateLifecycle().subscribe(listener);

  jest.mocked(AppState.addEventListener).mock.lastCall[1](state);

  expect(listener).toHaveBeenCalledWith(expected);
});
