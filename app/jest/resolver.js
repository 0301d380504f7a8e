const resolve = require('@react-native/jest-preset/jest/resolver');

// The worklets library's `.native` files need its native runtime.
module.exports = (request, options) =>
  `${options.basedir} ${request}`.includes('react-native-worklets')
    ? resolve(request, {
        ...options,
        extensions: options.extensions?.filter((extension) => !extension.includes('native')),
      })
    : resolve(request, options);
