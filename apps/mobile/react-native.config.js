const { hasGoogleFiles } = require('./google-files');

const unlinked = { platforms: { android: null, ios: null } };

module.exports = {
  dependencies: hasGoogleFiles
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
