const { firebaseFiles } = require('./firebase-files');

const unlinked = { platforms: { ios: null, android: null } };

module.exports = {
  dependencies: {
    // npm installs it as the skeleton library's peer, but Metro swaps in Expo's gradient.
    'react-native-linear-gradient': unlinked,
    ...(!firebaseFiles && {
      '@react-native-firebase/app': unlinked,
      '@react-native-firebase/crashlytics': unlinked,
    }),
  },
};
