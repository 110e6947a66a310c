import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PickerRow } from '@/components/fields/PickerRow';
import { useOverlays, type MenuAction } from '@/contexts/OverlayContext';
import { useCategoryPrompt } from '@/hooks/useCategoryPrompt';
import type { ItemFormValues } from '@/lib/itemForm/itemFormValues';
import { addCategory } from '@/lib/lists/categories';
import { NO_CATEGORY } from '@/lib/model/item';
import type { List } from '@/lib/model/list';

/** A new category joins the list when the item is saved. */
export function CategoryRow({ list }: { list: List }) {
  const { t } = useTranslation();
  const { showActionSheet } = useOverlays();
  const {
    field: { value: category, onChange },
  } = useController<ItemFormValues, 'category'>({ name: 'category' });
  const label = t('fields.labels.category');
  const promptForCategory = useCategoryPrompt(list, onChange);

  function showChoices() {
    const choices = addCategory(list.categories, category).map((choice): MenuAction => ({
      key: `category:${choice}`,
      label: choice === NO_CATEGORY ? t('common.noCategory') : choice,
      icon: choice === NO_CATEGORY ? 'tag-off-outline' : 'tag-outline',
      isSelected: choice === category,
      run: () => onChange(choice),
    }));
    showActionSheet(label, [
      ...choices,
      {
        key: 'create',
        label: t('itemEditor.category.create'),
        icon: 'plus',
        run: promptForCategory,
      },
    ]);
  }

  return (
    <PickerRow
      label={label}
      valueText={category === NO_CATEGORY ? undefined : category}
      placeholder={t('common.noCategory')}
      onPress={showChoices}
      onClear={() => onChange(NO_CATEGORY)}
    />
  );
}
