import type { List } from '@/lib/model/list';

import { AddField } from './AddField';
import { useAddFieldText } from './useAddFieldText';
import { useAddItems } from './useAddItems';

export interface ListAddFieldProps {
  list: List;
  onStartTyping?(): void;
  /** Gets the id of the item to scroll to. */
  onAdded(itemId: string): void;
}

/** The add field above the rows. Each line becomes the title of an item. */
export function ListAddField({ list, onStartTyping, onAdded }: ListAddFieldProps) {
  const fieldText = useAddFieldText(list.id);
  const addItems = useAddItems(list.id, onAdded);
  return (
    <AddField
      fieldText={fieldText}
      onStartTyping={onStartTyping}
      onSubmit={(lines) => addItems(lines.map((title) => ({ title })))}
    />
  );
}
