import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { spacing } from '@/lib/design/metrics';

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  /** Buttons at the end of the header. */
  children?: ReactNode;
}

export function TabHeader({ title, subtitle, children }: TabHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText variant="screenTitle" role="heading">
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color="secondaryText">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  titles: { flex: 1 },
});
