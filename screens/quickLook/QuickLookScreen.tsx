import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { ItemUnavailableState } from '@/components/screen/ItemUnavailableState';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { useOverlays } from '@/contexts/OverlayContext';
import { useItemActions } from '@/hooks/useItemActions';
import { useItem, useItemLoading, useList } from '@/hooks/useListData';
import { useNavigator } from '@/hooks/useNavigator';
import { formatItemLabel } from '@/lib/items/itemLabel';
import type { Item } from '@/lib/model/item';
import type { List } from '@/lib/model/list';

import { ItemDetails } from './ItemDetails';

export function QuickLookScreen() {
  const { listId, itemId } = useLocalSearchParams<{ listId: string; itemId: string }>();
  const { goBack } = useNavigator();
  const list = useList(listId);
  const loading = useItemLoading(listId);
  const storedItem = useItem(listId, itemId);
  // A removed item stays visible while the screen slides out, in place of the not-found state.
  const [removedItem, setRemovedItem] = useState<Item>();
  const item = storedItem ?? removedItem;

  function leaveScreen() {
    setRemovedItem(item);
    goBack();
  }

  return (
    <Screen>
      <ScreenHeader subtitle={list?.name}>
        {list && item && <HeaderButtons list={list} item={item} onRemove={leaveScreen} />}
      </ScreenHeader>
      {list && item ? (
        <ItemDetails list={list} item={item} />
      ) : (
        <ItemUnavailableState isListMissing={!list} loading={loading} onLeave={goBack} />
      )}
    </Screen>
  );
}

function HeaderButtons({ list, item, onRemove }: { list: List; item: Item; onRemove(): void }) {
  const { t } = useTranslation();
  const { editItem } = useNavigator();
  const { showActionSheet } = useOverlays();
  const actions = useItemActions(list, item, { onRemove });
  return (
    <>
      <IconButton
        isRaised
        icon="pencil-outline"
        label={t('common.edit')}
        onPress={() => editItem(item)}
      />
      <IconButton
        isRaised
        icon="dots-horizontal"
        label={t('common.moreActions')}
        onPress={() => showActionSheet(formatItemLabel(item, t), actions)}
      />
    </>
  );
}
