const resolveReactNative = require('@react-native/jest-preset/jest/resolver');

// Uses the "react-native" field of package.json, as Metro does.
function preferReactNativeEntry(manifest) {
  const entry = manifest['react-native'];
  return typeof entry === 'string' ? {...manifest, main: entry} : manifest;
}

// react-native-worklets documents that Jest must skip its *.native files.
module.exports = (request, options) => {
  const isWorklets = `${options.basedir} ${request}`.includes('react-native-worklets');
  const extensions = isWorklets
    ? options.extensions?.filter(extension => !extension.includes('native'))
    : options.extensions;
  return resolveReactNative(request, {
    ...options,
    extensions,
    packageFilter: preferReactNativeEntry,
  });
};
