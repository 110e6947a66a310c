import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import { useItem } from '@/hooks/useListData';
import type { Item } from '@/lib/model/item';

import { ChipScrollView } from './ChipScrollView';

interface ShoppingSuggestionsProps {
  items: readonly Item[];
  /** `isOnList` is true for an item that is still to be bought. */
  onPick(item: Item, isOnList: boolean): void;
}

export function ShoppingSuggestions({ items, onPick }: ShoppingSuggestionsProps) {
  if (items.length === 0) return null;
  return (
    <ChipScrollView>
      {items.map((item) => (
        <SuggestionChip key={item.id} item={item} onPick={onPick} />
      ))}
    </ChipScrollView>
  );
}

function SuggestionChip({
  item,
  onPick,
}: { item: Item } & Pick<ShoppingSuggestionsProps, 'onPick'>) {
  const { t } = useTranslation();
  const { title = '' } = item;
  const isOnList = useItem(item.listId, item.id)?.state === 'normal';
  return (
    <Chip
      isRound
      icon={isOnList ? 'format-list-checks' : 'history'}
      text={title}
      label={t(isOnList ? 'listTypes.shopping.showItem' : 'listTypes.shopping.addAgain', { title })}
      onPress={() => onPick(item, isOnList)}
    />
  );
}
