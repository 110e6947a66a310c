import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { GroupHeader } from '@/components/GroupHeader';
import { SlidingList } from '@/components/SlidingList';
import { useFormatContext } from '@/contexts/FormatContext';
import { useAppState } from '@/contexts/StoreContext';
import { sizes, spacing } from '@/lib/design/metrics';
import type { DatedItem } from '@/lib/today/agendaItems';
import { OVERDUE_GROUP_KEY, type AgendaGroup } from '@/lib/today/buildAgenda';
import { formatAgendaDay } from '@/lib/today/formatAgendaDay';

import { AgendaRow } from './AgendaRow';

export function AgendaList({ groups }: { groups: readonly AgendaGroup[] }) {
  const context = useFormatContext();
  const lists = useAppState((state) => state.lists);
  const [collapsedKeys, setCollapsedKeys] = useState<readonly string[]>([]);
  const rows = useMemo(
    () =>
      groups.flatMap((group) =>
        collapsedKeys.includes(group.id) ? group : [group, ...group.items],
      ),
    [groups, collapsedKeys],
  );

  function renderHeader({ id, items }: AgendaGroup) {
    const isOverdue = id === OVERDUE_GROUP_KEY;
    const isCollapsed = collapsedKeys.includes(id);
    const otherKeys = collapsedKeys.filter((collapsedKey) => collapsedKey !== id);
    return (
      <View style={styles.header}>
        <GroupHeader
          title={isOverdue ? context.t('listTypes.row.overdue') : formatAgendaDay(id, context)}
          titleColor={isOverdue ? 'link' : undefined}
          count={items.length}
          isCollapsed={isCollapsed}
          onToggle={() => setCollapsedKeys(isCollapsed ? otherKeys : [...otherKeys, id])}
        />
      </View>
    );
  }

  function renderItem(item: DatedItem) {
    const list = lists.get(item.listId);
    return list ? <AgendaRow item={item} list={list} /> : null;
  }

  return (
    <SlidingList<AgendaGroup | DatedItem>
      data={rows}
      getItemType={(row) => ('items' in row ? 'header' : 'item')}
      renderItem={({ item: row }) => ('items' in row ? renderHeader(row) : renderItem(row))}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: sizes.addButtonClearance },
  header: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
});
