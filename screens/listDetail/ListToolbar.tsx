import { useIsFocused } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Chip, CHIP_PADDING } from '@/components/Chip';
import { ChipGroup } from '@/components/ChipGroup';
import { SearchField } from '@/components/SearchField';
import { useOverlays } from '@/contexts/OverlayContext';
import { useAppStore } from '@/contexts/StoreContext';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useNavigator } from '@/hooks/useNavigator';
import type { IconName } from '@/lib/design/iconName';
import { spacing } from '@/lib/design/metrics';
import { listTypes } from '@/lib/listTypes/listTypes';
import { OUTLINE_LEVELS } from '@/lib/model/item';
import { SORT_MODES, type List, type SortMode } from '@/lib/model/list';
import { updateListView } from '@/stores/actions/listView';
import { setShownLevel } from '@/stores/actions/outline';

import type { Search } from './useSearch';

const SORT_ICONS: Record<SortMode, IconName> = {
  manual: 'drag-horizontal-variant',
  date: 'calendar-outline',
  category: 'tag-outline',
  title: 'sort-alphabetical-ascending',
};

/** Window widths, in points at normal text size, below which an outline's toolbar drops a label. */
const MIN_SEARCH_LABEL_WIDTH = 420;
const MIN_SORT_LABEL_WIDTH = 384;

interface ListToolbarProps {
  list: List;
  search: Search;
}

export const ListToolbar = memo(function ListToolbar({ list, search }: ListToolbarProps) {
  const { t } = useTranslation();
  const store = useAppStore();
  const { showActionSheet } = useOverlays();
  const { width, fontScale } = useWindowDimensions();
  const { openWaypointMap } = useNavigator();
  const { hasLevels, hasMap } = listTypes[list.type];
  const scaledWidth = width / fontScale;
  const sortModeName = t(`listDetail.sort.modes.${list.sortMode}`);

  const showSortModes = () =>
    showActionSheet(
      t('listDetail.sort.title'),
      SORT_MODES.map((sortMode) => ({
        key: sortMode,
        label: t(`listDetail.sort.modes.${sortMode}`),
        icon: SORT_ICONS[sortMode],
        isSelected: sortMode === list.sortMode,
        run: () => void updateListView(store, list.id, { sortMode }),
      })),
    );

  if (search.isOpen) return <SearchBar search={search} />;
  return (
    <View style={[styles.bar, styles.wrapping]}>
      <Chip
        isRound
        icon="magnify"
        label={t('listDetail.search.open')}
        isIconOnly={hasLevels && scaledWidth < MIN_SEARCH_LABEL_WIDTH}
        onPress={search.open}
      />
      <Chip
        isRound
        icon="swap-vertical"
        label={t('listDetail.sort.button', { mode: sortModeName })}
        text={sortModeName}
        isIconOnly={hasLevels && scaledWidth < MIN_SORT_LABEL_WIDTH}
        onPress={showSortModes}
      />
      {hasMap && (
        <Chip
          isRound
          icon="compass-outline"
          label={t('map.title')}
          text={t('map.shortTitle')}
          onPress={() => openWaypointMap(list.id)}
        />
      )}
      {hasLevels && <LevelControl list={list} />}
    </View>
  );
});

function SearchBar({ search }: { search: Search }) {
  const { t } = useTranslation();
  useHardwareBack(useIsFocused(), search.close);
  return (
    <View style={[styles.bar, styles.searchBar]}>
      <View style={styles.searchField}>
        <SearchField
          autoFocus
          label={t('listDetail.search.label')}
          value={search.text}
          onChangeText={search.setText}
        />
      </View>
      <Button variant="link" label={t('common.cancel')} onPress={search.close} />
    </View>
  );
}

function LevelControl({ list }: { list: List }) {
  const { t } = useTranslation();
  const store = useAppStore();
  return (
    <View style={styles.levelControl}>
      <AppText aria-hidden variant="caption" color="secondaryText">
        {t('listDetail.outline.level')}
      </AppText>
      <ChipGroup
        label={t('listDetail.outline.shownLevel')}
        options={OUTLINE_LEVELS.map((level) => ({
          value: level,
          text: String(level),
          label: t('listDetail.outline.showToLevel', { level }),
        }))}
        value={list.outlineShownLevel}
        onChange={(level) => void setShownLevel(store, list.id, level)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter - CHIP_PADDING,
  },
  wrapping: { flexWrap: 'wrap', rowGap: 0 },
  searchBar: { paddingStart: spacing.gutter, paddingEnd: spacing.md, paddingVertical: spacing.xs },
  searchField: { flex: 1 },
  levelControl: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + CHIP_PADDING,
    marginStart: 'auto',
    paddingEnd: CHIP_PADDING,
  },
});
