import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import { radii, sizes, spacing } from '@/lib/design/metrics';

export const TABS = [
  { routeName: 'index', labelKey: 'common.tabs.lists', icon: 'format-list-checks' },
  { routeName: 'today', labelKey: 'common.tabs.today', icon: 'calendar-today-outline' },
  { routeName: 'files', labelKey: 'common.tabs.files', icon: 'folder-outline' },
  { routeName: 'settings', labelKey: 'common.tabs.settings', icon: 'cog-outline' },
  { routeName: 'help', labelKey: 'common.tabs.help', icon: 'lifebuoy' },
] as const;

export type TabName = (typeof TABS)[number]['routeName'];

interface TabBarProps {
  selectedTabName: string | undefined;
  onSelect(tabName: TabName): void;
}

export function TabBar({ selectedTabName, onSelect }: TabBarProps) {
  const { t } = useTranslation();
  const { colors, tints } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: colors.card, borderColor: colors.hairline },
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ routeName, labelKey, icon }) => {
          const isSelected = routeName === selectedTabName;
          const tint = isSelected ? 'red' : undefined;
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-label={t(labelKey)}
              aria-selected={isSelected}
              onPress={() => onSelect(routeName)}
              style={styles.tab}
            >
              <View
                collapsable={false}
                style={[styles.indicator, isSelected && { backgroundColor: tints.red.fill }]}
              >
                <Icon name={icon} size={22} tint={tint} />
              </View>
              <AppText
                variant="captionStrong"
                color="secondaryText"
                tint={tint}
                maxFontSizeMultiplier={1.3}
              >
                {t(labelKey)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderTopWidth: StyleSheet.hairlineWidth },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: sizes.readableWidth },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
