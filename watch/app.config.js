const path = require('node:path');

const { name, slug, version, android } = require('../app.json').expo;

/** Google Play requires a version code that no phone build of the same package uses. */
const WATCH_VERSION_CODE_OFFSET = 1_000_000;

module.exports = {
  name,
  slug: `${slug}-watch`,
  version,
  platforms: ['android'],
  android: {
    package: android.package,
    versionCode: WATCH_VERSION_CODE_OFFSET + (android.versionCode ?? 1),
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      backgroundColor: android.adaptiveIcon.backgroundColor,
      foregroundImage: path.join('..', android.adaptiveIcon.foregroundImage),
    },
    // Libraries and the template declare these. The watch never scans and shares no files.
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.BLUETOOTH_SCAN',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: ['./plugins/withWearOs'],
};
