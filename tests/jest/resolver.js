// React Native's resolver, except that react-native-worklets gets its plain files: the `.native` ones need a phone.
const resolveNative = require('@react-native/jest-preset/jest/resolver');

module.exports = (request, options) => {
  const inWorklets = `${options.basedir} ${request}`.includes('react-native-worklets');
  const extensions = options.extensions?.filter((extension) => !(inWorklets && extension.includes('native')));
  return resolveNative(request, { ...options, extensions });
};
