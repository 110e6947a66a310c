import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Pill } from '@/components/Pill';
import { Touchable } from '@/components/Touchable';
import { useIsLargeText } from '@/contexts/LargeTextContext';
import { sizes, spacing } from '@/lib/design/metrics';

interface ReadingPreviewProps {
  texts: readonly string[];
  onKeepAsTyped(): void;
}

/** Shows how the add field reads its text. */
export function ReadingPreview({ texts, onKeepAsTyped }: ReadingPreviewProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <View style={!isLargeText && styles.row}>
      <ScrollView
        keyboardShouldPersistTaps="always"
        style={isLargeText ? styles.stackedScroller : styles.scroller}
      >
        <View
          accessible
          aria-label={t('listDetail.addField.preview', { entries: texts.join(', ') })}
          style={styles.entries}
        >
          {texts.map((text, index) => (
            <Pill key={index} text={text} tint="yellow" />
          ))}
        </View>
      </ScrollView>
      <Touchable onPress={onKeepAsTyped} style={styles.button}>
        <AppText variant="secondaryStrong" color="link">
          {t('listDetail.addField.keepAsTyped')}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // Three lines of pills, so that a long entry leaves room for the rows.
  scroller: { flex: 1, maxHeight: 84 },
  stackedScroller: { maxHeight: 96 },
  entries: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingVertical: spacing.sm },
  button: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
