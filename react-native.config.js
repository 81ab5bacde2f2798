const { isFirebaseConfigured } = require('./plugins/firebaseFiles');

const UNLINKED = { platforms: { android: null, ios: null } };

// Firebase's native build steps fail without its configuration files.
module.exports = {
  dependencies: isFirebaseConfigured
    ? {}
    : { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED },
};
