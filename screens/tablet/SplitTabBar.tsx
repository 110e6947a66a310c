import { router, type Href } from 'expo-router';
import { useRef } from 'react';

import { useAppStore } from '@/contexts/StoreContext';
import { useNavigator } from '@/hooks/useNavigator';
import {
  getOpenBundleId,
  getOpenListId,
  getSelectedTabName,
  LISTS_TAB_NAME,
  type StackRoute,
} from '@/lib/tablet/stackRoutes';
import { TabBar, type TabName } from '@/screens/root/TabBar';

/** `router.dismissTo` cannot do this: with no screen above the tabs, it switches no tab. */
function openTab(href: Href) {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(href);
}

/** The tab bar beneath both panes. Returning to Lists reopens the bundle and list that were open. */
export function SplitTabBar({ routes }: { routes: readonly StackRoute[] }) {
  const store = useAppStore();
  const { openBundle, openList } = useNavigator();
  const listsTabRoutes = useRef<readonly StackRoute[]>([]);
  const selectedTabName = getSelectedTabName(routes);

  function returnToLists() {
    const { bundles, lists } = store.getState();
    const bundle = bundles.get(getOpenBundleId(listsTabRoutes.current) ?? '');
    const list = lists.get(getOpenListId(listsTabRoutes.current) ?? '');
    if (list) openList(list.id);
    if (bundle) openBundle(bundle.id);
    if (!list && !bundle) openTab('/');
  }

  function selectTab(tabName: TabName) {
    if (selectedTabName === LISTS_TAB_NAME) listsTabRoutes.current = routes;
    if (tabName === LISTS_TAB_NAME) return returnToLists();
    openTab(`/${tabName}`);
  }

  return <TabBar selectedTabName={selectedTabName} onSelect={selectTab} />;
}
