import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GroupHeader } from '@/components/GroupHeader';
import { IconButton } from '@/components/IconButton';
import { useAppStore } from '@/contexts/StoreContext';
import { useSectionMenu } from '@/hooks/useSectionMenu';
import { spacing } from '@/lib/design/metrics';
import type { Section } from '@/lib/model/section';
import { deleteTabSection } from '@/stores/actions/lists';
import { toggleSection } from '@/stores/actions/sections';

import { useCreateActions } from './useCreateActions';

export function TabSectionHeader({
  section,
  entryCount,
}: {
  section: Section;
  entryCount: number;
}) {
  const { t } = useTranslation();
  const store = useAppStore();
  const showSectionMenu = useSectionMenu();
  const { newListAction, newBundleAction } = useCreateActions({ sectionId: section.id });

  const showMenu = () =>
    showSectionMenu(section, {
      leadingActions: [newListAction, newBundleAction],
      onDelete: () => void deleteTabSection(store, section),
    });

  return (
    <GroupHeader
      title={section.title}
      count={entryCount}
      isCollapsed={section.collapsed}
      onToggle={() => void toggleSection(store, section.id)}
      onLongPress={showMenu}
      trailing={
        <View style={styles.menuButton}>
          <IconButton
            icon="dots-horizontal"
            label={t('sections.menuLabel', { title: section.title })}
            onPress={showMenu}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  // Aligns the glyph with the edge of the cards.
  menuButton: { marginEnd: -spacing.md },
});
