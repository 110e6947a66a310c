import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { HighlightedText } from '@/components/HighlightedText';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Pill } from '@/components/Pill';
import { Touchable } from '@/components/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import { useNavigator } from '@/hooks/useNavigator';
import { sizes, spacing } from '@/lib/design/metrics';
import type { SearchRow } from '@/lib/lists/searchResults';
import type { List } from '@/lib/model/list';

const TILE_SIZE = 28;

export function SearchGroupHeader({ list, itemCount }: { list: List; itemCount: number }) {
  const { t } = useTranslation();
  const { openList } = useNavigator();
  return (
    <Touchable
      aria-label={t('lists.search.groupLabel', { name: list.name, count: itemCount })}
      onPress={() => openList(list.id)}
      style={[styles.row, styles.header]}
    >
      <IconTile icon={list.icon} tint={list.tint} size={TILE_SIZE} />
      <AppText variant="cardTitle" numberOfLines={1} style={styles.listName}>
        {list.name}
      </AppText>
      <Pill text={itemCount.toLocaleString()} tint="teal" />
    </Touchable>
  );
}

interface SearchItemRowProps {
  row: Extract<SearchRow, { kind: 'item' }>;
  query: string;
}

export function SearchItemRow({ row: { item, title, excerpt }, query }: SearchItemRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { openList, openQuickLook } = useNavigator();
  const shownTitle = title ?? t('common.untitled');
  const stateText = item.state === 'normal' ? undefined : t(`lists.search.${item.state}`);

  function openItem() {
    Keyboard.dismiss();
    openList(item.listId, item.id);
    openQuickLook(item);
  }

  return (
    <Touchable
      aria-label={[shownTitle, excerpt, stateText].filter(Boolean).join(', ')}
      onPress={openItem}
      style={[styles.row, styles.item, { borderColor: colors.hairline }]}
    >
      <View style={styles.texts}>
        <HighlightedText
          text={shownTitle}
          query={query}
          color={stateText ? 'secondaryText' : 'text'}
          numberOfLines={2}
          style={item.state === 'completed' && styles.completed}
        />
        {excerpt ? (
          <HighlightedText
            text={excerpt}
            query={query}
            variant="secondary"
            color="secondaryText"
            numberOfLines={2}
          />
        ) : null}
      </View>
      <Icon name="chevron-right" size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: sizes.button },
  header: { paddingTop: spacing.sm },
  listName: { flexShrink: 1 },
  item: {
    marginStart: TILE_SIZE + spacing.sm,
    paddingVertical: spacing.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  texts: { flex: 1 },
  completed: { textDecorationLine: 'line-through' },
});
