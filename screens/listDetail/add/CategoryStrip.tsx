import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, CHIP_PADDING } from '@/components/Chip';
import { ChipGroup } from '@/components/ChipGroup';
import { useCategoryPrompt } from '@/hooks/useCategoryPrompt';
import { addCategory } from '@/lib/lists/categories';
import { NO_CATEGORY } from '@/lib/model/item';
import type { List } from '@/lib/model/list';

import { ChipScrollView } from './ChipScrollView';

interface CategoryStripProps {
  list: List;
  category: string;
  onChange(category: string): void;
}

/** Chooses the category of the next items without closing the keyboard. */
export function CategoryStrip({ list, category, onChange }: CategoryStripProps) {
  const { t } = useTranslation();
  const promptForCategory = useCategoryPrompt(list, onChange);
  const options = addCategory(list.categories, category).map((value) => ({
    value,
    label: value === NO_CATEGORY ? t('common.noCategory') : value,
  }));

  return (
    <ChipScrollView>
      <Chip
        isRound
        isIconOnly={options.length > 1}
        icon="tag-plus-outline"
        label={t('itemEditor.category.createTitle')}
        onPress={promptForCategory}
      />
      {options.length > 1 && (
        <View style={styles.categories}>
          <ChipGroup
            isRound
            label={t('fields.labels.category')}
            options={options}
            value={category}
            onChange={onChange}
          />
        </View>
      )}
    </ChipScrollView>
  );
}

const styles = StyleSheet.create({
  categories: { paddingHorizontal: CHIP_PADDING },
});
