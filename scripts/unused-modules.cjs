// Imports inside libraries that this app never reaches, and that Metro would bundle even so. They resolve to an empty
// module, in the phone tests too. Check a line against the library's source when its version changes.
const UNUSED = [
  // Messages in dozens of languages, the opt-in compiler, and schemas to and from JSON.
  { within: 'zod', name: /\/(locales\/index|compile|serialize|from-json-schema)\.c?js$/ },
  // Encrypts `localStorage` for Kakao's browser build.
  { within: '@react-native-kakao/core', name: /^crypto-js(\/|$)/ },
  // Draws the native stack's toolbar on Android. Every screen here is on the JS stack.
  { within: 'expo-router', name: /^@expo\/ui\/jetpack-compose$/ },
  // These two are called only under `__DEV__`.
  { within: 'react-native-reanimated', name: /\/validate-worklets-version$/, neededInDevelopment: true },
  { within: 'expo-sqlite', name: /^expo\/devtools$/, neededInDevelopment: true },
];

/** `origin` is the importing file or its folder. */
exports.isUnused = (origin, request, development) =>
  UNUSED.some(
    ({ within, name, neededInDevelopment }) =>
      name.test(request) &&
      !(development && neededInDevelopment) &&
      `${origin.replaceAll('\\', '/')}/`.includes(`/node_modules/${within}/`),
  );
