// Metro bundles all that a library's index names. The web script leaves out these parts, which the app never calls.
// Each entry is the end of the importing file's path, and what it imports.
const UNUSED = [
  [/zod\/v4\/\w+\/(index|external)\.js$/, /(compile|serialize|from-json-schema|json-schema-generator)\.js$/],
  [/libphonenumber-js\/(min|core)\/index\.js$/, /(find|search)\w*Numbers|Matcher|AsYouType|formatIncomplete/],
  [/react-i18next\/dist\/es\/index\.js$/, /Trans(WithoutContext)?\.js$|SSR/],
  [/react-native-web\/dist\/index\.js$/, /\/(Button|CheckBox|Picker|ProgressBar|Touchable)$/],
  [/@shopify\/flash-list\/dist\/index\.js$/, /benchmark/],
  [/@tanstack\/[\w-]+\/build\/modern\/index\.js$/, /Suspense|useQueries|queriesObserver|streamedQuery/],
  // The native headers are hidden.
  [
    /@react-navigation\/elements\/lib\/module\/index\.js$/,
    /(Badge|Button|\/Header|HeaderBackground|Pressable)\.js$/,
  ],
  [/axios\/lib\/adapters\/adapters\.js$/, /fetch/],
  [/expo-crypto\/\w+\/Crypto\.\w+$/, /aes/],
  [/react-native-svg\/lib\/module\/ReactNativeSVG\.web\.js$/, /\/xml/],
];

// zod imports English on its own.
const ZOD_LOCALES = [/zod\/v4\//, /locales\/index\.c?js$/];

/** A phone loses only zod's locales, since no test runs its bundle. */
exports.isUnused = (from, name, platform) =>
  [ZOD_LOCALES, ...(platform === 'web' ? UNUSED : [])].some(
    ([importer, imported]) => imported.test(name) && importer.test(from.replaceAll('\\', '/')),
  );
