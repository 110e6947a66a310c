import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Pill } from '@/components/Pill';
import { Touchable } from '@/components/Touchable';
import { useFormatContext } from '@/contexts/FormatContext';
import { sizes, spacing } from '@/lib/design/metrics';
import { formatQuantity } from '@/lib/shopping/formatQuantity';
import type { ShoppingEntry } from '@/lib/shopping/parseShoppingText';

interface ShoppingPreviewProps {
  entries: readonly ShoppingEntry[];
  onKeepAsTyped(): void;
}

/** Shows how the add field reads its text. */
export function ShoppingPreview({ entries, onKeepAsTyped }: ShoppingPreviewProps) {
  const context = useFormatContext();
  const texts = entries.map(({ title, quantity, unit }) =>
    [title, formatQuantity(quantity, unit, context)].filter(Boolean).join(unit ? ' · ' : ' '),
  );

  return (
    <View style={styles.preview}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
      >
        <View
          accessible
          aria-label={context.t('listTypes.shopping.preview', { entries: texts.join(', ') })}
          style={styles.entries}
        >
          {texts.map((text, index) => (
            <Pill key={index} text={text} tint="yellow" />
          ))}
        </View>
      </ScrollView>
      <Touchable onPress={onKeepAsTyped} style={styles.button}>
        <AppText variant="secondaryStrong" color="link">
          {context.t('listTypes.shopping.keepAsTyped')}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  entries: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  button: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
