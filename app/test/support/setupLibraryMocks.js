/* global jest */

// Third-party libraries that need a native module or a layout pass to render.
require('react-native-gesture-handler/jestSetup');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  loadAsync: async () => {},
  useFonts: () => [true, null],
}));

// The `jestSetup` of FlashList 2.0.2 also replaces `FlashList` with an export that does not exist.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 390, height: 2000 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
  };
});
