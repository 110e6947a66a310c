import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAppState, useAppStore } from '@/contexts/StoreContext';
import { useTheme } from '@/contexts/ThemeContext';
import { NavigatorContext } from '@/hooks/useNavigator';
import { getSidebarWidth } from '@/lib/tablet/splitLayout';
import { getOpenBundleId, getOpenListId, type StackRoute } from '@/lib/tablet/stackRoutes';
import { BundleContent } from '@/screens/lists/BundleScreen';
import { ListsContent } from '@/screens/lists/ListsScreen';

import { Pane } from './Pane';
import type { SplitNavigator } from './useSplitNavigator';

interface SidebarProps {
  /** A hidden sidebar stays mounted, and so keeps its search. */
  isVisible: boolean;
  routes: readonly StackRoute[];
  navigator: SplitNavigator;
}

/** All lists, or those of the bundle that is in the root stack. */
export function Sidebar({ isVisible, routes, navigator }: SidebarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const store = useAppStore();
  const width = getSidebarWidth(useWindowDimensions());
  const listId = getOpenListId(routes);
  const bundle = useAppState((state) => state.bundles.get(getOpenBundleId(routes) ?? ''));
  const sidebarNavigator = useMemo(
    () => ({ ...navigator, goBack: navigator.closeBundle }),
    [navigator],
  );

  useEffect(() => {
    if (!listId) return undefined;
    return store.subscribe((state, previousState) => {
      if (previousState.lists.has(listId) && !state.lists.has(listId)) navigator.closeList();
    });
  }, [store, listId, navigator]);

  return (
    <View
      role="navigation"
      aria-label={t('tablet.sidebar')}
      style={[styles.sidebar, { width, borderColor: colors.hairline }, !isVisible && styles.hidden]}
    >
      <NavigatorContext value={sidebarNavigator}>
        <Pane hasSnackbar={false} innerEdges={{ right: true, bottom: true }}>
          {bundle ? (
            <BundleContent key={bundle.id} bundle={bundle} selectedListId={listId} />
          ) : (
            <ListsContent selectedListId={listId} />
          )}
        </Pane>
      </NavigatorContext>
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: { borderRightWidth: 1 },
  hidden: { display: 'none' },
});
