const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

/** Resolves packages as Metro does: by their `react-native` field first. */
module.exports = (request, options) =>
  resolveWithReanimated(request, {
    ...options,
    packageFilter: manifest => {
      if (manifest.name === 'react-native') {
        return {...manifest, exports: undefined};
      }
      return typeof manifest['react-native'] === 'string'
        ? {...manifest, main: manifest['react-native']}
        : manifest;
    },
  });
