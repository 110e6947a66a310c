/** A route of the root stack. */
export interface StackRoute {
  name: string;
  params?: { listId?: string; bundleId?: string; itemId?: string };
  /** The state of the nested tab navigator. It has no `index` right after a link was opened. */
  state?: { index?: number; routes: readonly { name: string }[] };
}

export const LIST_ROUTE_NAME = 'lists/[listId]/index';
export const BUNDLE_ROUTE_NAME = 'bundles/[bundleId]';
export const LISTS_TAB_NAME = 'index';
const TABS_ROUTE_NAME = '(tabs)';
const TAB_NAMES_WITH_ROUTES = ['files', 'settings', 'help'];

/** The routes and tabs from which an item can be edited. */
const WINDOW_HOST_NAMES = [
  LISTS_TAB_NAME,
  'today',
  LIST_ROUTE_NAME,
  BUNDLE_ROUTE_NAME,
  'lists/[listId]/map',
  'lists/[listId]/items/[itemId]/index',
];

function findRoute<Route extends StackRoute>(routes: readonly Route[], routeName: string) {
  return routes.findLast(({ name }) => name === routeName);
}

/** A list or a bundle belongs to the Lists tab, whichever tab it was opened from. */
export function getSelectedTabName(routes: readonly StackRoute[]): string {
  if (findRoute(routes, LIST_ROUTE_NAME) || findRoute(routes, BUNDLE_ROUTE_NAME)) {
    return LISTS_TAB_NAME;
  }
  const tabState = findRoute(routes, TABS_ROUTE_NAME)?.state;
  return tabState?.routes.at(tabState.index ?? -1)?.name ?? getLinkedTabName(routes);
}

/** A screen that a link opened has no tab state beneath it, but its path starts with its tab. */
function getLinkedTabName(routes: readonly StackRoute[]): string {
  const firstSegment = routes.at(1)?.name.split('/')[0];
  return TAB_NAMES_WITH_ROUTES.find((name) => name === firstSegment) ?? LISTS_TAB_NAME;
}

export function getOpenBundleId(routes: readonly StackRoute[]): string | undefined {
  return findRoute(routes, BUNDLE_ROUTE_NAME)?.params?.bundleId;
}

/** The list that the detail pane shows, or whose item, map or editor it shows. */
export function getOpenListId(routes: readonly StackRoute[]): string | undefined {
  return routes.findLast(({ params }) => params?.listId)?.params?.listId;
}

export function canShowWindows(routes: readonly StackRoute[]): boolean {
  const topName = routes.at(-1)?.name ?? TABS_ROUTE_NAME;
  const visibleName = topName === TABS_ROUTE_NAME ? getSelectedTabName(routes) : topName;
  return WINDOW_HOST_NAMES.includes(visibleName);
}

/** Puts the bundle right above the tabs, or removes it. The detail pane keeps its routes. */
export function setBundleRoute(routes: readonly StackRoute[], bundleId?: string): StackRoute[] {
  const bundleRoutes = bundleId ? [{ name: BUNDLE_ROUTE_NAME, params: { bundleId } }] : [];
  const detailRoutes = routes.slice(1).filter(({ name }) => name !== BUNDLE_ROUTE_NAME);
  return [...routes.slice(0, 1), ...bundleRoutes, ...detailRoutes];
}

/** Replaces the detail pane's routes with the list, or removes them. The bundle stays open. */
export function setListRoute(
  routes: readonly StackRoute[],
  params?: { listId: string; itemId?: string },
): StackRoute[] {
  const sidebarRoutes = routes.filter(
    ({ name }, index) => index === 0 || name === BUNDLE_ROUTE_NAME,
  );
  if (!params) return sidebarRoutes;
  // Reusing the route's key keeps the screen mounted.
  return [
    ...sidebarRoutes,
    { ...findRoute(routes, LIST_ROUTE_NAME), name: LIST_ROUTE_NAME, params },
  ];
}
