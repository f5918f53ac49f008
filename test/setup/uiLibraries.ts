// Each factory runs on the first import, so tests without a view load none of these.
import '@shopify/flash-list/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  reanimated.setUpTests();
  // Under Jest, Reanimated warns about each dependency list that its libraries pass.
  reanimated.configureReanimatedLogger({
    level: reanimated.ReanimatedLogLevel.error,
  });
  return reanimated;
});

// The test renderer has no native view tags, and a sheet warns if its scrollable has none.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({
  findNodeHandle: () => 1,
}));
