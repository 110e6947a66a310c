import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { lazy } from 'react';
import { Platform } from 'react-native';

// Dynamic imports keep each platform from evaluating the other's modules. A conditional require()
// does not, because Metro keeps dead branches in development.
const PreviewRoot = lazy(() =>
  new URLSearchParams(window.location.search).get('device') === 'watch'
    ? import('./watch/WatchPreviewRoot')
    : import('./PreviewRoot'),
);

// The import is inside the branch so that the web export drops it: react-native-image-viewing has
// no files for the web and would fail the bundle.
registerRootComponent(
  Platform.OS === 'web' ? PreviewRoot : lazy(() => import('@/screens/root/DeviceRoot')),
);
