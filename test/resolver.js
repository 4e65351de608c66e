const resolveWithWorklets = require('react-native-worklets/jest/resolver');

// Metro loads these from their `react-native` field. Their `main` builds fail under Jest.
const SOURCE_PACKAGES = [
  '@gorhom/bottom-sheet',
  'react-native-gesture-handler',
];

module.exports = (request, options) =>
  resolveWithWorklets(request, {
    ...options,
    packageFilter: manifest =>
      SOURCE_PACKAGES.includes(manifest.name) ||
      request.endsWith('/ReanimatedSwipeable')
        ? {...manifest, main: manifest['react-native']}
        : manifest,
  });
