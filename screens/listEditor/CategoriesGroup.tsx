import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowInput } from '@/components/fields/RowInput';
import { FormGroup } from '@/components/form/FormGroup';
import { FormRow } from '@/components/form/FormRow';
import { Pill } from '@/components/Pill';
import { Touchable } from '@/components/Touchable';
import { sizes, spacing } from '@/lib/design/metrics';
import { formatCategories, matchCategory } from '@/lib/lists/categories';
import type { ListFormValues } from '@/lib/lists/listForm';
import { getCategoryTint } from '@/lib/listTypes/categoryTint';
import { NO_CATEGORY } from '@/lib/model/item';
import type { List } from '@/lib/model/list';

interface CategoriesGroupProps {
  list: List;
  storedCategories: readonly string[];
}

export function CategoriesGroup({ list, storedCategories }: CategoriesGroupProps) {
  const { t } = useTranslation();
  const { control } = useFormContext<ListFormValues>();
  const { value, onChange } = useController({ control, name: 'categoriesText' }).field;
  const { categories } = list;
  const removedNames = formatCategories(
    storedCategories.filter((category) => matchCategory(category, categories) === NO_CATEGORY),
  );

  function renderPill(category: string) {
    const tint = getCategoryTint(category, list);
    if (category === NO_CATEGORY) {
      return (
        <View key={category} style={styles.target}>
          <Pill text={t('common.noCategory')} tint={tint} />
        </View>
      );
    }
    return (
      <Touchable
        key={category}
        aria-label={t('listEditor.categories.remove', { name: category })}
        onPress={() => onChange(formatCategories(categories.filter((other) => other !== category)))}
        style={styles.target}
      >
        <Pill text={category} tint={tint} icon="close" />
      </Touchable>
    );
  }

  return (
    <FormGroup
      title={t('listEditor.categories.title')}
      footnote={
        removedNames
          ? t('listEditor.categories.removalFootnote', { names: removedNames })
          : t('listEditor.categories.footnote')
      }
    >
      <View>
        <FormRow>
          <RowInput
            aria-label={t('listEditor.categories.title')}
            placeholder={t('listEditor.categories.placeholder')}
            autoCapitalize="words"
            value={value}
            onChangeText={onChange}
          />
        </FormRow>
        {categories.length > 1 && <View style={styles.pills}>{categories.map(renderPill)}</View>}
      </View>
    </FormGroup>
  );
}

const styles = StyleSheet.create({
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginTop: -spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  target: { maxWidth: '100%', minHeight: sizes.touchTarget, justifyContent: 'center' },
});
