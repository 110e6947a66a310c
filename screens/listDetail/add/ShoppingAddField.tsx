import { useFormatContext } from '@/contexts/FormatContext';
import { useAppStore } from '@/contexts/StoreContext';
import type { Item } from '@/lib/model/item';
import { parseShoppingText, type ShoppingEntry } from '@/lib/shopping/parseShoppingText';
import { findInHistory, findSuggestions } from '@/lib/shopping/shoppingHistory';
import { addShoppingItems } from '@/stores/actions/shopping';

import { AddField } from './AddField';
import type { ListAddFieldProps } from './ListAddField';
import { ShoppingPreview } from './ShoppingPreview';
import { ShoppingSuggestions } from './ShoppingSuggestions';
import { useAddFieldText } from './useAddFieldText';
import { useShoppingHistory } from './useShoppingHistory';

/** An add field that reads quantities and suggests what the list has had before. */
export function ShoppingAddField({ list, onStartTyping, onAdded }: ListAddFieldProps) {
  const store = useAppStore();
  const { decimalSeparator } = useFormatContext(list);
  const history = useShoppingHistory(list.id);
  const fieldText = useAddFieldText(list.id);
  const { text } = fieldText;

  const isKnownTitle = (title: string) => findInHistory(history, title) !== undefined;
  const parseLine = (line: string) => parseShoppingText(line, decimalSeparator, isKnownTitle);
  const entries = text.split('\n').flatMap(parseLine);
  const lastEntry = entries.at(-1);
  const isInterpreted = entries.length > 1 || lastEntry?.quantity !== undefined;

  async function addEntries(newEntries: readonly ShoppingEntry[]) {
    const changeSet = await addShoppingItems(store, list.id, newEntries, history);
    const lastChange = changeSet?.items?.at(-1);
    if (lastChange) onAdded(lastChange.id);
    return changeSet !== undefined;
  }

  function submitEntries(newEntries: readonly ShoppingEntry[]) {
    void fieldText.submitText(text, () => addEntries(newEntries));
  }

  function pickSuggestion({ id, title = '' }: Item, isOnList: boolean) {
    if (isOnList && !isInterpreted) {
      fieldText.setText('');
      onAdded(id);
    } else {
      submitEntries([...entries.slice(0, -1), { ...lastEntry, title }]);
    }
  }

  return (
    <>
      <AddField
        fieldText={fieldText}
        onStartTyping={onStartTyping}
        onSubmit={(lines) => addEntries(lines.flatMap(parseLine))}
      />
      {isInterpreted && (
        <ShoppingPreview
          entries={entries}
          onKeepAsTyped={() => submitEntries([{ title: text.trim() }])}
        />
      )}
      {lastEntry && (
        <ShoppingSuggestions
          items={findSuggestions(history, lastEntry.title)}
          onPick={pickSuggestion}
        />
      )}
    </>
  );
}
