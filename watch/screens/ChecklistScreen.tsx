import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { radii, sizes } from '@/lib/design/metrics';
import { watchTheme } from '@/lib/design/watchTheme';
import type { WatchItem, WatchPayload } from '@/lib/watch/protocol';

import { Glyph } from './Glyph';
import { contentStyles, headerStyles, sharedStyles, type WatchShape } from './layout';
import { getProgressText } from './statusText';
import { t } from './translation';

const { colors, tints } = watchTheme;

interface ChecklistScreenProps {
  list: WatchPayload;
  shape: WatchShape;
  statusText: string;
  onToggle(itemId: string): void;
  onBack(): void;
}

export function ChecklistScreen({
  list,
  shape,
  statusText,
  onToggle,
  onBack,
}: ChecklistScreenProps) {
  useHardwareBack(true, onBack);
  return (
    <FlatList
      data={list.items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ItemRow item={item} onPress={() => onToggle(item.id)} />}
      contentContainerStyle={contentStyles[shape]}
      ListHeaderComponent={
        <Touchable
          aria-label={t('watchApp.back')}
          accessibilityHint={t('watchApp.listLabel', {
            name: list.name,
            progress: getProgressText(list),
          })}
          onPress={onBack}
          style={[headerStyles[shape], styles.header]}
        >
          <View style={styles.titleRow}>
            <Glyph name="chevronLeft" color={tints[list.tint].text} />
            <AppText
              variant="heading"
              tint={list.tint}
              numberOfLines={2}
              style={[sharedStyles.title, styles.title]}
            >
              {list.name}
            </AppText>
          </View>
          <AppText variant="captionStrong" color="secondaryText">
            {getProgressText(list)}
          </AppText>
        </Touchable>
      }
      ListFooterComponent={
        <AppText variant="captionStrong" color="secondaryText" style={sharedStyles.status}>
          {statusText}
        </AppText>
      }
    />
  );
}

function ItemRow({ item, onPress }: { item: WatchItem; onPress(): void }) {
  const isCompleted = item.state === 'completed';
  const title = item.title || t('watchApp.untitled');
  return (
    <Touchable
      role="checkbox"
      aria-label={title}
      aria-checked={isCompleted}
      onPress={onPress}
      style={[sharedStyles.row, isCompleted && styles.completedRow]}
    >
      <View style={[styles.box, isCompleted && styles.completedBox]}>
        {isCompleted && <Glyph name="check" color={colors.labelOnFill} />}
      </View>
      <AppText
        variant="bodyStrong"
        color={isCompleted ? 'secondaryText' : 'text'}
        style={[sharedStyles.rowText, sharedStyles.rowTitle, isCompleted && styles.completedTitle]}
      >
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'center', minHeight: sizes.touchTarget },
  titleRow: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  title: { flexShrink: 1, fontSize: 16 },
  completedRow: { backgroundColor: colors.card },
  box: {
    width: 26,
    height: 26,
    marginLeft: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.secondaryText,
  },
  completedBox: { backgroundColor: colors.completed, borderColor: colors.completed },
  completedTitle: { textDecorationLine: 'line-through' },
});
