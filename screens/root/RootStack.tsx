import { Stack } from 'expo-router';

import { useTheme } from '@/contexts/ThemeContext';
import { useIsSplitLayout } from '@/hooks/useIsSplitLayout';
import { BUNDLE_ROUTE_NAME, LIST_ROUTE_NAME } from '@/lib/tablet/stackRoutes';
import { AdaptiveLayout } from '@/screens/tablet/AdaptiveLayout';

function getAnimation(routeName: string, isSplit: boolean) {
  // A selection in the sidebar replaces the detail pane's content at once.
  if (isSplit && [LIST_ROUTE_NAME, BUNDLE_ROUTE_NAME].includes(routeName)) return 'none';
  // Editors are pushed and not presented, because a native modal would cover the overlays.
  return /\/(edit|new)$/.test(routeName) ? 'slide_from_bottom' : 'default';
}

export function RootStack() {
  const { colors } = useTheme();
  const isSplit = useIsSplitLayout();
  return (
    <Stack
      layout={(props) => <AdaptiveLayout {...props} />}
      screenOptions={({ route }) => ({
        headerShown: false,
        // On iOS 26, a right swipe anywhere would go back, competing with row swipes and the map.
        fullScreenGestureEnabled: false,
        contentStyle: { backgroundColor: colors.background },
        animation: getAnimation(route.name, isSplit),
      })}
    />
  );
}
