import { Stack } from 'expo-router';

import { useTheme } from '@/contexts/ThemeContext';

export function RootStack() {
  const { colors } = useTheme();
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        contentStyle: { backgroundColor: colors.background },
        // Editors are pushed and not presented, because a native modal would cover the overlays.
        animation: /\/(edit|new)$/.test(route.name) ? 'slide_from_bottom' : 'default',
      })}
    />
  );
}
