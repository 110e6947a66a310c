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
const DeviceRoot = lazy(() => import('@/screens/root/DeviceRoot'));

registerRootComponent(Platform.OS === 'web' ? PreviewRoot : DeviceRoot);
