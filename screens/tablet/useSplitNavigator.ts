import type { Stack } from 'expo-router';
import { useMemo, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Dimensions } from 'react-native';

import { useOverlays } from '@/contexts/OverlayContext';
import { stackNavigator, type Navigator } from '@/hooks/useNavigator';
import { fitsThreeColumns, isLandscapeSplitLayout } from '@/lib/tablet/splitLayout';
import { setBundleRoute, setListRoute, type StackRoute } from '@/lib/tablet/stackRoutes';
import { openWindow, type EditorRequest, type EditorWindowStore } from '@/stores/editorWindows';

export type StackLayoutProps = Parameters<NonNullable<ComponentProps<typeof Stack>['layout']>>[0];

export interface SplitNavigator extends Navigator {
  closeList(): void;
  closeBundle(): void;
}

/** The destinations of the split layout: lists replace each other, and editors open in windows. */
export function useSplitNavigator(
  navigation: StackLayoutProps['navigation'],
  windowStore: EditorWindowStore,
): SplitNavigator {
  const { t } = useTranslation();
  const { showDialog } = useOverlays();

  return useMemo(() => {
    function updateRoutes(update: (routes: readonly StackRoute[]) => StackRoute[]) {
      const routes = update(navigation.getState().routes);
      // The tab beneath may be the one that the list was opened from.
      if (routes.length === 1) stackNavigator.goToLists();
      else navigation.dispatch({ type: 'RESET', payload: { index: routes.length - 1, routes } });
    }

    function openEditor(request: EditorRequest, openRoute: () => void) {
      const appSize = Dimensions.get('window');
      // While a window is open in portrait, a route could edit the same item a second time.
      const hasWindows = windowStore.getState().windows.length > 0;
      if (!hasWindows && !isLandscapeSplitLayout(appSize)) return openRoute();
      if (openWindow(windowStore, request, fitsThreeColumns(appSize) ? 'right' : 'left')) return;
      void showDialog({
        title: t('tablet.window.limitTitle'),
        message: t('tablet.window.limitMessage'),
        buttons: [],
        cancelLabel: t('tablet.window.limitDismiss'),
      });
    }

    return {
      ...stackNavigator,
      openList: (listId, itemId) =>
        updateRoutes((routes) => setListRoute(routes, { listId, itemId })),
      closeList: () => updateRoutes((routes) => setListRoute(routes)),
      openBundle: (bundleId) => updateRoutes((routes) => setBundleRoute(routes, bundleId)),
      closeBundle: () => updateRoutes((routes) => setBundleRoute(routes)),
      editItem: (item) =>
        openEditor({ listId: item.listId, itemId: item.id }, () => stackNavigator.editItem(item)),
      createItem: (listId, itemPosition) =>
        openEditor({ listId, itemPosition }, () => stackNavigator.createItem(listId, itemPosition)),
    };
  }, [navigation, windowStore, showDialog, t]);
}
