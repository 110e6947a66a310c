import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { HelpLink } from '@/components/HelpLink';
import { EmptyState } from '@/components/screen/EmptyState';
import { ItemUnavailableState } from '@/components/screen/ItemUnavailableState';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { useTheme } from '@/contexts/ThemeContext';
import { useItemLoading, useList } from '@/hooks/useListData';
import { useNavigator } from '@/hooks/useNavigator';
import type { Size } from '@/lib/geometry/geometry';
import type { List } from '@/lib/model/list';

import { MapArea } from './MapArea';
import { useWaypoints, type MapEditorLink } from './useWaypoints';
import { WaypointPanel } from './WaypointPanel';

/** In a taller page, a panel beside the map would be mostly empty. */
const MIN_STACKED_PAGE_HEIGHT = 600;

interface MapPageProps {
  listId: string;
  /** Present when the page belongs to an open editor. */
  editor?: MapEditorLink;
  /** Present when the page is an overlay and not a route. */
  onClose?(): void;
}

export function MapPage({ listId, editor, onClose }: MapPageProps) {
  const list = useList(listId);
  const loading = useItemLoading(listId);
  const { goBack } = useNavigator();

  if (list && loading.status === 'complete') {
    return <LoadedMapPage list={list} editor={editor} onClose={onClose} />;
  }
  return (
    <Screen>
      <ScreenHeader title={list?.name} onClose={onClose} />
      <ItemUnavailableState isListMissing={!list} loading={loading} onLeave={onClose ?? goBack} />
    </Screen>
  );
}

function LoadedMapPage({ list, editor, onClose }: Omit<MapPageProps, 'listId'> & { list: List }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { createItem } = useNavigator();
  const isFocused = useIsFocused();
  // Beside a tablet's sidebar or an editor window, the page is narrower than the app.
  const windowSize = useWindowDimensions();
  const [pageSize, setPageSize] = useState<Size>();
  const { width, height } = pageSize ?? windowSize;
  const { waypoints, pins, moveWaypointTo } = useWaypoints(list.id, editor);
  const [selectedId, setSelectedId] = useState(editor?.item.id ?? pins[0]?.id);
  const selected = waypoints.find(({ item }) => item.id === selectedId) ?? waypoints[0];
  const isSideBySide = width > height && height < MIN_STACKED_PAGE_HEIGHT;

  if (!selected) {
    return (
      <Screen>
        <ScreenHeader title={list.name} onClose={onClose} />
        <EmptyState scene="map" title={t('map.emptyTitle')} message={t('map.emptyMessage')}>
          <Button icon="plus" label={t('map.addWaypoint')} onPress={() => createItem(list.id)} />
          <HelpLink topicId="places" />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <View
      onLayout={({ nativeEvent }) => setPageSize(nativeEvent.layout)}
      style={[styles.page, isSideBySide && styles.row, { backgroundColor: colors.background }]}
    >
      <MapArea
        title={list.name}
        pins={pins}
        selectedItem={selected.item}
        isSideBySide={isSideBySide}
        hasSnackbar={isFocused}
        onSelectPin={setSelectedId}
        onMovePin={moveWaypointTo}
        onClose={onClose}
      />
      <WaypointPanel
        waypoints={waypoints}
        selected={selected}
        isSideBySide={isSideBySide}
        onSelect={setSelectedId}
        onLocate={moveWaypointTo}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  row: { flexDirection: 'row' },
});
