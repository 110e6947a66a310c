const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const WATCH_FEATURE = 'android.hardware.type.watch';

/** Marks the APK as a Wear OS app that depends on its phone app. */
module.exports = function withWearOs(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { modResults } = manifestConfig;
    const otherFeatures = (modResults.manifest['uses-feature'] ?? []).filter(
      (feature) => feature.$['android:name'] !== WATCH_FEATURE,
    );
    modResults.manifest['uses-feature'] = [
      ...otherFeatures,
      { $: { 'android:name': WATCH_FEATURE } },
    ];
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(modResults),
      'com.google.android.wearable.standalone',
      'false',
    );
    return manifestConfig;
  });
};
