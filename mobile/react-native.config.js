// Firebase's native code fails to build without its config file, so it is linked only where one is given.
const firebase = {
  platforms: {
    ...(!process.env.GOOGLE_SERVICES_JSON && { android: null }),
    ...(!process.env.GOOGLE_SERVICES_PLIST && { ios: null }),
  },
};

module.exports = {
  dependencies: { '@react-native-firebase/app': firebase, '@react-native-firebase/crashlytics': firebase },
};
