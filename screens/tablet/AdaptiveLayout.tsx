import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { useTheme } from '@/contexts/ThemeContext';
import { NavigatorContext, stackNavigator } from '@/hooks/useNavigator';
import { COLUMN_WIDTH, fitsThreeColumns, isSplitLayout } from '@/lib/tablet/splitLayout';
import { canShowWindows, getSelectedTabName, LISTS_TAB_NAME } from '@/lib/tablet/stackRoutes';
import { createEditorWindowStore } from '@/stores/editorWindows';

import { EditorWindow } from './EditorWindow';
import { Pane } from './Pane';
import { Sidebar } from './Sidebar';
import { SplitTabBar } from './SplitTabBar';
import { useSplitNavigator, type StackLayoutProps } from './useSplitNavigator';

/**
 * Surrounds the root stack with a tablet's sidebar, tab bar and editor windows. The stack has the
 * same ancestors at every size, so resizing unmounts no screen.
 */
export function AdaptiveLayout({ state: { routes }, navigation, children }: StackLayoutProps) {
  const { colors } = useTheme();
  const appSize = useWindowDimensions();
  const [tabBarHeight, setTabBarHeight] = useState(0);
  const [windowStore] = useState(createEditorWindowStore);
  const windows = useStore(windowStore, (state) => state.windows);
  const navigator = useSplitNavigator(navigation, windowStore);

  const isSplit = isSplitLayout(appSize);
  const hasSidebar = isSplit && getSelectedTabName(routes) === LISTS_TAB_NAME;
  const hasWindows = windows.length > 0 && canShowWindows(routes);
  const isCovered = hasWindows && !isSplit;
  const hasWindowColumn =
    hasWindows && fitsThreeColumns(appSize) && windows.some(({ position }) => position === 'right');

  return (
    <NavigatorContext value={isSplit ? navigator : stackNavigator}>
      <View
        aria-hidden={isCovered}
        collapsable={false}
        style={[styles.fill, { backgroundColor: colors.background }]}
      >
        <View style={[styles.panes, hasWindowColumn && styles.windowColumn]}>
          {isSplit && <Sidebar isVisible={hasSidebar} routes={routes} navigator={navigator} />}
          <Pane
            hasSnackbar={!isCovered}
            tabBarHeight={isSplit ? tabBarHeight : 0}
            innerEdges={{ left: hasSidebar, right: hasWindowColumn, bottom: isSplit }}
          >
            <View style={styles.detail}>{children}</View>
          </Pane>
        </View>
        {isSplit && (
          <View onLayout={({ nativeEvent }) => setTabBarHeight(nativeEvent.layout.height)}>
            <SplitTabBar routes={routes} />
          </View>
        )}
      </View>
      {windows.map((window) => (
        <EditorWindow key={window.key} store={windowStore} window={window} isVisible={hasWindows} />
      ))}
    </NavigatorContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panes: { flex: 1, flexDirection: 'row' },
  windowColumn: { marginRight: COLUMN_WIDTH },
  // A screen that slides in or out must not be drawn over the sidebar.
  detail: { flex: 1, overflow: 'hidden' },
});
