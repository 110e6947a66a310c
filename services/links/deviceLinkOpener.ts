import { openSettings, openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';

import type { LinkOpener } from './linkOpener';

export const deviceLinkOpener: LinkOpener = {
  // `canOpenURL` is not asked first: it denies every scheme that the app's manifest does not list.
  async openInApp(url) {
    await openURL(url);
  },
  async openInBrowser(url) {
    await openBrowserAsync(url);
  },
  openAppSettings: () => openSettings(),
};
