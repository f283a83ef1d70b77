const { existsSync } = require('node:fs');
const { join } = require('node:path');

const hasFirebaseConfig = existsSync(join(__dirname, 'ios/GoogleService-Info.plist'));

module.exports = {
  dependencies: {
    'evengut-pdf-pages': { root: join(__dirname, 'device/pdfPages') },
    // The Crashlytics symbol upload fails the build when GoogleService-Info.plist is missing.
    ...(!hasFirebaseConfig && {
      '@react-native-firebase/crashlytics': { platforms: { ios: { scriptPhases: [] } } },
    }),
  },
};
