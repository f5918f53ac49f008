const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

// The CommonJS builds of these packages fail React Native's DevMenu invariant.
const SOURCE_ONLY_PACKAGES = ['@gorhom/bottom-sheet', 'react-native-sortables'];

function selectSourceEntry(manifest) {
  return SOURCE_ONLY_PACKAGES.includes(manifest.name)
    ? {...manifest, main: manifest['react-native']}
    : manifest;
}

module.exports = (request, options) =>
  resolveWithReanimated(request, {
    ...options,
    packageFilter: selectSourceEntry,
  });
