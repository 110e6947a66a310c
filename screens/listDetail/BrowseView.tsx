import { use, useCallback, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AddButton } from '@/components/AddButton';
import { Screen } from '@/components/screen/Screen';
import { PaneContext } from '@/contexts/PaneContext';
import { useNavigator } from '@/hooks/useNavigator';
import { spacing } from '@/lib/design/metrics';
import { listTypes } from '@/lib/listTypes/listTypes';
import type { List } from '@/lib/model/list';
import { findRowIndexBeforeNewItem } from '@/lib/rows/newItemRow';

import { DueDateAddField } from './add/DueDateAddField';
import { ListAddField } from './add/ListAddField';
import { OutlineAddBar } from './add/OutlineAddBar';
import { ShoppingAddField } from './add/ShoppingAddField';
import { ValueAddField } from './add/ValueAddField';
import { ListHeader } from './ListHeader';
import { ListToolbar } from './ListToolbar';
import { NoRowsState } from './NoRowsState';
import { HighlightedItemIdContext } from './RowHighlight';
import { RowList } from './RowList';
import { scrollIntoView } from './scrollIntoView';
import type { ItemReveal } from './useItemReveal';
import type { ListRows } from './useListRows';
import type { Search } from './useSearch';

const READING_ADD_FIELDS = {
  quantities: ShoppingAddField,
  dueDate: DueDateAddField,
  values: ValueAddField,
};

interface BrowseViewProps {
  list: List;
  listRows: ListRows;
  search: Search;
  reveal: ItemReveal;
  onStartSelecting(): void;
}

/** List Detail outside the "Select and reorder" mode. */
export function BrowseView({ list, listRows, search, reveal, onStartSelecting }: BrowseViewProps) {
  const { t } = useTranslation();
  const { createItem } = useNavigator();
  const { hasLevels, hasAddField, addFieldReads } = listTypes[list.type];
  const TypeAddField = addFieldReads ? READING_ADD_FIELDS[addFieldReads] : ListAddField;
  const { rows, groups, loading, itemCount } = listRows;
  const isComplete = loading.status === 'complete';
  // A menu that opens during the load keeps its actions, so it already offers the mode.
  const canSelect = isComplete ? rows.length > 0 : loading.status !== 'failed';
  const canAdd = !search.isOpen && loading.status !== 'failed';

  const addBarInput = useRef<TextInput>(null);
  const [afterItemId, setAfterItemId] = useState<string>();
  const startAddingBelow = useCallback((itemId: string) => {
    setAfterItemId(itemId);
    addBarInput.current?.focus();
  }, []);

  // The rows around the new item render while the user types, and Return then adds only one row.
  function scrollToNewItemRow() {
    const rowIndex = findRowIndexBeforeNewItem(list, rows);
    if (rowIndex !== undefined) scrollIntoView(reveal.listRef, rowIndex);
  }
  const addFieldProps = {
    list,
    onStartTyping: isComplete ? scrollToNewItemRow : undefined,
    onAdded: reveal.revealItem,
  };

  const addBar = canAdd && hasLevels && (
    <OutlineAddBar
      {...addFieldProps}
      inputRef={addBarInput}
      groups={groups}
      afterItemId={afterItemId}
      onChangeAfterItemId={setAfterItemId}
    />
  );
  const addButton = canAdd && !hasLevels && (
    <AddButton label={t('listDetail.newItem')} onPress={() => createItem(list.id)} />
  );

  return (
    <Screen bottomBar={addBar} floatingButton={addButton}>
      <ListHeader list={list} onStartSelecting={canSelect ? onStartSelecting : undefined} />
      <ListToolbar list={list} search={search} />
      {canAdd && hasAddField && !hasLevels && (
        <View style={styles.addField}>
          <TypeAddField {...addFieldProps} />
        </View>
      )}
      <KeyboardClearance>
        {rows.length > 0 && (isComplete || loading.status === 'partial') ? (
          <HighlightedItemIdContext value={reveal.highlightedItemId}>
            <RowList
              list={list}
              rows={rows}
              query={search.query}
              isComplete={isComplete}
              listRef={reveal.listRef}
              onLoad={reveal.onListLoad}
              onAddBelow={addBar ? startAddingBelow : undefined}
            />
          </HighlightedItemIdContext>
        ) : (
          <NoRowsState list={list} loading={loading} query={search.query} itemCount={itemCount} />
        )}
      </KeyboardClearance>
    </Screen>
  );
}

/** Ends above the keyboard, so that the last rows can be scrolled into view while typing. */
function KeyboardClearance({ children }: { children: ReactNode }) {
  const { bottom: bottomInset } = useSafeAreaInsets();
  const { tabBarHeight } = use(PaneContext);
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const marginBottom = Math.max(keyboardHeight - bottomInset - tabBarHeight, 0);
  return <View style={[styles.content, { marginBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  addField: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  content: { flex: 1 },
});
