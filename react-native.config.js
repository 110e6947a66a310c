// The Bluetooth library is a legacy module that crashes at start-up on iOS and has never been built
// with this app on Android, so it is linked only on request. See docs/watch.md.
const isWatchLinkEnabled = process.env.PUFFLING_WATCH_LINK === '1';

module.exports = {
  dependencies: {
    'react-native-bluetooth-classic': {
      platforms: isWatchLinkEnabled ? { ios: null } : { ios: null, android: null },
    },
  },
};
