import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

/** The line between two table rows. */
export function Hairline() {
  const { colors } = useTheme();
  return <View style={{ height: StyleSheet.hairlineWidth, backgroundColor: colors.hairline }} />;
}
