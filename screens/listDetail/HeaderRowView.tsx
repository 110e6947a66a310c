import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GroupHeader } from '@/components/GroupHeader';
import { IconButton } from '@/components/IconButton';
import { useFormatContext } from '@/contexts/FormatContext';
import { useAppStore } from '@/contexts/StoreContext';
import { useNavigator } from '@/hooks/useNavigator';
import { useSectionMenu } from '@/hooks/useSectionMenu';
import { useSubtotalText } from '@/hooks/useSubtotalText';
import { spacing } from '@/lib/design/metrics';
import type { List } from '@/lib/model/list';
import type { Section } from '@/lib/model/section';
import { getGroupTitle } from '@/lib/rows/automaticGroups';
import type { HeaderRow } from '@/lib/rows/row';
import { deleteItemSection } from '@/stores/actions/itemSections';
import { setGroupCollapsed } from '@/stores/actions/listView';

interface HeaderRowViewProps {
  list: List;
  row: HeaderRow;
  showsCount: boolean;
  /** A search shows every group expanded, so a tap must not change the stored state. */
  isSearching: boolean;
}

export function HeaderRowView({ list, row, showsCount, isSearching }: HeaderRowViewProps) {
  const { t } = useTranslation();
  const store = useAppStore();
  const formatContext = useFormatContext(list);
  const { createItem } = useNavigator();
  const showSectionMenu = useSectionMenu();
  const subtotalText = useSubtotalText(list, row.entries);
  const section = row.heading.kind === 'section' ? row.heading.section : undefined;

  const showMenu = (menuSection: Section) =>
    showSectionMenu(menuSection, {
      leadingActions: [
        {
          key: 'addItem',
          label: t('listDetail.sections.addItem'),
          icon: 'plus',
          run: () => createItem(list.id, { sectionId: menuSection.id }),
        },
      ],
      onDelete: () => void deleteItemSection(store, menuSection),
    });

  return (
    <View style={[styles.frame, section && styles.frameWithMenu]}>
      <GroupHeader
        title={getGroupTitle(row.heading, formatContext)}
        count={showsCount ? row.entries.length : undefined}
        amountText={showsCount && !isSearching ? subtotalText : undefined}
        isCollapsed={row.isCollapsed}
        onToggle={() => {
          if (!isSearching) void setGroupCollapsed(store, list.id, row, !row.isCollapsed);
        }}
        onLongPress={section && (() => showMenu(section))}
        trailing={
          section && (
            <IconButton
              icon="dots-horizontal"
              label={t('sections.menuLabel', { title: section.title })}
              onPress={() => showMenu(section)}
            />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  frameWithMenu: { paddingEnd: spacing.sm },
});
