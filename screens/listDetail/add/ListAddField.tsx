import type { List } from '@/lib/model/list';

import { AddField } from './AddField';
import { useAddFieldText } from './useAddFieldText';
import { useAddItems } from './useAddItems';

export interface ListAddFieldProps {
  list: List;
  /** Gets the id of the item to scroll to. */
  onAdded(itemId: string): void;
}

/** The add field above the rows. Each line becomes the title of an item. */
export function ListAddField({ list, onAdded }: ListAddFieldProps) {
  const [text, setText] = useAddFieldText(list.id);
  const addItems = useAddItems(list.id, onAdded);
  return (
    <AddField
      listId={list.id}
      text={text}
      setText={setText}
      onSubmit={(lines) => addItems(lines.map((title) => ({ title })))}
    />
  );
}
