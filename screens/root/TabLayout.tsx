import { Tabs } from 'expo-router/js-tabs';

import { useIsSplitLayout } from '@/hooks/useIsSplitLayout';

import { TabBar, TABS } from './TabBar';

export function TabLayout() {
  // The split layout draws the tab bar itself, beneath both panes.
  const isSplit = useIsSplitLayout();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) =>
        !isSplit && (
          <TabBar
            selectedTabName={state.routes[state.index]?.name}
            onSelect={(tabName) => navigation.navigate(tabName)}
          />
        )
      }
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
