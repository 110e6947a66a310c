import { router } from 'expo-router';
import { createContext, use } from 'react';

import type { HelpTopicId } from '@/lib/help/helpTopics';
import type { ItemReference } from '@/lib/items/sectionItems';

/** The destinations that several features lead to. */
export const stackNavigator = {
  /** A screen opened from a link has no history, so Back leads to the Lists tab. */
  goBack() {
    if (router.canGoBack()) router.back();
    else router.replace('/');
  },
  goToLists: () => router.dismissTo('/'),
  openFiles(area: 'documents' | 'shared') {
    if (router.canDismiss()) router.dismissAll();
    router.navigate({ pathname: '/files', params: { area } });
  },
  /** Scrolls to `itemId`, if given. */
  openList(listId: string, itemId?: string) {
    router.navigate({ pathname: '/lists/[listId]', params: { listId, itemId } });
  },
  openBundle: (bundleId: string) => router.navigate(`/bundles/${bundleId}`),
  openHelp: (topicId: HelpTopicId) => router.navigate(`/help/${topicId}`),
  editList: (listId: string) => router.navigate(`/lists/${listId}/edit`),
  openWaypointMap: (listId: string) => router.navigate(`/lists/${listId}/map`),
  openQuickLook: ({ id, listId }: ItemReference) => router.navigate(`/lists/${listId}/items/${id}`),
  editItem: ({ id, listId }: ItemReference) => router.navigate(`/lists/${listId}/items/${id}/edit`),
  /** The new item follows `afterItemId`, or goes to the end of `sectionId` or of the list. */
  createItem(listId: string, position: { sectionId?: string; afterItemId?: string } = {}) {
    router.navigate({ pathname: '/lists/[listId]/items/new', params: { listId, ...position } });
  },
};

export type Navigator = typeof stackNavigator;

/** The split layout of a tablet replaces some of the destinations. */
export const NavigatorContext = createContext(stackNavigator);

export function useNavigator(): Navigator {
  return use(NavigatorContext);
}
