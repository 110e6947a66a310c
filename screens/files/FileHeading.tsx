import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { useIsLargeText } from '@/contexts/LargeTextContext';
import { spacing } from '@/lib/design/metrics';

import type { FileDescription } from './describeFile';

export function FileHeading({ title, detail, icon, tint }: FileDescription) {
  const lineCount = useIsLargeText() ? 4 : 2;
  return (
    <View style={styles.heading}>
      <IconTile icon={icon} tint={tint} />
      <View style={styles.text}>
        <AppText variant="cardTitle" numberOfLines={lineCount}>
          {title}
        </AppText>
        <AppText variant="secondary" color="secondaryText">
          {detail}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
